package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/mail"
	"voltine/server/internal/ratelimit"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	resetCodeModulus     = 100_000_000
)

var (
	// errInvalidResetCode does not tell an unknown address from a wrong, used or expired code.
	errInvalidResetCode  = apperror.NewInvalidField("code", "invalid")
	errMailNotConfigured = apperror.NewNotConfigured("SMTP_URL")

	// resetRequestLimit applies per e-mail address.
	resetRequestLimit = ratelimit.Limit{Burst: 5, Rate: 3, Period: time.Hour}
)

// ResetService resets forgotten passwords with an e-mailed code.
type ResetService struct {
	accounts *Service
	sender   *mail.Sender
}

// NewResetService returns a service that refuses every request if sender is nil.
func NewResetService(accounts *Service, sender *mail.Sender) *ResetService {
	return &ResetService{accounts: accounts, sender: sender}
}

// RequestReset replaces the code of the account with the given address, if there is one.
// A job sends the mail, so neither the SMTP server's delay nor its failure reveals the account.
func (r *ResetService) RequestReset(ctx context.Context, email string) error {
	email = normalizeEmail(email)
	if err := r.admitRequest(ctx, "reset-request:"+ratelimit.HashKey(email), resetRequestLimit); err != nil {
		return err
	}
	now := r.accounts.clock.Now()
	params := database.ReplacePasswordResetParams{Email: email, Now: now, ExpiresAt: now.Add(resetCodeLifetime)}
	if err := r.accounts.store.ReplacePasswordReset(ctx, params); err != nil {
		return fmt.Errorf("save password reset: %w", err)
	}
	return nil
}

// ConfirmReset uses up the code, sets the password, ends every session and starts a new one.
func (r *ResetService) ConfirmReset(ctx context.Context, input api.PasswordResetConfirmationInput) (api.Session, error) {
	email := normalizeEmail(input.Email)
	if err := r.admitRequest(ctx, "reset-confirmation:"+ratelimit.HashKey(email), signInLimit); err != nil {
		return api.Session{}, err
	}
	user, err := r.verifyCode(ctx, email, strings.Join(strings.Fields(input.Code), ""))
	if err != nil {
		return api.Session{}, err
	}
	user, err = r.accounts.replacePassword(ctx, user, input.Password, uuid.Nil)
	if database.IsNotFound(err) {
		return api.Session{}, errInvalidResetCode
	}
	if err != nil {
		return api.Session{}, err
	}
	return r.accounts.startSession(ctx, r.accounts.store.Queries, user)
}

func (r *ResetService) admitRequest(ctx context.Context, limitKey string, limit ratelimit.Limit) error {
	if r.sender == nil {
		return errMailNotConfigured
	}
	return r.accounts.limiter.CountRequest(ctx, limitKey, limit)
}

// verifyCode counts the attempt before it compares, so that concurrent attempts cannot exceed the limit.
func (r *ResetService) verifyCode(ctx context.Context, email, code string) (database.User, error) {
	reset, err := r.accounts.store.CountPasswordResetAttempt(ctx, database.CountPasswordResetAttemptParams{
		Email: email, Now: r.accounts.clock.Now(), MaxAttemptCount: maxResetAttemptCount,
	})
	if database.IsNotFound(err) {
		return database.User{}, errInvalidResetCode
	}
	if err != nil {
		return database.User{}, fmt.Errorf("count password reset attempt: %w", err)
	}
	if !hmac.Equal([]byte(code), []byte(r.deriveCode(reset.ID))) {
		return database.User{}, errInvalidResetCode
	}
	return reset.User, nil
}

// deriveCode returns 8 digits that only the holder of the server's secret can compute from resetID.
func (r *ResetService) deriveCode(resetID uuid.UUID) string {
	digest := hmac.New(sha256.New, r.accounts.jwtSecret)
	digest.Write([]byte("password-reset:" + resetID.String()))
	return fmt.Sprintf("%08d", binary.BigEndian.Uint64(digest.Sum(nil))%resetCodeModulus)
}
