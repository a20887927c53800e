package tariff

import (
	"slices"

	"time"

	"github.com/google/uuid"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

// Version is a tariff from ValidFrom until the next version.
type Version struct {
	ID        uuid.UUID
	ValidFrom calendar.Date
	Tariff
}

// History is a home's tariff versions in ascending order of ValidFrom.
type History []Version

// NewConstantHistory returns a history in which tariff applies on every date.
func NewConstantHistory(tariff Tariff) History { return History{{Tariff: tariff}} }

// VersionOn returns the version that prices date. The first version also covers earlier dates.
// An empty history gives the zero Version, which prices everything at 0.
func (h History) VersionOn(date calendar.Date) Version {
	for index, version := range slices.Backward(h) {
		if version.ValidFrom <= date || index == 0 {
			return version
		}
	}
	return Version{}
}

// IsEstimatedOn reports whether date precedes the first version, so that its real price is unknown.
func (h History) IsEstimatedOn(date calendar.Date) bool {
	return len(h) == 0 || date < h[0].ValidFrom
}

// PriceInterval splits and prices one metered interval that lies inside one clock hour.
func (h History) PriceInterval(
	start time.Time, duration time.Duration, quantity energy.MilliwattHours, location *time.Location,
) (Usage, Cost) {
	date := calendar.DateOf(start, location)
	version := h.VersionOn(date)
	usage := version.BandsOn(date).SplitEnergy(calendar.TimeOfDayOf(start, location), int(duration/time.Minute), quantity)
	return usage, version.PriceUsage(usage)
}

// AccrueStandingCharge returns the standing charge of every day of dates. It is additive over
// adjacent ranges, and a whole month under one version gives exactly the monthly charge.
func (h History) AccrueStandingCharge(dates calendar.Range) money.Amount {
	var charge money.Amount
	for index, version := range h {
		validDates := dates
		if index > 0 {
			validDates.From = max(dates.From, version.ValidFrom)
		}
		if index+1 < len(h) {
			validDates.To = min(dates.To, h[index+1].ValidFrom)
		}
		charge += accrueMonthlyCharge(version.StandingChargeMonthly, validDates)
	}
	return charge
}

func accrueMonthlyCharge(monthlyCharge money.Amount, dates calendar.Range) money.Amount {
	var charge money.Amount
	for dates.From < dates.To {
		month := dates.From.Month().Range()
		accrueUntil := func(date calendar.Date) money.Amount {
			return monthlyCharge * money.Amount(date.DaysSince(month.From)) / money.Amount(month.DayCount())
		}
		charge += accrueUntil(min(dates.To, month.To)) - accrueUntil(dates.From)
		dates.From = month.To
	}
	return charge
}
