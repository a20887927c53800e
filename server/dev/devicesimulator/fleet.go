package devicesimulator

import (
	"context"
	"maps"
	"slices"
	"sync"

	"voltine/server/internal/gateway"
)

// Fleet holds one gateway with typical devices per connection.
type Fleet struct {
	dialer Dialer

	mutex              sync.Mutex
	gatewaysByUsername map[string]*Gateway
}

// NewFleet returns an empty fleet whose gateways connect through dialer.
func NewFleet(dialer Dialer) *Fleet {
	return &Fleet{dialer: dialer, gatewaysByUsername: map[string]*Gateway{}}
}

// StartGateway connects a gateway for username, unless it has one.
func (f *Fleet) StartGateway(ctx context.Context, username string, protocol gateway.Protocol) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.gatewaysByUsername[username] != nil {
		return nil
	}
	simulator, err := Connect(ctx, f.dialer, Credential{Username: username}, protocol, ListTypicalDevices(protocol)...)
	if err == nil {
		f.gatewaysByUsername[username] = simulator
	}
	return err
}

// StopGateway disconnects the gateway of username, if it has one.
func (f *Fleet) StopGateway(username string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if simulator := f.gatewaysByUsername[username]; simulator != nil {
		simulator.Close()
		delete(f.gatewaysByUsername, username)
	}
}

// GetGateway returns the gateway of username, or nil.
func (f *Fleet) GetGateway(username string) *Gateway {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.gatewaysByUsername[username]
}

// ListGateways returns every gateway.
func (f *Fleet) ListGateways() []*Gateway {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Collect(maps.Values(f.gatewaysByUsername))
}
