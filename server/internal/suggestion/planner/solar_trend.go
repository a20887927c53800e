package planner

import (
	"math"
	"strings"

	"voltine/server/internal/calendar"
)

// mainlandLatitude is the centre of mainland France, in radians.
const mainlandLatitude = 46.5 * math.Pi / 180

// estimateSolarTrend returns the expected production of the coming four weeks over that of the last four.
// The overseas departments are tropical and get 1.
func estimateSolarTrend(home Home) float64 {
	if !strings.HasPrefix(home.Location.String(), "Europe/") {
		return 1
	}
	today := home.getToday()
	return computeInsolation(today.AddDays(HistoryDayCount/2)) / computeInsolation(today.AddDays(-HistoryDayCount/2))
}

// computeInsolation returns the day's solar radiation at the top of the atmosphere, up to a constant factor.
func computeInsolation(date calendar.Date) float64 {
	const axialTilt, springEquinoxDay, daysPerYear = 23.44 * math.Pi / 180, 81, 365
	declination := axialTilt * math.Sin(2*math.Pi*float64(date.UTC().YearDay()-springEquinoxDay)/daysPerYear)
	sunsetAngle := math.Acos(-math.Tan(mainlandLatitude) * math.Tan(declination))
	return sunsetAngle*math.Sin(mainlandLatitude)*math.Sin(declination) +
		math.Sin(sunsetAngle)*math.Cos(mainlandLatitude)*math.Cos(declination)
}
