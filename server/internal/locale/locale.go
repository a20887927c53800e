// Package locale formats numbers, amounts and dates for the texts that the server words.
package locale

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

// Locale is a user's language. Any value other than French formats as English.
type Locale string

// The supported locales.
const (
	English Locale = "en"
	French  Locale = "fr"
)

const (
	noBreakSpace       = "\u00a0"
	narrowNoBreakSpace = "\u202f"
	digitGroupSize     = 3
)

var (
	frenchWeekdays = [...]string{"lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"}
	frenchMonths   = [...]string{
		"janvier", "février", "mars", "avril", "mai", "juin",
		"juillet", "août", "septembre", "octobre", "novembre", "décembre",
	}
)

// SelectText returns the text for the locale.
func (l Locale) SelectText(english, french string) string {
	if l == French {
		return french
	}
	return english
}

// FormatNumber formats value with at most maxDecimalCount decimals: "1,234.5" or "1 234,5".
func (l Locale) FormatNumber(value decimal.Decimal, maxDecimalCount int32) string {
	return l.localizeDigits(value.Round(maxDecimalCount).String())
}

// FormatEuros formats amount to the cent: "€12.50" or "12,50 €".
func (l Locale) FormatEuros(amount money.Amount) string {
	number := l.localizeDigits(amount.Euros().StringFixed(2))
	if l == French {
		return l.AppendUnit(number, "€")
	}
	if magnitude, isNegative := strings.CutPrefix(number, "-"); isNegative {
		return "-€" + magnitude
	}
	return "€" + number
}

// FormatKWh formats quantity with at most one decimal: "10.5 kWh" or "10,5 kWh".
func (l Locale) FormatKWh(quantity energy.MilliwattHours) string {
	return l.AppendUnit(l.FormatNumber(quantity.KWh(), 1), "kWh")
}

// FormatPercent returns "80%" or "80 %".
func (l Locale) FormatPercent(percent int) string {
	return strconv.Itoa(percent) + l.SelectText("%", noBreakSpace+"%")
}

// AppendUnit joins a formatted number and its unit, with a no-break space in French.
func (l Locale) AppendUnit(number, unit string) string {
	return number + l.SelectText(" ", noBreakSpace) + unit
}

// FormatWeekday names an ISO weekday, from 1 to 7: "Monday" or "lundi".
func (l Locale) FormatWeekday(weekday int) string {
	return l.SelectText(time.Weekday(weekday%7).String(), frenchWeekdays[weekday-1])
}

// FormatMonth names month without its year: "August" or "août".
func (l Locale) FormatMonth(month calendar.Month) string {
	return l.SelectText(month.MonthOfYear().String(), frenchMonths[month.MonthOfYear()-1])
}

// FormatTime returns "06:30" or "6 h 30". French omits zero minutes.
func (l Locale) FormatTime(timeOfDay calendar.TimeOfDay) string {
	french := l.AppendUnit(strconv.Itoa(int(timeOfDay/60)), "h")
	if minute := int(timeOfDay % 60); minute != 0 {
		french += fmt.Sprintf("%s%02d", noBreakSpace, minute)
	}
	return l.SelectText(timeOfDay.String(), french)
}

// localizeDigits adds the locale's separators to a plain decimal such as "-1234.5".
func (l Locale) localizeDigits(plain string) string {
	integer, fraction, hasFraction := strings.Cut(plain, ".")
	signLength := strings.Count(integer, "-")
	for index := len(integer) - digitGroupSize; index > signLength; index -= digitGroupSize {
		integer = integer[:index] + l.SelectText(",", narrowNoBreakSpace) + integer[index:]
	}
	if !hasFraction {
		return integer
	}
	return integer + l.SelectText(".", ",") + fraction
}
