package calendar

// MustParseRange returns [from, to) for literals and validated input. It panics on an invalid date.
func MustParseRange(from, to string) Range {
	return Range{From: MustParseDate(from), To: MustParseDate(to)}
}
