package meterfile

import (
	"strings"
	"time"

	"voltine/server/internal/calendar"
)

var (
	earliestDate = calendar.NewDate(2005, time.January, 1)

	// Spreadsheets count days from one of these dates.
	serialEpoch1900 = calendar.NewDate(1899, time.December, 30)
	serialEpoch1904 = calendar.NewDate(1904, time.January, 1)

	timeLayouts       = []string{"15:04:05", "15:04", "3:04:05 PM", "3:04 PM"}
	offsetTimeLayouts = []string{"15:04:05Z07:00", "15:04:05Z0700", "15:04:05Z07", "15:04Z07:00"}
)

const maxSerialDayCount = 100_000

// timestamp is a cell that holds a date, a time of day, or both.
type timestamp struct {
	date      calendar.Date
	hasDate   bool
	hasOffset bool
	// timeOfDay is the wall-clock time since midnight.
	timeOfDay time.Duration
	utcOffset time.Duration
}

// getWallClock returns the timestamp as if it were in UTC.
func (s timestamp) getWallClock() time.Time { return s.date.UTC().Add(s.timeOfDay) }

// resolve returns the instant of the timestamp. sequence supplies the offset if the cell has none.
func (s timestamp) resolve(sequence *calendar.WallClockSequence) time.Time {
	if s.hasOffset {
		return s.getWallClock().Add(-s.utcOffset)
	}
	return sequence.Resolve(s.date, calendar.TimeOfDay(s.timeOfDay/time.Minute)).Add(s.timeOfDay % time.Minute)
}

// readTimestamp parses a cell of the current row that must hold a date.
func (t *table) readTimestamp(column int) (timestamp, error) {
	parsed, err := t.readDateOrTime(column)
	if err == nil && !parsed.hasDate {
		return timestamp{}, newRowError(ErrInvalidDate, t.line, t.getCell(column))
	}
	return parsed, err
}

// readDateOrTime parses a cell of the current row.
func (t *table) readDateOrTime(column int) (timestamp, error) {
	text := t.getCell(column)
	parsed, isValid := t.timestamps.parse(text, t.line)
	if !isValid {
		return timestamp{}, newRowError(ErrInvalidDate, t.line, text)
	}
	// Today's last interval ends tomorrow at 00:00. buildBatch refuses the rest of tomorrow.
	if parsed.hasDate && (parsed.date < earliestDate || parsed.date > t.parser.today.AddDays(1)) {
		return timestamp{}, newRowError(ErrDateOutOfRange, t.line, text)
	}
	return parsed, nil
}

func (p *timestampParser) parse(text string, line int) (timestamp, bool) {
	var parsed timestamp
	dateText := text
	if untilHour, _, hasTime := strings.Cut(text, ":"); hasTime {
		timeIndex := strings.LastIndexAny(untilHour, " Tt") + 1
		var isValid bool
		if parsed, isValid = p.parseTime(text[timeIndex:]); !isValid || timeIndex == 0 {
			return parsed, isValid
		}
		dateText = strings.TrimSpace(text[:timeIndex-1])
	} else if serial, err := parseNumber(text); err == nil {
		return p.convertSerial(serial)
	}
	parsed.date, parsed.hasDate = p.parseDate(dateText, line)
	return parsed, parsed.hasDate
}

func (p *timestampParser) parseTime(text string) (timestamp, bool) {
	if cached, isCached := p.timesByText[text]; isCached {
		return cached, true
	}
	clock, hasOffset := parseWithLayouts(offsetTimeLayouts, strings.ToUpper(text))
	if !hasOffset {
		var isValid bool
		if clock, isValid = parseWithLayouts(timeLayouts, strings.ToUpper(text)); !isValid {
			return timestamp{}, false
		}
	}
	hour, minute, second := clock.Clock()
	_, offsetSeconds := clock.Zone()
	parsed := timestamp{
		timeOfDay: time.Duration(hour*3600+minute*60+second) * time.Second,
		utcOffset: time.Duration(offsetSeconds) * time.Second,
		hasOffset: hasOffset,
	}
	p.timesByText[strings.Clone(text)] = parsed
	return parsed, true
}

// convertSerial converts a typed spreadsheet cell: days since the epoch, or a fraction of a day.
func (p *timestampParser) convertSerial(serial float64) (timestamp, bool) {
	if isInRange := serial >= 0 && serial < maxSerialDayCount; !isInRange {
		return timestamp{}, false
	}
	epoch := serialEpoch1900
	if p.uses1904Epoch {
		epoch = serialEpoch1904
	}
	const day = 24 * time.Hour
	elapsed := time.Duration(serial * float64(day)).Round(time.Second)
	return timestamp{date: epoch.AddDays(int(elapsed / day)), hasDate: elapsed >= day, timeOfDay: elapsed % day}, true
}

func parseWithLayouts(layouts []string, text string) (time.Time, bool) {
	for _, layout := range layouts {
		if parsed, err := time.ParseInLocation(layout, text, time.UTC); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}
