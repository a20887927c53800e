package advice

import (
	"os"
	"strconv"

	"github.com/shopspring/decimal"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
)

// Parameters is the evidence of an item. Each rule sets the fields that its message names.
type Parameters struct {
	// Energy is the measured amount, ReferenceEnergy what it is compared with, and TargetEnergy
	// the amount to move or to avoid.
	Energy          energy.MilliwattHours `json:"energyMilliwattHours,omitzero"`
	ReferenceEnergy energy.MilliwattHours `json:"referenceMilliwattHours,omitzero"`
	TargetEnergy    energy.MilliwattHours `json:"targetMilliwattHours,omitzero"`
	Watts           int                   `json:"watts,omitzero"`
	TargetWatts     int                   `json:"targetWatts,omitzero"`
	Amount          money.Amount          `json:"amountPicoeuros,omitzero"`
	Percent         int                   `json:"percent,omitzero"`
	DayCount        int                   `json:"dayCount,omitzero"`
	Date            calendar.Date         `json:"date,omitzero"`
}

// translation is a title and a text in one language. ${Name} in the text is a field of Parameters.
type translation struct{ title, text string }

type message struct{ english, french translation }

// Localize words the item in language.
func (i Item) Localize(language locale.Locale) (title, text string) {
	message := findMessage(i.Code)
	template := language.SelectText(message.english.text, message.french.text)
	return language.SelectText(message.english.title, message.french.title),
		os.Expand(template, func(name string) string { return i.Parameters.formatField(name, language) })
}

func findMessage(code string) message {
	for _, rule := range rules {
		if rule.code == code {
			return rule.message
		}
	}
	for _, rule := range generalRules {
		if rule.code == code {
			return rule.message
		}
	}
	return message{}
}

func (p Parameters) formatField(name string, language locale.Locale) string {
	switch name {
	case "Energy":
		return formatEnergy(p.Energy, language)
	case "ReferenceEnergy":
		return formatEnergy(p.ReferenceEnergy, language)
	case "TargetEnergy":
		return formatEnergy(p.TargetEnergy, language)
	case "Watts":
		return formatWatts(p.Watts, language)
	case "TargetWatts":
		return formatWatts(p.TargetWatts, language)
	case "Amount":
		return language.FormatEuros(p.Amount)
	case "Percent":
		return language.FormatPercent(p.Percent)
	case "DayCount":
		return strconv.Itoa(p.DayCount)
	case "Date":
		return formatDate(p.Date, language)
	default:
		return "${" + name + "}"
	}
}

// formatEnergy keeps a decimal only below 10 kWh.
func formatEnergy(quantity energy.MilliwattHours, language locale.Locale) string {
	if quantity >= 10*energy.KilowattHour {
		quantity = energy.FromKWh(quantity.KWh().Round(0))
	}
	return language.FormatKWh(quantity)
}

func formatWatts(watts int, language locale.Locale) string {
	return language.AppendUnit(language.FormatNumber(decimal.NewFromInt(int64(watts)), 0), "W")
}

func formatDate(date calendar.Date, language locale.Locale) string {
	day := strconv.Itoa(date.Day())
	if date.Day() == 1 {
		day = language.SelectText("1", "1er")
	}
	return day + " " + language.FormatMonth(date.Month())
}
