package reading_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
)

func TestBatchEnergyPrefersACompleteCurveToItsDailyTotal(t *testing.T) {
	batch := apitest.NewConstantBatch("2027-01-11", "2027-01-12", "1")
	batch.DailyTotals = apitest.NewDailyTotalBatch("2027-01-11", "25").DailyTotals

	_, actual, err := batch.SumEnergy(calendar.Paris)

	require.NoError(t, err)
	assert.Equal(t, 24*energy.KilowattHour, actual)
}
