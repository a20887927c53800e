package suggestion

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/locale"
	"voltine/server/internal/suggestion/planner"
)

func TestEveryReasonStatesItsParameterInBothLanguages(t *testing.T) {
	expectedByCode := map[planner.ReasonCode]string{
		planner.ReasonOffpeak: "83", planner.ReasonScheduleInPeak: "83", planner.ReasonSolar: "13",
		planner.ReasonWarmUp: "90", planner.ReasonBattery: "12",
	}
	for code, expected := range expectedByCode {
		reason := planner.Reason{Code: code, PeakPercent: 83, Time: 13 * 60, DurationMinutes: 90, LossPercent: 12}
		for _, deviceType := range []device.Type{gateway.TypeWaterHeater, gateway.TypeEVCharger, gateway.TypeOther} {
			for _, language := range []locale.Locale{locale.English, locale.French} {
				actual := formatReason(reason, deviceType, language)
				assert.Contains(t, actual, expected)
				assert.NotContains(t, actual, "%!")
			}
		}
	}
}
