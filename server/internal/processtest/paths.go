package processtest

import (
	"os/exec"
	"path/filepath"
	"testing"

	"voltine/server/dev/localservice"
)

// FindExecutable is FindFile that looks on PATH before directoryPatterns.
func FindExecutable(t testing.TB, name, variable string, directoryPatterns []string) string {
	t.Helper()
	if path, err := exec.LookPath(name); err == nil {
		return localservice.GetSetting(variable, path)
	}
	return FindFile(t, name, variable, directoryPatterns)
}

// FindFile returns the value of variable in the environment or in .env, else the first match in directoryPatterns.
func FindFile(t testing.TB, name, variable string, directoryPatterns []string) string {
	t.Helper()
	if path := localservice.GetSetting(variable, ""); path != "" {
		return path
	}
	for _, pattern := range directoryPatterns {
		if paths, err := filepath.Glob(filepath.Join(pattern, name)); err == nil && len(paths) > 0 {
			return paths[0]
		}
	}
	t.Fatalf("%s not found: install it or set %s in .env", name, variable)
	return ""
}
