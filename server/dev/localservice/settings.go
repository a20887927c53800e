// Package localservice finds the developer's PostgreSQL and Redis for the dev server, the tests and the benchmark.
package localservice

import (
	"cmp"
	"fmt"
	"os"
	"path/filepath"
	"sync"

	"github.com/joho/godotenv"
)

// readEnvFile returns the variables of the .env file beside the repository's package.json, if there is one.
var readEnvFile = sync.OnceValue(func() map[string]string {
	directory, _ := os.Getwd() // Without a working directory, the loop finds no file.
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "package.json")); err == nil {
			variables, err := godotenv.Read(filepath.Join(directory, ".env"))
			if err != nil && !os.IsNotExist(err) {
				panic(fmt.Errorf("read .env: %w", err))
			}
			return variables
		}
	}
	return nil
})

// GetSetting returns a variable from the environment, else from .env, else defaultValue.
func GetSetting(name, defaultValue string) string {
	return cmp.Or(os.Getenv(name), readEnvFile()[name], defaultValue)
}

// GetDatabaseURL returns the URL of the dev database. Other databases are created on the same server.
func GetDatabaseURL() string { return GetSetting("DATABASE_URL", "postgres:///voltine_dev") }

// GetRedisURL returns the URL of the developer's Redis.
func GetRedisURL() string { return GetSetting("REDIS_URL", "redis://localhost:6379") }
