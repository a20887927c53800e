package reading

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
)

func TestSourceReplacesItsOwnIntervalAndKeepsTheOthers(t *testing.T) {
	actual := priceMonday(t,
		newCurveBatch(SourceLink, newIntervals(monday, "10:00", meterStep, 1*kWh, 2*kWh)),
		newCurveBatch(SourceLink, newIntervals(monday, "10:00", meterStep, 5*kWh)),
	)

	assert.Equal(t, 7*kWh, actual.Usage.Total)
}

func TestHourlyIntervalReplacesBothHalfHoursThatItOverlaps(t *testing.T) {
	actual := priceMonday(t,
		newCurveBatch(SourceImport, newIntervals(monday, "10:00", meterStep, 1*kWh, 2*kWh)),
		newCurveBatch(SourceImport, newIntervals(monday, "10:00", time.Hour, 4*kWh)),
	)

	assert.Equal(t, 4*kWh, actual.Usage.Total)
}

func TestEquallyCoveredHourComesFromLinkThenImportThenLive(t *testing.T) {
	link := newCurveBatch(SourceLink, newIntervals(monday, "10:00", time.Hour, 1*kWh))
	file := newCurveBatch(SourceImport, newIntervals(monday, "10:00", time.Hour, 2*kWh))
	live := newCurveBatch(SourceLive, newIntervals(monday, "10:00", time.Hour, 4*kWh))

	assert.Equal(t, 1*kWh, priceMonday(t, live, link, file).Usage.Total)
	assert.Equal(t, 2*kWh, priceMonday(t, file, live).Usage.Total)
}

func TestHourComesFromTheSourceThatCoversMoreOfIt(t *testing.T) {
	actual := priceMonday(t,
		newCurveBatch(SourceLink, newIntervals(monday, "10:00", meterStep, 1*kWh)),
		newCurveBatch(SourceLive, newIntervals(monday, "10:00", meterStep, 2*kWh, 4*kWh)),
	)

	assert.Equal(t, 6*kWh, actual.Usage.Total)
}

func TestIntervalThatCrossesMidnightIsDividedBetweenTheDays(t *testing.T) {
	batch := newCurveBatch(SourceLive, newIntervals(monday, "23:50", meterStep, 3*kWh))

	assert.Equal(t, 1*kWh, priceMonday(t, batch).Usage.Total)
	assert.Equal(t, 2*kWh, priceDate(t, monday+1, nightHistory, batch).Usage.Total)
}

func TestMeasuredZeroIsNotAGap(t *testing.T) {
	actual := priceMonday(t, newCurveBatch(SourceLink, newIntervals(monday, "10:00", meterStep, 0)))

	assert.Equal(t, 30, actual.CoveredMinutes)
}

func TestGroupBatchesRefusesAnInvalidInterval(t *testing.T) {
	start := monday.Start(calendar.Paris)
	for name, interval := range map[string]Interval{
		"negative energy":   {Start: start, Duration: meterStep, Energy: -1},
		"implausible power": {Start: start, Duration: meterStep, Energy: 51 * kWh},
		"no duration":       {Start: start},
		"over an hour":      {Start: start, Duration: 2 * time.Hour},
		"unaligned start":   {Start: start.Add(time.Second), Duration: meterStep},
		"zero time":         {Duration: meterStep},
	} {
		_, err := groupBatches([]Batch{newCurveBatch(SourceImport, []Interval{interval})}, calendar.Paris)

		assert.ErrorIs(t, err, ErrInvalidMeasurement, name)
	}
}
