package reading

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/energy"
)

func newHourBatch(direction Direction, start string, quantity energy.MilliwattHours) Batch {
	return Batch{Source: SourceLive, Direction: direction, Intervals: newIntervals(monday, start, time.Hour, quantity)}
}

func TestExportIsNeitherConsumptionNorCost(t *testing.T) {
	actual := priceMonday(t, newHourBatch(DirectionExport, "12:00", 2*kWh))

	assert.Equal(t, Totals{Exported: Measurement{Energy: 2 * kWh, IsMeasured: true}}, actual)
}

func TestSelfConsumptionIsProductionMinusExport(t *testing.T) {
	actual := priceMonday(t, newHourBatch(DirectionProduction, "12:00", 3*kWh), newHourBatch(DirectionExport, "12:00", 2*kWh))

	assert.Equal(t, Measurement{Energy: 1 * kWh, IsMeasured: true}, actual.SelfConsumed)
}

func TestSelfConsumptionIsUnknownWithoutProduction(t *testing.T) {
	actual := priceMonday(t, newHourBatch(DirectionImport, "12:00", 1*kWh), newHourBatch(DirectionExport, "12:00", 2*kWh))

	assert.False(t, actual.SelfConsumed.IsMeasured)
}

func TestSelfConsumptionIsUnknownInAGapOfTheExportCurve(t *testing.T) {
	actual := priceMonday(t,
		newHourBatch(DirectionImport, "12:00", 1*kWh),
		newHourBatch(DirectionProduction, "12:00", 3*kWh),
		newHourBatch(DirectionExport, "13:00", 2*kWh),
	)

	assert.False(t, actual.SelfConsumed.IsMeasured)
}

func TestAllProductionIsSelfConsumedIfTheMeterReportsNoExport(t *testing.T) {
	actual := priceMonday(t, newHourBatch(DirectionImport, "12:00", 1*kWh), newHourBatch(DirectionProduction, "12:00", 3*kWh))

	assert.Equal(t, Measurement{Energy: 3 * kWh, IsMeasured: true}, actual.SelfConsumed)
}
