package locale_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
)

func TestFormatEuros(t *testing.T) {
	for euros, expected := range map[string][2]string{
		"81":      {"€81.00", "81,00\u00a0€"},
		"0.345":   {"€0.35", "0,35\u00a0€"},
		"1234.5":  {"€1,234.50", "1\u202f234,50\u00a0€"},
		"-123.4":  {"-€123.40", "-123,40\u00a0€"},
		"-0.001":  {"€0.00", "0,00\u00a0€"},
		"1234567": {"€1,234,567.00", "1\u202f234\u202f567,00\u00a0€"},
	} {
		t.Run(euros, func(t *testing.T) {
			amount := money.MustParseEuros(euros)
			assert.Equal(t, expected, [2]string{locale.English.FormatEuros(amount), locale.French.FormatEuros(amount)})
		})
	}
}

func TestFormatNumberOmitsTrailingZeros(t *testing.T) {
	assert.Equal(t, "20", locale.English.FormatNumber(decimal.RequireFromString("19.96"), 1))
}

func TestFormatKWhKeepsOneDecimal(t *testing.T) {
	assert.Equal(t, "10.5 kWh", locale.English.FormatKWh(10_540*energy.WattHour))
	assert.Equal(t, "10,5\u00a0kWh", locale.French.FormatKWh(10_540*energy.WattHour))
}

func TestFormatPercentAddsASpaceInFrench(t *testing.T) {
	assert.Equal(t, "80%", locale.English.FormatPercent(80))
	assert.Equal(t, "80\u00a0%", locale.French.FormatPercent(80))
}

func TestFormatWeekdayNamesDaySevenSunday(t *testing.T) {
	assert.Equal(t, "Sunday", locale.English.FormatWeekday(7))
	assert.Equal(t, "dimanche", locale.French.FormatWeekday(7))
}

func TestFormatMonthOmitsTheYear(t *testing.T) {
	assert.Equal(t, "August", locale.English.FormatMonth(calendar.MustParseMonth("2026-08")))
	assert.Equal(t, "août", locale.French.FormatMonth(calendar.MustParseMonth("2026-08")))
}

func TestFormatTimeOmitsZeroMinutesInFrench(t *testing.T) {
	assert.Equal(t, "22:00", locale.English.FormatTime(22*60))
	assert.Equal(t, "22\u00a0h", locale.French.FormatTime(22*60))
	assert.Equal(t, "6\u00a0h\u00a005", locale.French.FormatTime(6*60+5))
}
