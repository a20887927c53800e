package enedis

import (
	"context"
	"fmt"
	"net/http"
	"regexp"

	"voltine/server/internal/calendar"
	"voltine/server/internal/tariff"
)

var windowPattern = regexp.MustCompile(`(?i)(\d{1,2})H(\d{2})\s*-\s*(\d{1,2})H(\d{2})`)

// FetchOffpeakWindows returns the off-peak hours programmed in the meter. A meter without any gives none.
func (c *Client) FetchOffpeakWindows(ctx context.Context, meterRef string) ([]tariff.Window, error) {
	var response struct {
		Relay struct {
			OffpeakHours string `json:"plageHeuresCreuses"`
		} `json:"relais"`
	}
	if err := c.callAPI(ctx, http.MethodGet, "/comptage_auto/v1/"+meterRef, nil, &response); err != nil {
		return nil, fmt.Errorf("fetch off-peak hours: %w", err)
	}
	return parseOffpeakWindows(response.Relay.OffpeakHours)
}

// parseOffpeakWindows parses text such as "HC (2H30-6H30;13H00-15H00)". 0H00-0H00 is the whole day.
func parseOffpeakWindows(text string) ([]tariff.Window, error) {
	windows := []tariff.Window{}
	for _, match := range windowPattern.FindAllStringSubmatch(text, -1) {
		start, startErr := calendar.ParseTimeOfDay(match[1] + ":" + match[2])
		end, endErr := calendar.ParseTimeOfDay(match[3] + ":" + match[4])
		if startErr != nil || endErr != nil {
			return nil, fmt.Errorf("%w: off-peak window %q", ErrMalformedResponse, match[0])
		}
		windows = append(windows, tariff.Window{Start: start, End: end, AllDay: start == end})
	}
	return windows, nil
}
