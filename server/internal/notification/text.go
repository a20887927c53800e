package notification

import (
	"fmt"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
)

// formatAlert words the push for alert. today is the home's date at delivery.
func formatAlert(alert api.Alert, today calendar.Date, language locale.Locale) (title, body string) {
	switch alert.Kind {
	case api.AlertKindThreshold:
		return language.SelectText("Daily threshold passed", "Seuil quotidien dépassé"), formatThresholdBody(alert, today, language)
	case api.AlertKindBudget80:
		return language.FormatPercent(80) + language.SelectText(" of your budget used", " de votre budget utilisé"),
			formatBudgetBody(alert, language)
	default:
		return language.SelectText("Budget reached", "Budget atteint"), formatBudgetBody(alert, language)
	}
}

func formatThresholdBody(alert api.Alert, today calendar.Date, language locale.Locale) string {
	// Extra decimals keep a small excess from reading "10 kWh, above your 10 kWh threshold".
	const maxDecimalCount = 3
	decimalCount := int32(1)
	for decimalCount < maxDecimalCount && !alert.ValueKWh.Round(decimalCount).GreaterThan(alert.Limit) {
		decimalCount++
	}
	return fmt.Sprintf(
		language.SelectText(
			"You used %s (%s) %s, above your %s threshold.",
			"Vous avez consommé %s (%s) %s, au-delà de votre seuil de %s.",
		),
		language.AppendUnit(language.FormatNumber(alert.ValueKWh, decimalCount), "kWh"),
		language.FormatEuros(money.FromEuros(alert.ValueEur)),
		formatRelativeDay(calendar.MustParseDate(alert.PeriodKey), today, language),
		language.AppendUnit(language.FormatNumber(alert.Limit, maxDecimalCount), "kWh"),
	)
}

func formatBudgetBody(alert api.Alert, language locale.Locale) string {
	return fmt.Sprintf(
		language.SelectText(
			"You have spent %s (%s) of your %s budget for %s.",
			"Vous avez dépensé %s (%s) sur votre budget de %s pour %s.",
		),
		language.FormatEuros(money.FromEuros(alert.ValueEur)),
		language.FormatKWh(energy.FromKWh(alert.ValueKWh)),
		language.FormatEuros(money.FromEuros(alert.Limit)),
		language.FormatMonth(calendar.MustParseMonth(alert.PeriodKey)),
	)
}

func formatRelativeDay(date, today calendar.Date, language locale.Locale) string {
	switch today.DaysSince(date) {
	case 0:
		return language.SelectText("today", "aujourd’hui")
	case 1:
		return language.SelectText("yesterday", "hier")
	default:
		return language.SelectText("on ", "") + language.FormatWeekday(date.Weekday())
	}
}
