// Package enedissimulator is an HTTP server that behaves as Enedis Data Connect is documented to.
package enedissimulator

import (
	"context"
	"crypto/rand"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/jonboulle/clockwork"

	"voltine/server/internal/calendar"
	"voltine/server/internal/enedis"
)

const (
	clientID      = "voltine-dev"
	clientSecret  = "voltine-dev-secret"
	authorizePath = "/dataconnect/v2/oauth2/authorize"
)

// Options configures a Simulator.
type Options struct {
	// Clock dates the consents and decides which days are published. The call limits use real time.
	Clock clockwork.Clock
	// CallbackURL is the redirect URL registered for the application.
	CallbackURL string
	// IsUnlimited turns off the limits of 5 calls a second and 1,000 an hour.
	IsUnlimited bool
	// FindMeterRef returns the meter that the consent page proposes for state. It can be nil.
	FindMeterRef func(ctx context.Context, state string) string
}

// Call is one request to a data API.
type Call struct {
	// Resource is a measurement such as consommation_quotidienne, or subscribed_services or comptage_auto.
	Resource   string
	MeterRef   string
	Dates      calendar.Range
	Status     int
	receivedAt time.Time
}

// Fault replaces the replies about one meter.
type Fault struct {
	// Resource limits the fault to one Call.Resource. Empty means all.
	Resource          string `json:"resource"`
	Status            int    `json:"status"`
	Body              string `json:"body"`
	RetryAfterSeconds int    `json:"retryAfterSeconds"`
	// Hangs withholds the reply until the client disconnects.
	Hangs bool `json:"hangs"`
}

// Simulator holds the meters, their consents and the calls received. It is safe for concurrent use.
type Simulator struct {
	http.Handler
	options Options

	mutex        sync.Mutex
	token        string
	meters       map[string]Meter
	consentDates map[string]calendar.Date
	faults       map[string]Fault
	calls        []Call
}

// New returns a simulator in which every meter number has generated readings until SetMeter replaces them.
func New(options Options) *Simulator {
	mux := http.NewServeMux()
	s := &Simulator{
		Handler: mux, options: options, token: rand.Text(),
		meters: map[string]Meter{}, consentDates: map[string]calendar.Date{}, faults: map[string]Fault{},
	}
	mux.HandleFunc("GET "+authorizePath, s.handleConsentPage)
	mux.HandleFunc("POST "+authorizePath, s.handleConsentForm)
	mux.HandleFunc("POST /oauth2/v3/token", s.handleToken)
	mux.HandleFunc("POST /subscribed_services/v1/{$}", s.handleSubscribedServices)
	mux.HandleFunc("GET /comptage_auto/v1/{meterRef}", s.handleMetering)
	mux.HandleFunc("GET /mesure_synchrone_auto/v2/{resource}", s.handleMeasurement)
	return s
}

// NewClientConfig returns the configuration of a client of the simulator that is served at baseURL.
func NewClientConfig(baseURL string) enedis.Config {
	return enedis.Config{BaseURL: baseURL, AuthorizeURL: baseURL + authorizePath, ClientID: clientID, ClientSecret: clientSecret}
}

// SetMeter replaces a meter's readings and contract.
func (s *Simulator) SetMeter(meterRef string, meter Meter) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.meters[meterRef] = meter
}

// SetFault replaces a meter's fault. The zero Fault removes it.
func (s *Simulator) SetFault(meterRef string, fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults[meterRef] = fault
}

// ExpireToken invalidates the access token that clients hold.
func (s *Simulator) ExpireToken() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.token = rand.Text()
}

// ListCalls returns the calls received, oldest first.
func (s *Simulator) ListCalls() []Call {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.calls)
}

func (s *Simulator) getToday() calendar.Date {
	return calendar.DateOf(s.options.Clock.Now(), calendar.Paris)
}

// NewUnlimitedClientConfig is NewClientConfig for a simulator with Options.IsUnlimited.
func NewUnlimitedClientConfig(baseURL string) enedis.Config {
	config := NewClientConfig(baseURL)
	unlimited := redis_rate.Limit{Burst: 10_000, Rate: 1000, Period: time.Second}
	config.Limits = enedis.Limits{PerSecond: unlimited, PerHour: unlimited}
	return config
}
