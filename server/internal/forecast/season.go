package forecast

import (
	"math"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

const (
	daysPerLeapCycle = 1461
	daysPerYear      = daysPerLeapCycle / 4.0

	// DefaultAmplitude applies to a home whose history is too short for a fit.
	DefaultAmplitude Amplitude = 0.15

	maxFittedAmplitude    = 0.7
	fittedAmplitudeWeight = 0.75
	fitDayCount           = 365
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

// GetFitRange returns the dates whose totals FitAmplitude needs for a forecast of month.
func GetFitRange(month calendar.Month) calendar.Range {
	return calendar.Range{From: month.FirstDate().AddDays(-fitDayCount), To: month.FirstDate()}
}

// FitAmplitude fits mean × (1 + amplitude × cosine) to the totals of complete days by least
// squares, and shrinks the result towards DefaultAmplitude.
func FitAmplitude(totals []reading.DailyTotal) Amplitude {
	if len(totals) < minFitDayCount {
		return DefaultAmplitude
	}
	var cosineSum, energySum, squareSum, productSum float64
	for _, total := range totals {
		cosine := getSeasonalCosine(total.Date)
		cosineSum += cosine
		energySum += float64(total.Energy)
		squareSum += cosine * cosine
		productSum += cosine * float64(total.Energy)
	}
	dayCount := float64(len(totals))
	slope := (dayCount*productSum - cosineSum*energySum) / (dayCount*squareSum - cosineSum*cosineSum)
	mean := (energySum - slope*cosineSum) / dayCount
	if mean <= 0 {
		return DefaultAmplitude
	}
	fitted := Amplitude(min(max(slope/mean, -maxFittedAmplitude), maxFittedAmplitude))
	return fittedAmplitudeWeight*fitted + (1-fittedAmplitudeWeight)*DefaultAmplitude
}

func (a Amplitude) computeFactor(date calendar.Date) float64 {
	return 1 + float64(a)*getSeasonalCosine(date)
}

func getSeasonalCosine(date calendar.Date) float64 {
	return seasonalCosines[date.DaysSince(seasonalPeakDate)%daysPerLeapCycle]
}
