package brokertest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// An unprivileged user's PATH often lacks the sbin directories.
var (
	executableDirectories = []string{"/usr/sbin", "/usr/local/sbin", "/opt/homebrew/sbin"}
	pluginDirectories     = []string{"/usr/lib/*-linux-*", "/usr/lib", "/usr/lib64", "/usr/local/lib", "/opt/homebrew/lib"}
)

func findExecutable(t testing.TB, name, variable string) string {
	if path, err := exec.LookPath(name); err == nil && os.Getenv(variable) == "" {
		return path
	}
	return findFile(t, name, variable, executableDirectories)
}

func findPlugin(t testing.TB) string {
	return findFile(t, "mosquitto_dynamic_security.so", "MOSQUITTO_PLUGIN_PATH", pluginDirectories)
}

func findFile(t testing.TB, name, variable string, directoryPatterns []string) string {
	if path := os.Getenv(variable); path != "" {
		return path
	}
	for _, pattern := range directoryPatterns {
		if paths, err := filepath.Glob(filepath.Join(pattern, name)); err == nil && len(paths) > 0 {
			return paths[0]
		}
	}
	t.Fatalf("%s not found: install Mosquitto or set %s", name, variable)
	return ""
}
