package calendar

import (
	"fmt"
	"strings"
	"time"
)

// ParseISODuration parses a positive ISO 8601 duration without a date part, such as PT30M or PT1H.
func ParseISODuration(text string) (time.Duration, error) {
	amount, hasPrefix := strings.CutPrefix(strings.ToLower(text), "pt")
	duration, err := time.ParseDuration(amount)
	if !hasPrefix || err != nil || duration <= 0 {
		return 0, fmt.Errorf("parse duration %q: expected a form such as PT30M", text)
	}
	return duration, nil
}
