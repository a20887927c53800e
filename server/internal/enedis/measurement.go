package enedis

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// MaxCurveDayCount is the longest period of one FetchLoadCurve call.
const MaxCurveDayCount = 7

var (
	curveResources = map[reading.Direction]string{
		reading.DirectionImport: "courbe_de_charge_consommation",
		reading.DirectionExport: "courbe_de_charge_production",
	}
	dailyResources = map[reading.Direction]string{
		reading.DirectionImport: "consommation_quotidienne",
		reading.DirectionExport: "production_quotidienne",
	}
	directionCodes = map[reading.Direction]string{reading.DirectionImport: "CONS", reading.DirectionExport: "PROD"}
)

// Query selects the imported or exported energy of a meter. Dates are days in Paris.
type Query struct {
	MeterRef  string
	Direction reading.Direction
	Dates     calendar.Range
}

type point struct {
	Value json.RawMessage `json:"v"`
	// Timestamp is a date, or the end of an interval in Paris wall-clock time.
	Timestamp string `json:"d"`
	Step      string `json:"p"`
}

// parseValue returns false for null or any other non-number, which is a gap and not a zero.
func (p point) parseValue() (float64, bool) {
	value, err := strconv.ParseFloat(strings.Trim(string(p.Value), `"`), 64)
	return value, err == nil && value >= 0
}

// FetchLoadCurve returns the measured intervals in ascending order. It omits null and implausible values.
func (c *Client) FetchLoadCurve(ctx context.Context, query Query) ([]reading.Interval, error) {
	points, err := c.fetchPoints(ctx, curveResources[query.Direction], "W", query)
	if err != nil {
		return nil, err
	}
	sequence := calendar.WallClockSequence{Location: calendar.Paris}
	intervals := make([]reading.Interval, 0, len(points))
	for _, point := range points {
		wallClock, timestampErr := time.Parse(time.DateTime, point.Timestamp)
		step, stepErr := calendar.ParseISODuration(cmp.Or(point.Step, "PT30M"))
		if err := cmp.Or(timestampErr, stepErr); err != nil {
			return nil, fmt.Errorf("%w: %w", ErrMalformedResponse, err)
		}
		end := sequence.Resolve(calendar.DateOf(wallClock, time.UTC), calendar.TimeOfDayOf(wallClock, time.UTC))
		watts, isMeasured := point.parseValue()
		interval := reading.Interval{Start: end.Add(-step).UTC(), Duration: step, Energy: energy.FromAveragePower(watts, step)}
		if isMeasured && interval.IsValid() && query.Dates.Contains(calendar.DateOf(interval.Start, calendar.Paris)) {
			intervals = append(intervals, interval)
		}
	}
	return intervals, nil
}

// FetchDailyTotals returns the total of each measured day. It omits null and implausible values.
func (c *Client) FetchDailyTotals(ctx context.Context, query Query) ([]reading.DailyTotal, error) {
	points, err := c.fetchPoints(ctx, dailyResources[query.Direction], "Wh", query)
	if err != nil {
		return nil, err
	}
	totals := make([]reading.DailyTotal, 0, len(points))
	for _, point := range points {
		date, err := calendar.ParseDate(point.Timestamp)
		if err != nil {
			return nil, fmt.Errorf("%w: %w", ErrMalformedResponse, err)
		}
		wattHours, isMeasured := point.parseValue()
		total := reading.DailyTotal{Date: date, Energy: energy.FromWattHours(wattHours)}
		if isMeasured && total.IsValid() && query.Dates.Contains(date) {
			totals = append(totals, total)
		}
	}
	return totals, nil
}

// fetchPoints returns the series of the requested meter and direction, whose values must be in unit.
func (c *Client) fetchPoints(ctx context.Context, resource, unit string, query Query) ([]point, error) {
	var response struct {
		MeterRef string `json:"idPrm"`
		Series   []struct {
			Direction string  `json:"grandeurMetier"`
			Unit      string  `json:"unite"`
			Points    []point `json:"points"`
		} `json:"grandeur"`
	}
	parameters := url.Values{
		"pointId": {query.MeterRef}, "dateDebut": {query.Dates.From.String()}, "dateFin": {query.Dates.To.String()},
	}
	path := "/mesure_synchrone_auto/v2/" + resource + "?" + parameters.Encode()
	if err := c.callAPI(ctx, http.MethodGet, path, nil, &response); err != nil {
		return nil, fmt.Errorf("fetch %s from %s to %s: %w", resource, query.Dates.From, query.Dates.To, err)
	}
	if response.MeterRef != query.MeterRef {
		return nil, fmt.Errorf("%w: idPrm of %s is not the requested pointId", ErrMalformedResponse, resource)
	}
	if len(response.Series) == 0 {
		return nil, ErrNoData
	}
	for _, series := range response.Series {
		if series.Direction == directionCodes[query.Direction] && series.Unit == unit {
			return series.Points, nil
		}
	}
	return nil, fmt.Errorf("%w: %s has no %s series in %s", ErrMalformedResponse, resource, directionCodes[query.Direction], unit)
}
