package suggestion

import (
	"fmt"
	"strconv"

	"voltine/server/internal/device"
	"voltine/server/internal/gateway"
	"voltine/server/internal/locale"
	"voltine/server/internal/suggestion/planner"
)

func formatReason(reason planner.Reason, deviceType device.Type, language locale.Locale) string {
	peakShare, timeOfDay := language.FormatPercent(reason.PeakPercent), language.FormatTime(reason.Time)
	switch reason.Code {
	case planner.ReasonSolar:
		return fmt.Sprintf(selectSolarTemplate(deviceType, language), timeOfDay)
	case planner.ReasonScheduleInPeak:
		return fmt.Sprintf(language.SelectText(
			"With today’s off-peak hours, %s of this schedule’s energy is billed at the peak rate.",
			"Avec vos heures creuses actuelles, %s de l’énergie de ce programme est facturée en heures pleines.",
		), peakShare)
	case planner.ReasonWarmUp:
		return fmt.Sprintf(language.SelectText(
			"Warming up takes about %s. Starting earlier moves it into off-peak hours, at the same temperature.",
			"La montée en température dure environ %s. En démarrant plus tôt, elle passe en heures creuses, à confort égal.",
		), language.AppendUnit(strconv.Itoa(reason.DurationMinutes), "minutes"))
	case planner.ReasonBattery:
		return fmt.Sprintf(language.SelectText(
			"Charged off-peak, it can supply your home at peak times. Its %s losses are already counted.",
			"Chargée en heures creuses, elle alimente votre logement en heures pleines. Ses %s de pertes sont déjà déduits.",
		), language.FormatPercent(reason.LossPercent))
	default:
		return fmt.Sprintf(selectOffpeakTemplate(deviceType, language), timeOfDay, peakShare)
	}
}

func selectOffpeakTemplate(deviceType device.Type, language locale.Locale) string {
	switch deviceType {
	case gateway.TypeWaterHeater:
		return language.SelectText(
			"It mostly reheats around %s, and %s of its energy is billed at the peak rate.",
			"Il chauffe surtout vers %s, et %s de son énergie est facturée en heures pleines.",
		)
	case gateway.TypeEVCharger:
		return language.SelectText(
			"The car mostly charges around %s, %s of it at the peak rate, yet it is plugged in during off-peak hours.",
			"La voiture se recharge surtout vers %s, à %s en heures pleines, alors qu’elle est branchée en heures creuses.",
		)
	default:
		return language.SelectText(
			"It mostly runs around %s, and %s of its energy is billed at the peak rate.",
			"Cet appareil fonctionne surtout vers %s, et %s de son énergie est facturée en heures pleines.",
		)
	}
}

func selectSolarTemplate(deviceType device.Type, language locale.Locale) string {
	if deviceType == gateway.TypeEVCharger {
		return language.SelectText(
			"Your panels export the most around %s, while the car is plugged in.",
			"Vos panneaux injectent le plus vers %s, quand la voiture est branchée.",
		)
	}
	return language.SelectText(
		"Your panels export the most around %s. Using that surplus is worth more than selling it.",
		"Vos panneaux injectent le plus vers %s. Consommer ce surplus rapporte plus que le vendre.",
	)
}
