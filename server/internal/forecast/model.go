package forecast

import (
	"math"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
	"voltine/server/internal/tariff"
)

const offpeakShareDayCount = 28

// movingAverages are the exponentially weighted means that the daily rate blends. The short one
// follows a cold spell or an absence; the long one keeps a single day from dominating.
var movingAverages = []struct{ halfLifeDays, weight float64 }{{2, 0.4}, {21, 0.6}}

// model predicts the usage of a day without readings.
type model struct {
	// dailyRate is in milliwatt-hours at a seasonal factor of 1.
	dailyRate float64
	amplitude Amplitude
	tariffs   tariff.History
	// recentUsage covers the recent days under a peak/off-peak tariff.
	recentUsage tariff.Usage
}

// fitModel requires at least one complete day, in ascending order.
func fitModel(completeDays []*reading.Day, amplitude Amplitude, tariffs tariff.History) model {
	latestDate := completeDays[len(completeDays)-1].Date
	var recentRate, recentFactor float64
	for _, average := range movingAverages {
		var weightSum, energySum, factorSum float64
		for _, day := range completeDays {
			weight := math.Exp2(-float64(latestDate.DaysSince(day.Date)) / average.halfLifeDays)
			weightSum += weight
			energySum += weight * float64(day.Usage.Total) / computeMeasuredFraction(day)
			factorSum += weight * amplitude.computeFactor(day.Date)
		}
		recentRate += average.weight * energySum / weightSum
		recentFactor += average.weight * factorSum / weightSum
	}

	fitted := model{dailyRate: recentRate / recentFactor, amplitude: amplitude, tariffs: tariffs}
	for _, day := range completeDays {
		isRecent := latestDate.DaysSince(day.Date) < offpeakShareDayCount
		if isRecent && tariffs.VersionOn(day.Date).Kind == tariff.KindPeakOffpeak {
			fitted.recentUsage = fitted.recentUsage.Add(day.Usage)
		}
	}
	return fitted
}

// predictUsage returns the usage of a fraction of date. Without recent peak/off-peak usage, the
// off-peak share is the windows' share of the day.
func (m model) predictUsage(date calendar.Date, fraction float64) tariff.Usage {
	total := energy.MilliwattHours(math.Round(fraction * m.dailyRate * m.amplitude.computeFactor(date)))
	if m.recentUsage.Total == 0 {
		return m.tariffs.VersionOn(date).BandsOn(date).SplitEnergy(0, calendar.MinutesPerDay, total)
	}
	return tariff.Usage{Total: total, Offpeak: total.Prorate(int64(m.recentUsage.Offpeak), int64(m.recentUsage.Total))}
}
