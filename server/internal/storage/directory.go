// Package storage keeps files in an S3 bucket or a local directory.
// Both stores report a missing file as fs.ErrNotExist, and deleting one is not an error.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// Directory stores files on the local filesystem. Replicas must share the directory.
type Directory struct {
	path string
}

// NewDirectory returns the store at path. The first write creates the directory.
func NewDirectory(path string) *Directory { return &Directory{path: path} }

// WriteFile stores content under name, readable by the server's user only.
func (d *Directory) WriteFile(_ context.Context, name string, content []byte) error {
	if err := os.MkdirAll(d.path, 0o700); err != nil {
		return fmt.Errorf("create storage directory: %w", err)
	}
	return os.WriteFile(d.resolvePath(name), content, 0o600)
}

// OpenFile returns the content of the file. The caller closes it.
func (d *Directory) OpenFile(_ context.Context, name string) (io.ReadCloser, error) {
	return os.Open(d.resolvePath(name))
}

// DeleteFile removes the file.
func (d *Directory) DeleteFile(_ context.Context, name string) error {
	if err := os.Remove(d.resolvePath(name)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (d *Directory) resolvePath(name string) string {
	return filepath.Join(d.path, filepath.Base(name))
}
