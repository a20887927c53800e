package notification

import (
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/locale"
)

func newAlert(kind api.AlertKind, periodKey, kWh, euros, limit string) api.Alert {
	return api.Alert{
		Kind:      kind,
		PeriodKey: periodKey,
		ValueKWh:  decimal.RequireFromString(kWh),
		ValueEur:  decimal.RequireFromString(euros),
		Limit:     decimal.RequireFromString(limit),
	}
}

func TestFormatAlert(t *testing.T) {
	wednesday := calendar.MustParseDate("2026-04-15")
	for name, testCase := range map[string]struct {
		alert                           api.Alert
		expectedEnglish, expectedFrench string
	}{
		"threshold today": {
			newAlert(api.AlertKindThreshold, "2026-04-15", "10.5", "2.63", "10"),
			"Daily threshold passed: You used 10.5 kWh (€2.63) today, above your 10 kWh threshold.",
			"Seuil quotidien dépassé: Vous avez consommé 10,5 kWh (2,63 €) aujourd’hui, au-delà de votre seuil de 10 kWh.",
		},
		"threshold yesterday": {
			newAlert(api.AlertKindThreshold, "2026-04-14", "12", "3", "10"),
			"Daily threshold passed: You used 12 kWh (€3.00) yesterday, above your 10 kWh threshold.",
			"Seuil quotidien dépassé: Vous avez consommé 12 kWh (3,00 €) hier, au-delà de votre seuil de 10 kWh.",
		},
		"threshold on an earlier day": {
			newAlert(api.AlertKindThreshold, "2026-04-13", "12", "3", "10"),
			"Daily threshold passed: You used 12 kWh (€3.00) on Monday, above your 10 kWh threshold.",
			"Seuil quotidien dépassé: Vous avez consommé 12 kWh (3,00 €) lundi, au-delà de votre seuil de 10 kWh.",
		},
		"threshold passed by less than the first decimal": {
			newAlert(api.AlertKindThreshold, "2026-04-15", "10.021", "2.51", "10"),
			"Daily threshold passed: You used 10.02 kWh (€2.51) today, above your 10 kWh threshold.",
			"Seuil quotidien dépassé: Vous avez consommé 10,02 kWh (2,51 €) aujourd’hui, au-delà de votre seuil de 10 kWh.",
		},
		"80 percent of the budget": {
			newAlert(api.AlertKindBudget80, "2026-04", "324", "81", "100"),
			"80% of your budget used: You have spent €81.00 (324 kWh) of your €100.00 budget for April.",
			"80 % de votre budget utilisé: Vous avez dépensé 81,00 € (324 kWh) sur votre budget de 100,00 € pour avril.",
		},
		"whole budget": {
			newAlert(api.AlertKindBudget100, "2026-04", "410.04", "102.51", "100"),
			"Budget reached: You have spent €102.51 (410 kWh) of your €100.00 budget for April.",
			"Budget atteint: Vous avez dépensé 102,51 € (410 kWh) sur votre budget de 100,00 € pour avril.",
		},
	} {
		t.Run(name, func(t *testing.T) {
			formatText := func(language locale.Locale) string {
				title, body := formatAlert(testCase.alert, wednesday, language)
				return strings.ReplaceAll(title+": "+body, "\u00a0", " ")
			}
			assert.Equal(t, testCase.expectedEnglish, formatText(locale.English))
			assert.Equal(t, testCase.expectedFrench, formatText(locale.French))
		})
	}
}
