package enedissimulator

import (
	"net/http"
	"slices"

	"voltine/server/dev/loadcurve"
	"voltine/server/internal/calendar"
	"voltine/server/internal/reading"
)

const (
	// publicationTime is when a day's measurements appear, on the following day.
	publicationTime     = calendar.TimeOfDay(8 * 60)
	generatedMonthCount = 13
)

// Meter is what Enedis knows about one delivery point.
type Meter struct {
	// Imported and Exported are in ascending order. A day's total is the sum of its intervals.
	Imported []reading.Interval `json:"-"`
	Exported []reading.Interval `json:"-"`
	// Household, if not nil, generates the intervals in place of Imported and Exported.
	Household *loadcurve.Household `json:"-"`
	// OffpeakHours has the form "HC (22H00-6H00)".
	OffpeakHours string `json:"offpeakHours"`
	// ActivationDate is the earliest date that a request may include.
	ActivationDate calendar.Date `json:"activationDate"`
	// HasDailyTotalsOnly means that the holder has not enabled the collection of the load curve.
	HasDailyTotalsOnly bool `json:"hasDailyTotalsOnly"`
	// NullCurveDates have a daily total and a curve of null values.
	NullCurveDates []calendar.Date `json:"nullCurveDates"`
	// UnpublishedDates have neither a curve nor a total.
	UnpublishedDates []calendar.Date `json:"unpublishedDates"`
}

func (m Meter) hasExport() bool {
	return len(m.Exported) > 0 || (m.Household != nil && m.Household.SolarPeakWatts > 0)
}

func (s *Simulator) getMeter(meterRef string) Meter {
	if meter, isSet := s.meters[meterRef]; isSet {
		return meter
	}
	return Meter{
		OffpeakHours:   "HC (22H30-6H30)",
		ActivationDate: (s.getToday().Month() - generatedMonthCount).FirstDate(),
		Household:      new(loadcurve.NewHousehold(uint64(GetAuthorizationID(meterRef)))),
	}
}

// listPublishedIntervals returns the intervals of dates that Enedis has published by now.
func (s *Simulator) listPublishedIntervals(meter Meter, isExport bool, dates calendar.Range) []reading.Interval {
	now, publishedUntil := s.options.Clock.Now(), s.getToday()
	if calendar.TimeOfDayOf(now, calendar.Paris) < publicationTime {
		publishedUntil--
	}
	dates.To = min(dates.To, publishedUntil)

	direction, intervals := reading.DirectionImport, meter.Imported
	if isExport {
		direction, intervals = reading.DirectionExport, meter.Exported
	}
	if meter.Household != nil {
		intervals = meter.Household.GenerateCurve(direction, dates, now, calendar.Paris)
	}
	return slices.DeleteFunc(slices.Clone(intervals), func(interval reading.Interval) bool {
		date := calendar.DateOf(interval.Start, calendar.Paris)
		return !dates.Contains(date) || slices.Contains(meter.UnpublishedDates, date)
	})
}

func (s *Simulator) handleMetering(writer http.ResponseWriter, request *http.Request) {
	meterRef := request.PathValue("meterRef")
	s.processCall(request, Call{Resource: "comptage_auto", MeterRef: meterRef}, func() reply {
		if _, hasConsent := s.consentDates[meterRef]; !hasConsent {
			return newNoConsentReply()
		}
		return newReply(http.StatusOK, object{"relais": object{"plageHeuresCreuses": s.getMeter(meterRef).OffpeakHours}})
	}).write(writer, request)
}
