package enedissimulator

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

const (
	maxCurveDayCount     = 7
	extraHistoryDayCount = 15
)

type resource struct {
	isCurve, isExport bool
	historyMonthCount int
}

var resources = map[string]resource{
	"courbe_de_charge_consommation": {isCurve: true, historyMonthCount: 24},
	"courbe_de_charge_production":   {isCurve: true, isExport: true, historyMonthCount: 24},
	"consommation_quotidienne":      {historyMonthCount: 36},
	"production_quotidienne":        {isExport: true, historyMonthCount: 36},
}

func (s *Simulator) handleMeasurement(writer http.ResponseWriter, request *http.Request) {
	from, fromErr := calendar.ParseDate(request.FormValue("dateDebut"))
	to, toErr := calendar.ParseDate(request.FormValue("dateFin"))
	dates := calendar.Range{From: from, To: to}
	call := Call{Resource: request.PathValue("resource"), MeterRef: request.FormValue("pointId"), Dates: dates}
	s.processCall(request, call, func() reply {
		resource, isKnown := resources[call.Resource]
		if !isKnown || fromErr != nil || toErr != nil {
			return newTechnicalErrorReply()
		}
		return s.buildMeasurementReply(resource, call)
	}).write(writer, request)
}

func (s *Simulator) buildMeasurementReply(resource resource, call Call) reply {
	meter := s.getMeter(call.MeterRef)
	historyStart := s.getToday().UTC().AddDate(0, -resource.historyMonthCount, -extraHistoryDayCount)
	switch _, hasConsent := s.consentDates[call.MeterRef]; {
	case !hasConsent:
		return newNoConsentReply()
	case call.Dates.DayCount() == 0:
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0002", "dateFin must be after dateDebut.")
	case resource.isCurve && call.Dates.DayCount() > maxCurveDayCount:
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0126", "The period exceeds 7 days.")
	case call.Dates.From.UTC().Before(historyStart):
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0125", "The period precedes the history limit.")
	case call.Dates.From < meter.ActivationDate:
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0123", "The period precedes the meter's last activation.")
	case resource.isExport && !meter.hasExport():
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0069", "The meter does not measure production.")
	case resource.isCurve && meter.HasDailyTotalsOnly:
		return newErrorReply(http.StatusBadRequest, "ADAM-ERR0191", "No access service for this data and period.")
	}
	intervals := s.listPublishedIntervals(meter, resource.isExport, call.Dates)
	if len(intervals) == 0 {
		return newErrorReply(http.StatusNotFound, "no_data_found", "No measurement for this period.")
	}

	series := object{"grandeurMetier": "CONS", "grandeurPhysique": "EA", "unite": "Wh", "calendrier": []object{}}
	if resource.isExport {
		series["grandeurMetier"] = "PROD"
	}
	if resource.isCurve {
		maps.Copy(series, object{"grandeurPhysique": "PA", "unite": "W", "points": buildCurvePoints(intervals, meter.NullCurveDates)})
	} else {
		series["points"] = buildDailyPoints(intervals)
	}
	return newReply(http.StatusOK, object{
		"idPrm": call.MeterRef, "etapeMetier": "BRUT", "grandeur": []object{series}, "contexte": []object{},
		"periode": object{"dateDebut": call.Dates.From, "dateFin": call.Dates.To},
	})
}

func buildCurvePoints(intervals []reading.Interval, nullDates []calendar.Date) []object {
	var points []object
	for _, interval := range intervals {
		point := object{
			"v": fmt.Sprintf("%.0f", float64(interval.Energy)/float64(energy.WattHour)/interval.Duration.Hours()),
			"d": interval.Start.Add(interval.Duration).In(calendar.Paris).Format(time.DateTime),
			"p": fmt.Sprintf("PT%.0fM", interval.Duration.Minutes()),
			"n": "B", "iv": "0", "ec": "0",
		}
		if slices.Contains(nullDates, calendar.DateOf(interval.Start, calendar.Paris)) {
			point["v"] = nil
		}
		points = append(points, point)
	}
	return points
}

func buildDailyPoints(intervals []reading.Interval) []object {
	totals := map[calendar.Date]energy.MilliwattHours{}
	for _, interval := range intervals {
		totals[calendar.DateOf(interval.Start, calendar.Paris)] += interval.Energy
	}
	var points []object
	for _, date := range slices.Sorted(maps.Keys(totals)) {
		points = append(points, object{"v": fmt.Sprint(int64(totals[date] / energy.WattHour)), "d": date})
	}
	return points
}
