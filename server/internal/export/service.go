// Package export writes all of an account's data to a ZIP file that expires.
package export

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"voltine/server/api"
	"voltine/server/internal/account"
	"voltine/server/internal/apperror"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/job"
	"voltine/server/internal/ratelimit"
)

const (
	// ExpiryJobName names the job that deletes expired exports and those of purged accounts.
	ExpiryJobName = "expire_exports"

	exportLifetime = 24 * time.Hour
)

var (
	// ErrNotFound reports an export that has expired or belongs to another account.
	ErrNotFound = apperror.NewNotFound("export")

	errStorageNotConfigured = apperror.NewNotConfigured("S3_BUCKET or STORAGE_DIRECTORY")

	// creationLimit applies per account.
	creationLimit = ratelimit.Limit{Burst: 5, Rate: 1, Period: time.Hour}
)

// FileStore keeps the ZIP files. It reports a missing file as fs.ErrNotExist.
type FileStore interface {
	WriteFile(ctx context.Context, name string, content []byte) error
	OpenFile(ctx context.Context, name string) (io.ReadCloser, error)
	DeleteFile(ctx context.Context, name string) error
}

// Service creates, serves and expires exports.
type Service struct {
	Store    *database.Store
	Accounts *account.Service
	Limiter  *ratelimit.Limiter
	Clock    clockwork.Clock
	// Files is nil if no storage is configured.
	Files FileStore
	// HomeEntries follow account.json in the archive of an account that has a home.
	HomeEntries []Entry
}

// CreateExport stores a new archive of the principal's data.
func (s *Service) CreateExport(ctx context.Context, principal account.Principal) (api.Export, error) {
	if s.Files == nil {
		return api.Export{}, errStorageNotConfigured
	}
	if err := s.Limiter.CountRequestIfAvailable(ctx, "export:"+principal.UserID.String(), creationLimit); err != nil {
		return api.Export{}, err
	}
	content, err := s.buildArchive(ctx, principal)
	if err != nil {
		return api.Export{}, fmt.Errorf("build export of user %s: %w", principal.UserID, err)
	}
	// The row comes first, so that a crash leaves no file that the expiry job does not know.
	now := s.Clock.Now()
	row, err := s.Store.CreateExport(ctx, database.CreateExportParams{
		UserID: &principal.UserID, SizeBytes: len(content), ExpiresAt: now.Add(exportLifetime),
	})
	if err != nil {
		return api.Export{}, fmt.Errorf("create export of user %s: %w", principal.UserID, err)
	}
	if err := s.Files.WriteFile(ctx, getStorageName(row.ID), content); err != nil {
		return api.Export{}, fmt.Errorf("store export %s: %w", row.ID, err)
	}
	location := calendar.Paris
	if principal.Home != nil {
		location = principal.Home.Location
	}
	fileName := fmt.Sprintf("voltine-%s.zip", calendar.DateOf(now, location))
	return api.Export{ID: row.ID, FileName: fileName, SizeBytes: row.SizeBytes, ExpiresAt: row.ExpiresAt}, nil
}

// OpenExport returns one of the user's unexpired archives. The caller closes it.
func (s *Service) OpenExport(ctx context.Context, userID, id uuid.UUID) (content io.ReadCloser, sizeBytes int, err error) {
	sizeBytes, err = s.Store.GetExportSize(ctx, database.GetExportSizeParams{ID: id, UserID: &userID, Now: s.Clock.Now()})
	if database.IsNotFound(err) || s.Files == nil {
		return nil, 0, ErrNotFound
	}
	if err != nil {
		return nil, 0, fmt.Errorf("get export %s: %w", id, err)
	}
	content, err = s.Files.OpenFile(ctx, getStorageName(id))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, ErrNotFound
	}
	return content, sizeBytes, err
}

// NewExpiryJob returns the job that deletes the file of an export, then its row.
func (s *Service) NewExpiryJob() job.Job {
	return job.Job{
		Name:     ExpiryJobName,
		CronSpec: "@every 1m",
		Timeout:  time.Minute,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return s.Store.ListExpiredExportIDs(ctx, s.Clock.Now())
		},
		Run: func(ctx context.Context, id uuid.UUID) error {
			if err := s.Files.DeleteFile(ctx, getStorageName(id)); err != nil {
				return err
			}
			return s.Store.DeleteExport(ctx, id)
		},
	}
}

func getStorageName(id uuid.UUID) string { return "export-" + id.String() + ".zip" }
