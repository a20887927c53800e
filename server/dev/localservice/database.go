package localservice

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"voltine/server/internal/database"
	"voltine/server/migrations"
)

// EnsureDatabase creates the database of databaseURL if it is missing, and migrates it.
func EnsureDatabase(ctx context.Context, databaseURL string) error {
	server, err := connectServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer server.Close(ctx)
	return server.ensureDatabase(ctx, server.getDatabaseName())
}

// CreateTemporaryDatabase returns the URL of a new, migrated database. DropDatabase removes it.
func CreateTemporaryDatabase(ctx context.Context) (string, error) {
	server, err := connectServer(ctx, GetDatabaseURL())
	if err != nil {
		return "", err
	}
	defer server.Close(ctx)
	templateName, err := server.ensureTemplate(ctx)
	if err != nil {
		return "", err
	}
	name := generateDatabaseName()
	if _, err := server.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName)); err != nil {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	return server.buildURL(name), nil
}

// DropDatabase removes a temporary database and the Redis keys of the servers that used it.
func DropDatabase(ctx context.Context, databaseURL string) error {
	server, err := connectServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer server.Close(ctx)
	name := server.getDatabaseName()
	if _, err := server.Exec(ctx, "DROP DATABASE "+quoteName(name)); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return deleteRedisKeys(ctx, "*voltine:"+name+":*")
}

// postgresServer is a connection to the maintenance database of the server at url.
type postgresServer struct {
	*pgx.Conn
	url url.URL
}

func connectServer(ctx context.Context, databaseURL string) (postgresServer, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil {
		return postgresServer{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	server := postgresServer{url: *parsedURL}
	if server.Conn, err = pgx.Connect(ctx, server.buildURL("postgres")); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return postgresServer{}, fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL in .env: %s", cause)
	}
	return server, nil
}

func (s postgresServer) getDatabaseName() string { return strings.TrimPrefix(s.url.Path, "/") }

func (s postgresServer) buildURL(databaseName string) string {
	s.url.Path = "/" + databaseName
	return s.url.String()
}

func (s postgresServer) hasDatabase(ctx context.Context, name string) (exists bool, err error) {
	err = s.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

func (s postgresServer) ensureDatabase(ctx context.Context, name string) error {
	exists, err := s.hasDatabase(ctx, name)
	if err == nil && !exists {
		_, err = s.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" ENCODING 'UTF8' TEMPLATE template0")
	}
	if err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return database.Migrate(s.buildURL(name))
}

// ensureTemplate returns the name of a migrated database to copy, which is faster than migrating each one.
func (s postgresServer) ensureTemplate(ctx context.Context) (string, error) {
	name, err := buildTemplateName(s.Config().User)
	if err != nil {
		return "", err
	}
	if exists, err := s.hasDatabase(ctx, name); err != nil || exists {
		return name, err
	}
	// Test packages run in parallel processes. Closing the connection releases the lock.
	if _, err := s.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	if exists, err := s.hasDatabase(ctx, name); err != nil || exists {
		return name, err
	}
	// The template gets its name only when complete.
	draftName := generateDatabaseName()
	if err := s.ensureDatabase(ctx, draftName); err != nil {
		return "", err
	}
	_, err = s.Exec(ctx, "ALTER DATABASE "+quoteName(draftName)+" RENAME TO "+quoteName(name))
	return name, err
}

// buildTemplateName hashes the migrations and the role, because only a database's owner may copy it.
func buildTemplateName(roleName string) (string, error) {
	entries, err := fs.ReadDir(migrations.Files, ".")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(roleName))
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("voltine_template_%.6x", hash.Sum(nil)), nil
}

func generateDatabaseName() string { return "voltine_test_" + strings.ToLower(rand.Text()[:12]) }

func quoteName(name string) string { return pgx.Identifier{name}.Sanitize() }
