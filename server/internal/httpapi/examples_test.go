package httpapi_test

import (
	"regexp"
	"time"

	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/meterfile/meterfiletest"
)

const (
	unknownID    = "00000000-0000-4000-8000-000000000000"
	dateQuery    = "?from=2026-11-01&to=2026-11-08"
	tariffBody   = `{"kind":"base","baseRate":0.21,"standingChargeMonthly":12}`
	scheduleBody = `{"deviceId":"<device>","days":[2],"start":"09:00","end":"10:00","action":"on"}`
	signInBody   = `{"email":"user@example.com","password":"test-password"}`
)

var placeholderPattern = regexp.MustCompile(`<\w+>`)

// example is a valid request for an apitest.FullAccount. A placeholder such as <device> stands for an id.
type example struct {
	// path defaults to the contract's.
	path string
	body string
	file []byte
}

// examples has an entry for each operation that needs a parameter or a body.
var examples = map[string]example{
	"signUp":               {body: signInBody},
	"signIn":               {body: signInBody},
	"requestPasswordReset": {body: `{"email":"user@example.com"}`},
	"confirmPasswordReset": {body: `{"email":"user@example.com","code":"12345678","password":"new-password"}`},
	"updateUser":           {body: `{"locale":"fr"}`},
	"changePassword":       {body: `{"currentPassword":"test-password","newPassword":"new-password"}`},
	"savePushToken":        {body: `{"token":"phone","platform":"ios"}`},
	"downloadExport":       {path: "/exports/<export>"},
	"saveHome":             {body: `{"type":"flat","surfaceM2":50,"occupants":2,"heating":"gas","postcode":"97400"}`},

	"saveTariff":           {body: tariffBody},
	"saveComparisonTariff": {body: tariffBody},
	"updateTariffVersion":  {path: "/tariff/versions/<tariff>", body: tariffBody},
	"deleteTariffVersion":  {path: "/tariff/versions/<tariff>"},

	"listReadings":           {path: "/readings" + dateQuery},
	"getConsumption":         {path: "/consumption" + dateQuery + "&granularity=day"},
	"importMeterFile":        {path: "/imports?confirmMeter=true", file: buildMeterFile()},
	"deleteImportedReadings": {path: "/imports" + dateQuery},
	"saveMeterLink":          {body: `{"meterRef":"` + apitest.FullAccountMeterRef + `","consentGranted":true}`},
	"saveLiveReader":         {body: `{"connectionId":"<connection>","gatewayId":"reader"}`},

	"saveBudgetSettings": {body: `{"monthlyBudgetEur":80,"budgetAlertOn":true,"thresholdAlertOn":false}`},
	"markAlertRead":      {path: "/alerts/<alert>/read"},
	"getAnalysis":        {path: "/analysis?month=2026-12"},
	"getAssessment":      {path: "/assessments/<assessment>"},
	"updateAdvice":       {path: "/assessments/<assessment>/advice/night_temperature", body: `{"done":true}`},

	"createGatewayConnection": {body: `{"name":"Hub","protocol":"shelly"}`},
	"deleteGatewayConnection": {path: "/gateway-connections/<connection>"},
	"createDevice":            {body: `{"type":"other","name":"Pump","gatewayId":"pump","connectionId":"<connection>"}`},
	"getDevice":               {path: "/devices/<device>"},
	"updateDevice":            {path: "/devices/<device>", body: `{"name":"Fan"}`},
	"deleteDevice":            {path: "/devices/<device>"},
	"sendDeviceCommand":       {path: "/devices/<device>/command", body: `{"action":"on"}`},
	"getDeviceUsage":          {path: "/devices/<device>/usage"},

	"listSchedules":       {path: "/schedules?deviceId=<device>"},
	"createSchedule":      {body: scheduleBody},
	"findScheduleOverlap": {path: "/schedules/overlap?scheduleId=<schedule>", body: scheduleBody},
	"updateSchedule":      {path: "/schedules/<schedule>", body: scheduleBody},
	"deleteSchedule":      {path: "/schedules/<schedule>"},
	"acceptSuggestion":    {path: "/suggestions/<suggestion>/accept"},
	"rejectSuggestion":    {path: "/suggestions/<suggestion>/reject"},
}

func buildMeterFile() []byte {
	dates := calendar.MustParseRange("2026-10-01", "2026-10-03")
	return meterfiletest.BuildLegacyCSV(apitest.FullAccountMeterRef, dates, func(time.Time) int { return 500 })
}

// prepareIDs returns the account's id for each placeholder. It adds an export and a deletable tariff version.
func prepareIDs(account apitest.FullAccount) map[string]string {
	newVersion := apitest.NewOffpeakTariffInput()
	newVersion.ValidFrom = new("2026-01-01")
	tariffID := account.SaveTariff(newVersion).ID
	require.NoError(account.T, account.Server.Suggestions.GenerateSuggestions(account.T.Context(), account.Home.ID))
	schedule := getFirstItem[api.Schedule](account, "/schedules")
	return map[string]string{
		"<alert>":      getFirstItem[api.Alert](account, "/alerts").ID.String(),
		"<assessment>": account.FindAssessment("2026-12").ID.String(),
		"<connection>": account.Gateway.Connection.ID.String(),
		"<device>":     schedule.DeviceID.String(),
		"<export>":     apitest.Decode[api.Export](account.Post("/exports", nil)).ID.String(),
		"<schedule>":   schedule.ID.String(),
		"<suggestion>": getFirstItem[api.Suggestion](account, "/suggestions").ID.String(),
		"<tariff>":     tariffID.String(),
	}
}

func getFirstItem[T any](account apitest.FullAccount, path string) T {
	items := apitest.Decode[struct{ Items []T }](account.Get(path)).Items
	require.NotEmpty(account.T, items, path)
	return items[0]
}
