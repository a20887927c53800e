package device

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/gateway"
	"voltine/server/internal/ratelimit"
)

const (
	// MaxConnectionsPerHome allows for a home in which each Shelly has its own connection.
	MaxConnectionsPerHome = 30
	usernameLength        = 12
)

var (
	errNotConfigured      = apperror.NewNotConfigured("MQTT_URL")
	errConnectionNotFound = apperror.NewNotFound("gateway_connection")
	errTooManyConnections = newLimitError("connection", MaxConnectionsPerHome)

	// The broker rewrites its whole state file for each credential, and serves nobody meanwhile.
	connectionCreationLimit = ratelimit.Limit{Burst: MaxConnectionsPerHome + 10, Rate: 10, Period: time.Hour}
)

// ListConnections returns the home's connections, without passwords, in order of creation.
func (s *Service) ListConnections(ctx context.Context, homeID uuid.UUID) ([]api.GatewayConnection, error) {
	rows, err := s.store.ListGatewayConnections(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list connections of home %s: %w", homeID, err)
	}
	connections := make([]api.GatewayConnection, len(rows))
	for index, row := range rows {
		connections[index] = s.convertConnection(row)
	}
	return connections, nil
}

// CreateConnection adds a broker credential. The result is the only copy of its password.
func (s *Service) CreateConnection(
	ctx context.Context, homeID uuid.UUID, input api.GatewayConnectionInput,
) (api.GatewayConnection, error) {
	if s.options.Broker == nil {
		return api.GatewayConnection{}, errNotConfigured
	}
	if err := s.options.Limiter.CountRequestIfAvailable(ctx, "connection:"+homeID.String(), connectionCreationLimit); err != nil {
		return api.GatewayConnection{}, err
	}
	// The row comes first, so that a crash cannot leave a credential that nothing revokes.
	row, err := s.insertConnection(ctx, homeID, input)
	if err != nil {
		return api.GatewayConnection{}, err
	}
	password := rand.Text()
	if err := s.options.Broker.CreateCredential(ctx, row.Username, password); err != nil {
		_, deletionError := s.deleteConnections(context.WithoutCancel(ctx), homeID, &row.ID)
		return api.GatewayConnection{}, errors.Join(ErrBrokerUnavailable, err, deletionError)
	}
	connection := s.convertConnection(row)
	connection.Password = &password
	return connection, nil
}

func (s *Service) insertConnection(
	ctx context.Context, homeID uuid.UUID, input api.GatewayConnectionInput,
) (row database.GatewayConnection, err error) {
	err = s.store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		existing, err := queries.ListGatewayConnections(ctx, homeID)
		if err != nil {
			return fmt.Errorf("count connections of home %s: %w", homeID, err)
		}
		if len(existing) >= MaxConnectionsPerHome {
			return errTooManyConnections
		}
		row, err = queries.InsertGatewayConnection(ctx, database.InsertGatewayConnectionParams{
			HomeID:    homeID,
			Name:      strings.TrimSpace(input.Name),
			Protocol:  string(input.Protocol),
			Username:  strings.ToLower(rand.Text()[:usernameLength]),
			CreatedAt: s.options.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("insert connection of home %s: %w", homeID, err)
		}
		return event.PublishHomeChange(ctx, queries, homeID, api.EventTypeDevices)
	})
	return row, err
}

func (s *Service) convertConnection(row database.GatewayConnection) api.GatewayConnection {
	return api.GatewayConnection{
		ID:          row.ID,
		Name:        row.Name,
		Protocol:    api.Protocol(row.Protocol),
		URL:         s.options.PublicURL,
		Username:    row.Username,
		TopicPrefix: gateway.FormatTopicPrefix(row.Username),
		Online:      isConnectionOnline(row),
		CreatedAt:   row.CreatedAt,
	}
}

func newLimitError(entity string, limit int) *apperror.Error {
	message := fmt.Sprintf("a home has at most %d %ss", limit, entity)
	return apperror.New(http.StatusConflict, entity+"_limit_reached", message).WithDetails(map[string]any{"limit": limit})
}
