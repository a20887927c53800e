package forecast

import (
	"math"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

const (
	daysPerLeapCycle = 1461
	daysPerYear      = daysPerLeapCycle / 4.0

	// defaultAmplitude applies to a home whose history is too short for a fit.
	defaultAmplitude Amplitude = 0.15

	maxFittedAmplitude    = 0.7
	fittedAmplitudeWeight = 0.75
	fitMonthCount         = 12
	minFitDayCount        = 270
)

var seasonalPeakDate = calendar.NewDate(1970, time.January, 15)

// seasonalCosines covers four years from a peak. Every Dashboard request reads about 600 of them.
var seasonalCosines = func() (cosines [daysPerLeapCycle]float64) {
	for index := range cosines {
		cosines[index] = math.Cos(2 * math.Pi * float64(index) / daysPerYear)
	}
	return cosines
}()

// Amplitude is the relative excess of a home's mid-January consumption over its yearly mean.
// It is negative for a home that uses more in summer.
type Amplitude float64

// GetFitRange returns the months whose totals FitAmplitude needs for a forecast of month.
func GetFitRange(month calendar.Month) calendar.Range {
	return calendar.Range{From: (month - fitMonthCount).FirstDate(), To: month.FirstDate()}
}

// MonthTotal is the energy that a home imported during the measured part of a month.
type MonthTotal struct {
	Month          calendar.Month
	Energy         energy.MilliwattHours
	CoveredMinutes int
}

// FitAmplitude fits mean × (1 + amplitude × cosine) to the daily mean of each month by least squares,
// weighted by its measured days, and shrinks the result towards defaultAmplitude.
func FitAmplitude(totals []MonthTotal) Amplitude {
	var dayCount, cosineSum, energySum, squareSum, productSum float64
	for _, total := range totals {
		cosine, measuredDayCount := computeMeanCosine(total.Month), float64(total.CoveredMinutes)/calendar.MinutesPerDay
		dayCount += measuredDayCount
		cosineSum += measuredDayCount * cosine
		energySum += float64(total.Energy)
		squareSum += measuredDayCount * cosine * cosine
		productSum += cosine * float64(total.Energy)
	}
	if dayCount < minFitDayCount {
		return defaultAmplitude
	}
	slope := (dayCount*productSum - cosineSum*energySum) / (dayCount*squareSum - cosineSum*cosineSum)
	mean := (energySum - slope*cosineSum) / dayCount
	if mean <= 0 {
		return defaultAmplitude
	}
	fitted := Amplitude(min(max(slope/mean, -maxFittedAmplitude), maxFittedAmplitude))
	return fittedAmplitudeWeight*fitted + (1-fittedAmplitudeWeight)*defaultAmplitude
}

func (a Amplitude) computeFactor(date calendar.Date) float64 {
	return 1 + float64(a)*getSeasonalCosine(date)
}

func computeMeanCosine(month calendar.Month) float64 {
	dates := month.Range()
	var sum float64
	for date := dates.From; date < dates.To; date++ {
		sum += getSeasonalCosine(date)
	}
	return sum / float64(dates.DayCount())
}

func getSeasonalCosine(date calendar.Date) float64 {
	return seasonalCosines[date.DaysSince(seasonalPeakDate)%daysPerLeapCycle]
}
