package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/ratelimit"
)

var (
	// ErrEmailTaken reports that an account already has the address.
	ErrEmailTaken = apperror.New(http.StatusConflict, "email_taken", "an account with this email exists")
	// ErrInvalidCredentials does not tell an unknown address from a wrong password.
	ErrInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")
)

// signInLimit applies per e-mail address.
var signInLimit = ratelimit.Limit{Burst: 10, Rate: 1, Period: time.Minute}

// SignUp creates a user and a first session.
func (s *Service) SignUp(ctx context.Context, input api.SignUpInput) (api.Session, error) {
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return api.Session{}, err
	}
	locale := api.LocaleEn
	if input.Locale != nil {
		locale = *input.Locale
	}
	user, err := s.store.CreateUser(ctx, database.CreateUserParams{
		Email:        normalizeEmail(input.Email),
		PasswordHash: passwordHash,
		Locale:       string(locale),
		CreatedAt:    s.clock.Now(),
	})
	if database.IsUniqueViolation(err) {
		return api.Session{}, ErrEmailTaken
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("create user: %w", err)
	}
	return s.startSession(ctx, s.store.Queries, user)
}

// SignIn checks the credentials and starts a session.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput) (api.Session, error) {
	email := normalizeEmail(input.Email)
	if err := s.limiter.CountRequest(ctx, "sign-in:"+ratelimit.HashKey(email), signInLimit); err != nil {
		return api.Session{}, err
	}
	user, err := s.store.GetUserByEmail(ctx, email)
	if database.IsNotFound(err) {
		// Hashing takes as long as comparing, so the response time does not reveal which addresses exist.
		_, err := s.hashPassword("")
		return api.Session{}, errors.Join(ErrInvalidCredentials, err)
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("get user by email: %w", err)
	}
	if !verifyPassword(user.PasswordHash, input.Password) {
		return api.Session{}, ErrInvalidCredentials
	}
	return s.startSession(ctx, s.store.Queries, user)
}
