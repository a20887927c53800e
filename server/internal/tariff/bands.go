package tariff

import (
	"cmp"
	"slices"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

const minutesPerHour = 60

// Period is the half-open wall-clock interval [Start, End) inside one day. End is at most 24:00.
type Period struct {
	Start calendar.TimeOfDay
	End   calendar.TimeOfDay
}

// DayBands gives the band of each wall-clock minute of one date.
type DayBands struct {
	kind Kind
	// OffpeakPeriods are in ascending order and neither overlap nor touch.
	OffpeakPeriods []Period
}

// BandsOn resolves the tariff's windows for date.
func (t Tariff) BandsOn(date calendar.Date) DayBands {
	if t.Kind != KindPeakOffpeak {
		return DayBands{kind: KindBase}
	}
	periods := make([]Period, 0, 2*len(t.OffpeakWindows))
	for _, window := range t.OffpeakWindows {
		if !window.appliesOn(date) {
			continue
		}
		switch {
		case window.AllDay:
			periods = append(periods, Period{0, calendar.MinutesPerDay})
		case window.Start <= window.End:
			periods = append(periods, Period{window.Start, window.End})
		default:
			periods = append(periods, Period{0, window.End}, Period{window.Start, calendar.MinutesPerDay})
		}
	}
	return DayBands{kind: KindPeakOffpeak, OffpeakPeriods: mergePeriods(periods)}
}

// mergePeriods returns the union of periods, reusing their backing array.
func mergePeriods(periods []Period) []Period {
	periods = slices.DeleteFunc(periods, func(period Period) bool { return period.Start == period.End })
	slices.SortFunc(periods, func(a, b Period) int { return cmp.Compare(a.Start, b.Start) })
	merged := periods[:0]
	for _, period := range periods {
		if last := len(merged) - 1; last >= 0 && period.Start <= merged[last].End {
			merged[last].End = max(merged[last].End, period.End)
		} else {
			merged = append(merged, period)
		}
	}
	return merged
}

// BandAt returns the band of the minute that starts at timeOfDay.
func (b DayBands) BandAt(timeOfDay calendar.TimeOfDay) Band {
	switch {
	case b.kind != KindPeakOffpeak:
		return BandBase
	case b.CountOffpeakMinutes(timeOfDay, timeOfDay+1) > 0:
		return BandOffpeak
	default:
		return BandPeak
	}
}

// CountOffpeakMinutes returns the number of off-peak minutes in [start, end).
func (b DayBands) CountOffpeakMinutes(start, end calendar.TimeOfDay) int {
	minuteCount := 0
	for _, period := range b.OffpeakPeriods {
		minuteCount += int(max(min(end, period.End)-max(start, period.Start), 0))
	}
	return minuteCount
}

// SplitEnergy divides the energy of one metered interval between the bands. A 60-minute interval
// takes the band of its start. Any other is divided by its minutes in each band, to the nearest
// milliwatt-hour. The interval must end by 24:00.
func (b DayBands) SplitEnergy(start calendar.TimeOfDay, durationMinutes int, quantity energy.MilliwattHours) Usage {
	if durationMinutes == minutesPerHour {
		durationMinutes = 1
	}
	switch offpeakMinutes := b.CountOffpeakMinutes(start, start+calendar.TimeOfDay(durationMinutes)); offpeakMinutes {
	case 0:
		return Usage{Total: quantity}
	case durationMinutes:
		return Usage{Total: quantity, Offpeak: quantity}
	default:
		return Usage{Total: quantity, Offpeak: quantity.Prorate(int64(offpeakMinutes), int64(durationMinutes))}
	}
}
