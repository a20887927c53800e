package meterfile

import "voltine/server/internal/calendar"

// portalDateLayout is how Enedis and EDF write dates.
const portalDateLayout = "02/01/2006"

var (
	unambiguousLayouts = []string{"2006-01-02", "2006/1/2", "2 Jan 2006", "2 January 2006", "2-Jan-2006", "2-Jan-06"}
	dayFirstLayouts    = []string{"2/1/2006", "2/1/06", "2.1.2006", "2.1.06", "2-1-2006"}
	monthFirstLayouts  = []string{"1/2/2006", "1/2/06"}
)

// timestampParser parses the dates and times of one table and tracks the evidence for their order of day and month.
type timestampParser struct {
	numericLayouts []string
	uses1904Epoch  bool

	// Consecutive rows share a date, and days share their times.
	previousDateText string
	previousDate     calendar.Date
	timesByText      map[string]timestamp

	isOrderConfirmed bool
	ambiguityErr     error
}

func newTimestampParser(numericLayouts []string) timestampParser {
	return timestampParser{numericLayouts: numericLayouts, timesByText: map[string]timestamp{}}
}

func (p *timestampParser) parseDate(text string, line int) (calendar.Date, bool) {
	if text != "" && text == p.previousDateText {
		return p.previousDate, true
	}
	parsed, isNumeric := parseWithLayouts(p.numericLayouts, text)
	if !isNumeric {
		var isValid bool
		if parsed, isValid = parseWithLayouts(unambiguousLayouts, text); !isValid {
			return 0, false
		}
	}
	date := calendar.NewDate(parsed.Date())
	if isNumeric {
		p.recordOrderEvidence(date, text, line)
	}
	p.previousDateText, p.previousDate = text, date
	return date, true
}

// recordOrderEvidence confirms the order on a day above 12, or on two days of one month.
// It doubts the order on a date that a spreadsheet rewrote, or when only the month changes between rows.
func (p *timestampParser) recordOrderEvidence(date calendar.Date, text string, line int) {
	hasChanged := p.previousDateText != "" && date != p.previousDate
	if date.Day() > 12 || (hasChanged && date.Month() == p.previousDate.Month()) {
		p.isOrderConfirmed = true
	}
	isRewritten := text != date.UTC().Format(portalDateLayout) && date.Day() != int(date.Month().MonthOfYear())
	if p.ambiguityErr == nil && (isRewritten || (hasChanged && date.Day() == p.previousDate.Day())) {
		p.ambiguityErr = newRowError(ErrAmbiguousDate, line, text)
	}
}

// checkDateOrder returns ErrAmbiguousDate if the table's days and months could be swapped.
func (p *timestampParser) checkDateOrder() error {
	if p.isOrderConfirmed {
		return nil
	}
	return p.ambiguityErr
}
