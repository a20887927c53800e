package apitest

import (
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

// SaveComparisonTariff sends PUT /comparison-tariff.
func (u *User) SaveComparisonTariff(input api.TariffInput) {
	u.T.Helper()
	Decode[api.Tariff](u.Put("/comparison-tariff", input))
}

// GetAnalysis sends GET /analysis for month, such as "2026-12".
func (u *User) GetAnalysis(month string) api.Analysis {
	u.T.Helper()
	return Decode[api.Analysis](u.Get("/analysis?month=" + month))
}

// ListAssessments sends GET /assessments.
func (u *User) ListAssessments() []api.Assessment {
	u.T.Helper()
	return Decode[api.AssessmentList](u.Get("/assessments")).Items
}

// FindAssessment returns the listed assessment of month, and fails the test without one.
func (u *User) FindAssessment(month string) api.Assessment {
	u.T.Helper()
	for _, assessment := range u.ListAssessments() {
		if assessment.Month == month {
			return assessment
		}
	}
	require.FailNow(u.T, "no assessment has month "+month)
	return api.Assessment{}
}

// SignUpWithHistory creates a user on a base tariff who compares it with an off-peak tariff, and has
// generated half-hourly readings since December 2025.
func (s *Server) SignUpWithHistory() *User {
	s.t.Helper()
	user := s.SignUpWithTariff(NewBaseTariffInput())
	user.SaveComparisonTariff(NewOffpeakTariffInput())
	dates := calendar.Range{From: calendar.MustParseDate("2025-12-01"), To: user.Home.DateOf(s.Clock.Now())}
	intervals := loadcurve.NewHousehold(1).GenerateIntervals(dates, s.Clock.Now(), user.Home.Location)
	s.SaveReadings(user, reading.Batch{Source: reading.SourceLink, Direction: reading.DirectionImport, Intervals: intervals})
	return user
}
