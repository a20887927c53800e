// Package account manages users, their passwords and their sessions.
package account

import (
	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"

	"voltine/server/internal/database"
	"voltine/server/internal/ratelimit"
)

// Service signs users up, in and out.
type Service struct {
	store            *database.Store
	limiter          *ratelimit.Limiter
	clock            clockwork.Clock
	jwtSecret        []byte
	tokenParser      *jwt.Parser
	passwordHashCost int

	deletionListeners []DeletionListener
	purgeListeners    []PurgeListener
}

// NewService returns a service that signs tokens with jwtSecret and hashes with the bcrypt cost passwordHashCost.
func NewService(
	store *database.Store, limiter *ratelimit.Limiter, clock clockwork.Clock, jwtSecret string, passwordHashCost int,
) *Service {
	return &Service{
		store:            store,
		limiter:          limiter,
		clock:            clock,
		jwtSecret:        []byte(jwtSecret),
		passwordHashCost: passwordHashCost,
		tokenParser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(clock.Now),
		),
	}
}
