package suggestion

import (
	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/device"
	"voltine/server/internal/locale"
	"voltine/server/internal/money"
	"voltine/server/internal/suggestion/planner"
)

const kWhDecimalCount = 1

func convertSuggestion(stored suggestion, target device.Device, language locale.Locale) api.Suggestion {
	proposal := stored.proposal
	converted := api.Suggestion{
		ID:         stored.ID,
		DeviceID:   target.ID,
		DeviceName: target.Name,
		DeviceType: api.DeviceType(target.Type),
		Days:       proposal.Schedule.Days,
		Start:      proposal.Schedule.Start.String(),
		End:        proposal.Schedule.End.String(),
		Action:     api.ScheduleAction(proposal.Schedule.Action),
		SetpointC:  proposal.Schedule.SetpointC,
		Reason:     formatReason(proposal.Reason, target.Type, language),
		SavingEur:  proposal.Saving.Euros(),
		SavingKWh:  proposal.SavedEnergy.KWh().Round(kWhDecimalCount),
		MovedKWh:   proposal.MovedEnergy.KWh().Round(kWhDecimalCount),
		Timeline: api.SuggestionTimeline{
			Current:  convertSpans(proposal.Timeline.Current),
			Proposed: convertSpans(proposal.Timeline.Proposed),
			Offpeak:  convertSpans(proposal.Timeline.Offpeak),
		},
		Status:     api.SuggestionStatus(stored.Status),
		ScheduleID: stored.ScheduleID,
		CreatedAt:  stored.CreatedAt,
	}
	if proposal.Schedule.ID != uuid.Nil {
		converted.ReplacesScheduleID = &proposal.Schedule.ID
	}
	if stored.Status == statusAccepted {
		converted.AcceptedAt = &stored.StatusChangedAt
	}
	if stored.MeasuredTotalPicoeuros != nil {
		converted.MeasuredTotalEur = new(money.Amount(*stored.MeasuredTotalPicoeuros).Euros())
		converted.MeasuredSavingEur = new(money.Amount(*stored.MeasuredMonthlyPicoeuros).Euros())
	}
	return converted
}

func convertSpans(spans []planner.Span) []api.DaySpan {
	converted := make([]api.DaySpan, len(spans))
	for index, span := range spans {
		converted[index] = api.DaySpan{StartMinute: span.StartMinute, EndMinute: span.EndMinute}
	}
	return converted
}
