package apitest

import (
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// NewDecimal parses a literal for an optional field.
func NewDecimal(text string) *decimal.Decimal { return new(decimal.RequireFromString(text)) }

// NewBaseTariffInput returns a base tariff at €0.20 without a standing charge.
func NewBaseTariffInput() api.TariffInput {
	return api.TariffInput{Kind: api.TariffKindBase, BaseRate: NewDecimal("0.20"), StandingChargeMonthly: NewDecimal("0")}
}

// NewOffpeakTariffInput returns a tariff at €0.25, and €0.17 from 22:00 to 06:00, without a standing charge.
func NewOffpeakTariffInput() api.TariffInput {
	return api.TariffInput{
		Kind:                  api.TariffKindPeakOffpeak,
		PeakRate:              NewDecimal("0.25"),
		OffpeakRate:           NewDecimal("0.17"),
		OffpeakWindows:        []api.OffpeakWindow{{Start: "22:00", End: "06:00"}},
		StandingChargeMonthly: NewDecimal("0"),
	}
}

// SaveTariff sends PUT /tariff.
func (u *User) SaveTariff(input api.TariffInput) api.Tariff {
	u.T.Helper()
	return Decode[api.Tariff](u.Put("/tariff", input))
}

// SignUpWithTariff creates a user with the home of NewHomeInput and the given tariff.
func (s *Server) SignUpWithTariff(input api.TariffInput) *User {
	s.t.Helper()
	user := s.SignUpWithHome()
	user.SaveTariff(input)
	return user
}

// GetConsumption sends GET /consumption.
func (u *User) GetConsumption(from, to string, granularity api.Granularity) api.Consumption {
	u.T.Helper()
	return Decode[api.Consumption](u.Get("/consumption?from=" + from + "&to=" + to + "&granularity=" + string(granularity)))
}

// NewHourBatch returns one hour of consumption from the meter link. start is a Paris time, such as "2027-01-16 23:00".
func NewHourBatch(start, kWh string) reading.Batch {
	date, timeOfDay := calendar.MustParseDate(start[:10]), calendar.MustParseTimeOfDay(start[11:])
	batch := reading.Batch{Source: reading.SourceLink, Direction: reading.DirectionImport}
	batch.Intervals = []reading.Interval{
		{Start: date.At(timeOfDay, calendar.Paris), Duration: time.Hour, Energy: energy.FromKWh(*NewDecimal(kWh))},
	}
	return batch
}

// NewConstantBatch returns a consumption of hourlyKWh from the meter link, in every hour of [from, to) in Paris.
func NewConstantBatch(from, to, hourlyKWh string) reading.Batch {
	batch := NewHourBatch(from+" 00:00", hourlyKWh)
	interval, end := batch.Intervals[0], calendar.MustParseDate(to).Start(calendar.Paris)
	for batch.Intervals = nil; interval.Start.Before(end); interval.Start = interval.Start.Add(time.Hour) {
		batch.Intervals = append(batch.Intervals, interval)
	}
	return batch
}

// NewDailyTotalBatch returns one daily total of consumption from the meter link.
func NewDailyTotalBatch(date, kWh string) reading.Batch {
	return reading.Batch{
		Source:      reading.SourceLink,
		Direction:   reading.DirectionImport,
		DailyTotals: []reading.DailyTotal{{Date: calendar.MustParseDate(date), Energy: energy.FromKWh(*NewDecimal(kWh))}},
	}
}

// SaveReadings ingests batches for the user's home, in one transaction.
func (s *Server) SaveReadings(user *User, batches ...reading.Batch) reading.Change {
	s.t.Helper()
	change, err := s.Readings.SaveIntervals(s.t.Context(), user.Home.ID, batches...)
	require.NoError(s.t, err)
	return change
}

// DeleteLinkReadings removes what the meter link reported on dates for the user's home.
func (s *Server) DeleteLinkReadings(user *User, dates calendar.Range) {
	s.t.Helper()
	require.NoError(s.t, s.Store.RunTransaction(s.t.Context(), func(queries *database.Queries) error {
		_, err := s.Readings.DeleteIntervalsInTransaction(s.t.Context(), queries, user.Home.ID, reading.SourceLink, dates)
		return err
	}))
}
