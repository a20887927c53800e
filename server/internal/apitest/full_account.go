package apitest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/devicesimulator"
	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/app"
	"voltine/server/internal/calendar"
	"voltine/server/internal/device"
	"voltine/server/internal/energy"
	"voltine/server/internal/gateway"
	"voltine/server/internal/meterfile/meterfiletest"
	"voltine/server/internal/storage"
)

// FullAccountMeterRef is the meter of a FullAccount.
const FullAccountMeterRef = "12345678901234"

// FullAccount has used every feature.
type FullAccount struct {
	*User
	Server          *Server
	Gateway         *Gateway
	ExportDirectory string
	Enedis          *enedissimulator.Simulator
	memoryBroker    *devicesimulator.MemoryBroker
}

// UseExportDirectory makes a server store exports in directory.
func UseExportDirectory(directory string) Option {
	return func(options *app.Options) { options.ExportFiles = storage.NewDirectory(directory) }
}

// NewFullAccount starts a server with every optional service, and gives one account a row in every table.
func NewFullAccount(t testing.TB, changes ...Option) FullAccount {
	t.Helper()
	_, useRelay := StartPushRelay(t, WaitTimeout)
	_, useMailbox := StartMailbox(t)
	memoryBroker, directory := devicesimulator.NewMemoryBroker(), t.TempDir()
	changes = append(changes, useRelay, useMailbox, UseMemoryBroker(memoryBroker), UseExportDirectory(directory))
	server, enedis := NewServerWithEnedis(t, changes...)

	account := FullAccount{Server: server, ExportDirectory: directory, Enedis: enedis, memoryBroker: memoryBroker}
	account.createUser(FullAccountMeterRef, "full-account-push-token")
	account.addPeerTotal()
	return account
}

// CreateOtherAccount returns a further account on the same server.
func (a *FullAccount) CreateOtherAccount() FullAccount {
	a.T.Helper()
	other := *a
	other.createUser(fmt.Sprintf("%014d", rand.Int64N(1e14)), uuid.NewString())
	return other
}

func (a *FullAccount) createUser(meterRef, pushToken string) {
	user := a.Server.SignUpWithTariff(NewOffpeakTariffInput())
	user.SaveComparisonTariff(NewBaseTariffInput())
	user.SavePushToken(pushToken)
	user.SaveBudget("50")
	user.LinkMeter(a.Enedis, meterRef)
	november := calendar.MustParseMonth("2026-11").Range()
	meterFile := meterfiletest.BuildLegacyCSV(meterRef, november, func(time.Time) int { return 1000 })
	user.PostFile("/imports", meterFile).RequireStatus(http.StatusCreated)
	a.Server.SaveReadings(user, NewConstantBatch("2026-12-01", "2027-01-17", "3"))
	user.FindAssessment("2026-12")

	a.User = user
	a.addDevices()
	user.Post("/auth/password-reset", api.PasswordResetInput{Email: user.Email}).RequireStatus(http.StatusNoContent)
	user.Post("/exports", nil).RequireStatus(http.StatusCreated)
}

// addDevices adds a live reader, a scheduled relay, and a water heater whose peak-hour use earns a suggestion.
func (a *FullAccount) addDevices() {
	a.T.Helper()
	heater, relay := devicesimulator.NewWaterHeater("heater", "Tank"), devicesimulator.NewRelay("relay", "Lamp")
	reader := devicesimulator.NewMeterReader("reader", "Linky")
	a.Gateway = a.ConnectGateway(a.memoryBroker, gateway.ProtocolGeneric, heater, relay, reader)
	Decode[api.LiveReader](a.Put("/live-reader", api.LiveReaderInput{ConnectionID: a.Gateway.Connection.ID, GatewayID: reader.ID}))
	Decode[api.Schedule](a.Post("/schedules", api.ScheduleInput{
		DeviceID: a.Gateway.AddDevice(relay).ID, Days: []int{1}, Start: "07:00", End: "08:00", Action: api.ScheduleActionOn,
	}))

	heaterID := a.Gateway.AddDevice(heater).ID
	var readings []device.Reading
	for _, hour := range NewConstantBatch("2027-01-03", "2027-01-17", "0").Intervals {
		reading := device.Reading{DeviceID: heaterID, Start: hour.Start, IsMetered: true, ObservedTime: time.Hour}
		if hour.Start.Hour() == 18 {
			reading.Energy, reading.OnTime = 2*energy.KilowattHour, time.Hour
		}
		readings = append(readings, reading)
	}
	require.NoError(a.T, device.SaveReadings(a.T.Context(), a.Server.Store.Queries, a.Home.ID, readings))
	require.NoError(a.T, a.Server.Suggestions.GenerateSuggestions(a.T.Context(), a.Home.ID))
}

// addPeerTotal inserts the row directly, because a real snapshot needs 20 more accounts.
func (a *FullAccount) addPeerTotal() {
	a.T.Helper()
	_, err := a.Server.Store.Pool.Exec(a.T.Context(), `
		WITH snapshot AS (
			INSERT INTO peer_snapshots (home_type, heating, department, min_occupants, month)
			VALUES ('house', 'electric', '44', 3, '2026-12-01') RETURNING id, month
		)
		INSERT INTO peer_totals (home_id, month, snapshot_id, total_kwh) SELECT $1, month, id, 2230 FROM snapshot`, a.Home.ID)
	require.NoError(a.T, err)
}

// CountRowsByTable walks the database catalogue. It leaves out the migration tool's own table.
func (s *Server) CountRowsByTable() map[string]int {
	s.t.Helper()
	rows, err := s.Store.Pool.Query(s.t.Context(),
		"SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'schema_migrations'")
	require.NoError(s.t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)

	rowCounts := map[string]int{}
	for _, tableName := range tableNames {
		var rowCount int
		query := "SELECT count(*) FROM " + pgx.Identifier{tableName}.Sanitize()
		require.NoError(s.t, s.Store.Pool.QueryRow(s.t.Context(), query).Scan(&rowCount))
		rowCounts[tableName] = rowCount
	}
	return rowCounts
}
