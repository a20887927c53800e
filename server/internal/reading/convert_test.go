package reading

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"voltine/server/internal/energy"
	"voltine/server/internal/money"
	"voltine/server/internal/tariff"
)

// drawMixedTotals returns the totals of a period with a peak/off-peak version and a base version.
func drawMixedTotals(t *rapid.T) Totals {
	drawEnergy := func(label string) energy.MilliwattHours {
		return energy.MilliwattHours(rapid.Int64Range(0, 1e9).Draw(t, label))
	}
	offpeak := drawEnergy("offpeak")
	offpeakPart := Totals{Usage: tariff.Usage{Total: offpeak + drawEnergy("peak") + 1, Offpeak: offpeak}}
	offpeakPart.applyTariff(&nightHistory[0].Tariff, false)
	basePart := Totals{
		Usage:          tariff.Usage{Total: drawEnergy("base")},
		StandingCharge: money.Amount(rapid.Int64Range(0, int64(50*money.Euro)).Draw(t, "standingCharge")),
	}
	basePart.applyTariff(&tariff.Tariff{Kind: tariff.KindBase, BaseRate: money.MustParseRate("0.2516")}, false)
	return offpeakPart.Add(basePart)
}

func TestBillLinesAreWholeCentsThatAddUpToTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		bill := ConvertTotals(drawMixedTotals(t)).Bill

		actual := bill.StandingChargeEur.Round(2)
		for _, band := range bill.Bands {
			actual = actual.Add(decimal.Max(band.CostEur.Round(2), decimal.Zero))
		}

		assert.Equal(t, bill.TotalEur.String(), actual.String())
	})
}

func TestPeakLineAbsorbsTheRoundingDifference(t *testing.T) {
	actual := listBandTotals(Totals{
		Usage: tariff.Usage{Total: 2, Offpeak: 1},
		Cost:  tariff.Cost{Peak: money.MustParseEuros("1.005"), Offpeak: money.MustParseEuros("2.005")},
	})

	assert.Equal(t, []string{"2.01", "1"}, []string{actual[0].CostEur.String(), actual[1].CostEur.String()})
}

func TestBandSharesAddUpTo100(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		actual := 0
		for _, band := range ConvertTotals(drawMixedTotals(t)).Bill.Bands {
			actual += band.SharePct
		}

		assert.Equal(t, 100, actual)
	})
}
