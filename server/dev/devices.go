package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"voltine/server/dev/devicesimulator"
	"voltine/server/dev/localservice"
	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/gateway/broker"
)

const deviceReportPeriod = 15 * time.Second

// simulatingBroker puts simulated devices behind every connection that is created.
type simulatingBroker struct {
	device.Broker
	environment *environment
	fleet       *devicesimulator.Fleet
}

func (e *environment) setUpDevices() error {
	transport, dialer, err := e.selectTransport()
	if err != nil {
		return err
	}
	simulating := &simulatingBroker{Broker: transport, environment: e, fleet: devicesimulator.NewFleet(dialer)}
	e.options.Broker = simulating
	e.options.BrokerPublicURL = localservice.GetSetting("MQTT_PUBLIC_URL", "mqtts://broker.example:8883")
	e.simulators = append(e.simulators, simulating.runGateways)
	e.addDeviceControlRoutes(simulating.fleet)
	return nil
}

// selectTransport returns a broker in memory, or the one at MQTT_URL.
func (e *environment) selectTransport() (device.Broker, devicesimulator.Dialer, error) {
	brokerURL := localservice.GetSetting("MQTT_URL", "")
	if brokerURL == "" {
		memoryBroker := devicesimulator.NewMemoryBroker()
		return memoryBroker, memoryBroker, nil
	}
	// The simulators use the server's account, because a connection's password is lost on restart.
	account := devicesimulator.Credential{
		Username: localservice.GetSetting("MQTT_USERNAME", ""),
		Password: localservice.GetSetting("MQTT_PASSWORD", ""),
	}
	settings, err := broker.ParseSettings(brokerURL, account.Username, account.Password)
	return broker.NewClient(settings, e.options.Logger), devicesimulator.MQTTDialer{URL: settings.URL, Account: account}, err
}

func (b *simulatingBroker) CreateCredential(ctx context.Context, username, password string) error {
	if err := b.Broker.CreateCredential(ctx, username, password); err != nil {
		return err
	}
	return b.startGateway(ctx, username)
}

func (b *simulatingBroker) RevokeCredential(ctx context.Context, username string) error {
	b.fleet.StopGateway(username)
	return b.Broker.RevokeCredential(ctx, username)
}

func (b *simulatingBroker) startGateway(ctx context.Context, username string) error {
	connection, err := b.environment.app.Store.GetGatewayConnectionByUsername(ctx, username)
	if err != nil {
		return fmt.Errorf("get connection %s: %w", username, err)
	}
	return b.fleet.StartGateway(ctx, username, gateway.Protocol(connection.Protocol))
}

// runGateways starts the gateways of existing connections, then makes all gateways report periodically.
func (b *simulatingBroker) runGateways(ctx context.Context) error {
	rows, _ := b.environment.app.Store.Pool.Query(ctx, "SELECT username FROM gateway_connections")
	usernames, err := pgx.CollectRows(rows, pgx.RowTo[string]) // It returns the query's error too.
	if err != nil {
		return fmt.Errorf("list connections: %w", err)
	}
	for _, username := range usernames {
		if err := b.startGateway(ctx, username); err != nil {
			return err
		}
	}
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(deviceReportPeriod):
			solarPowerW := generateSolarPowerW(b.environment.clock.Now())
			for _, simulator := range b.fleet.ListGateways() {
				simulator.AdvanceTime(deviceReportPeriod, solarPowerW)
			}
		}
	}
}
