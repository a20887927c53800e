package storage_test

import (
	"context"
	"io"
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/storage"
)

type fileStore interface {
	WriteFile(ctx context.Context, name string, content []byte) error
	OpenFile(ctx context.Context, name string) (io.ReadCloser, error)
	DeleteFile(ctx context.Context, name string) error
}

func runOnEachStore(t *testing.T, test func(t *testing.T, store fileStore)) {
	t.Run("directory", func(t *testing.T) {
		test(t, storage.NewDirectory(t.TempDir()+"/exports"))
	})
	t.Run("bucket", func(t *testing.T) {
		backend := s3mem.New()
		require.NoError(t, backend.CreateBucket("exports"))
		server := httptest.NewServer(gofakes3.New(backend).Server())
		t.Cleanup(server.Close)
		test(t, storage.NewBucket(aws.Config{
			Region:       "eu-west-3",
			BaseEndpoint: &server.URL,
			Credentials:  credentials.NewStaticCredentialsProvider("key", "secret", ""),
		}, "exports"))
	})
}

func TestOpenFileReturnsTheWrittenContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store fileStore) {
		expected := []byte("PK\x03\x04\x00\xff")
		require.NoError(t, store.WriteFile(t.Context(), "export.zip", expected))

		file, err := store.OpenFile(t.Context(), "export.zip")
		require.NoError(t, err)
		defer file.Close()
		actual, err := io.ReadAll(file)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestDeletedFileDoesNotExist(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store fileStore) {
		require.NoError(t, store.WriteFile(t.Context(), "export.zip", []byte("content")))
		require.NoError(t, store.DeleteFile(t.Context(), "export.zip"))

		_, err := store.OpenFile(t.Context(), "export.zip")

		assert.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDeletingAMissingFileSucceeds(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store fileStore) {
		assert.NoError(t, store.DeleteFile(t.Context(), "missing.zip"))
	})
}
