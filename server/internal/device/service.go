package device

import (
	"cmp"
	"context"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"voltine/server/internal/database"
	"voltine/server/internal/event"
	"voltine/server/internal/gateway"
	"voltine/server/internal/ratelimit"
	"voltine/server/internal/reading"
)

const defaultCommandTimeout = 10 * time.Second

// Broker is the server's side of an MQTT broker.
type Broker interface {
	// Run keeps the connection until ctx is done.
	Run(ctx context.Context) error
	// Subscribe passes the messages of every connection to handle, retained ones first, until ctx is done.
	Subscribe(ctx context.Context, handle func(gateway.Message)) error
	// Publish sends message at most once.
	Publish(ctx context.Context, message gateway.Message) error
	CreateCredential(ctx context.Context, username, password string) error
	// RevokeCredential also clears the user's retained messages. It is idempotent.
	RevokeCredential(ctx context.Context, username string) error
}

// Options holds the dependencies of a Service.
type Options struct {
	Store    *database.Store
	Events   *event.Listener
	Readings *reading.Service
	Limiter  *ratelimit.Limiter
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
	// Broker is nil on a server without devices.
	Broker Broker
	// PublicURL is the broker's address for homes.
	PublicURL string
	// CommandTimeout defaults to 10 s.
	CommandTimeout time.Duration
}

// Listener reacts to a change of device inside the change's transaction. It must use only queries.
type Listener func(ctx context.Context, queries *database.Queries, device Device) error

// CommandListener reacts to a command that has just been published.
type CommandListener func(ctx context.Context, queries *database.Queries, device Device, command gateway.Command) error

// RemovalListener runs outside any transaction, while the device still accepts commands.
type RemovalListener func(ctx context.Context, device Device) error

// Service manages devices on any replica. Listeners are added before it is used.
type Service struct {
	options         Options
	store           *database.Store
	pendingCommands pendingCommands
	messageCounts   *prometheus.CounterVec

	onlineListeners        []Listener
	updateListeners        []Listener
	manualCommandListeners []CommandListener
	removalListeners       []RemovalListener
}

// NewService returns a service that receives acknowledgements through options.Events.
func NewService(options Options) *Service {
	options.CommandTimeout = cmp.Or(options.CommandTimeout, defaultCommandTimeout)
	s := &Service{
		options: options,
		store:   options.Store,
		messageCounts: promauto.With(options.Metrics).NewCounterVec(prometheus.CounterOpts{
			Name: "voltine_gateway_messages_total",
			Help: "MQTT messages from gateways: received, and among them dropped or malformed.",
		}, []string{"result"}),
	}
	deviceAnswered.Subscribe(options.Events, s.pendingCommands.resolveCommands)
	return s
}

// AddOnlineListener registers listener for a device that comes online.
func (s *Service) AddOnlineListener(listener Listener) {
	s.onlineListeners = append(s.onlineListeners, listener)
}

// AddUpdateListener registers listener for a device that the user adds or edits.
func (s *Service) AddUpdateListener(listener Listener) {
	s.updateListeners = append(s.updateListeners, listener)
}

// AddManualCommandListener registers listener for the user's own commands.
func (s *Service) AddManualCommandListener(listener CommandListener) {
	s.manualCommandListeners = append(s.manualCommandListeners, listener)
}

// AddRemovalListener registers listener for a device that is about to be removed, alone or with its
// connection or account. An error is logged and does not prevent the removal.
func (s *Service) AddRemovalListener(listener RemovalListener) {
	s.removalListeners = append(s.removalListeners, listener)
}

func callListeners(ctx context.Context, queries *database.Queries, listeners []Listener, device Device) error {
	for _, listener := range listeners {
		if err := listener(ctx, queries, device); err != nil {
			return err
		}
	}
	return nil
}
