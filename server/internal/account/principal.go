package account

import (
	"context"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/home"
)

// ErrUnauthorized reports a missing, invalid, expired or revoked token.
var ErrUnauthorized = apperror.New(http.StatusUnauthorized, "unauthorized", "bearer token is missing, expired or revoked")

// Principal is the owner of a valid token.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Locale    api.Locale
	// Home is nil until the user has saved one.
	Home *home.Ref
}

// AuthenticateToken returns the owner of token. It asks PostgreSQL every time, so revocation is immediate.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Principal{}, ErrUnauthorized
	}
	row, err := s.store.GetPrincipal(ctx, sessionID)
	if database.IsNotFound(err) {
		return Principal{}, ErrUnauthorized
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get session: %w", err)
	}
	principal := Principal{UserID: row.UserID, SessionID: sessionID, Locale: api.Locale(row.Locale)}
	if row.HomeID != nil {
		ref, err := home.NewRef(*row.HomeID, *row.TimeZone)
		if err != nil {
			return Principal{}, err
		}
		principal.Home = &ref
	}
	return principal, nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return s.jwtSecret, nil }
	if _, err := s.tokenParser.ParseWithClaims(token, &claims, getSecret); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
