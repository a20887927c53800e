// Package home stores the description of a user's home.
package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
)

// Created carries the id of a user who has saved a first home.
const Created event.Topic[uuid.UUID] = "home_created"

// ChangeListener runs in the transaction that edits a home, with its row locked.
// previous and current differ only when the postcode moved the home to another time zone.
type ChangeListener func(ctx context.Context, queries *database.Queries, previous, current Ref) error

// Service reads and saves homes.
type Service struct {
	store     *database.Store
	listeners []ChangeListener
}

// NewService returns a service without listeners.
func NewService(store *database.Store) *Service { return &Service{store: store} }

// AddChangeListener registers listener, before the server starts.
func (s *Service) AddChangeListener(listener ChangeListener) {
	s.listeners = append(s.listeners, listener)
}

// GetHome returns the home with the given id.
func (s *Service) GetHome(ctx context.Context, id uuid.UUID) (api.Home, error) {
	row, err := s.store.GetHome(ctx, id)
	if err != nil {
		return api.Home{}, fmt.Errorf("get home %s: %w", id, err)
	}
	return convertHome(row), nil
}

// SaveHome creates or replaces the user's home.
func (s *Service) SaveHome(ctx context.Context, userID uuid.UUID, input api.HomeInput) (api.Home, error) {
	postcode, isValid := parsePostcode(input.Postcode)
	if !isValid {
		return api.Home{}, apperror.NewInvalidField("postcode", "invalid")
	}
	var saved database.Home
	err := s.store.RunTransaction(ctx, func(queries *database.Queries) error {
		previous, err := queries.LockUserHome(ctx, userID)
		isNew := database.IsNotFound(err)
		if err != nil && !isNew {
			return err
		}
		saved, err = queries.UpsertHome(ctx, database.UpsertHomeParams{
			UserID:             userID,
			Type:               string(input.Type),
			SurfaceM2:          input.SurfaceM2,
			Occupants:          input.Occupants,
			Heating:            string(input.Heating),
			Postcode:           postcode,
			HasSolar:           input.HasSolar,
			HasBattery:         input.HasBattery,
			SubscribedPowerKva: input.SubscribedPowerKva,
			TimeZone:           findTimeZone(postcode),
		})
		if err != nil {
			return err
		}
		if isNew {
			return Created.Publish(ctx, queries, userID)
		}
		return s.notifyListeners(ctx, queries, previous, saved)
	})
	if err != nil {
		return api.Home{}, fmt.Errorf("save home of user %s: %w", userID, err)
	}
	return convertHome(saved), nil
}

func (s *Service) notifyListeners(ctx context.Context, queries *database.Queries, previous, current database.Home) error {
	previousRef, err := NewRef(previous.ID, previous.TimeZone)
	if err != nil {
		return err
	}
	currentRef, err := NewRef(current.ID, current.TimeZone)
	if err != nil {
		return err
	}
	for _, listener := range s.listeners {
		if err := listener(ctx, queries, previousRef, currentRef); err != nil {
			return err
		}
	}
	return nil
}

func convertHome(row database.Home) api.Home {
	return api.Home{
		ID:                 row.ID,
		UserID:             row.UserID,
		Type:               api.HomeType(row.Type),
		SurfaceM2:          row.SurfaceM2,
		Occupants:          row.Occupants,
		Heating:            api.Heating(row.Heating),
		Postcode:           row.Postcode,
		HasSolar:           row.HasSolar,
		HasBattery:         row.HasBattery,
		SubscribedPowerKva: row.SubscribedPowerKva,
		TimeZone:           row.TimeZone,
	}
}
