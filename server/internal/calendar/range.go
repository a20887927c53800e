package calendar

// Range is the half-open interval of dates [From, To).
type Range struct {
	From Date
	To   Date
}

// DayCount returns the number of dates in the range, or 0 if To is not after From.
func (r Range) DayCount() int { return max(r.To.DaysSince(r.From), 0) }

// Contains reports whether date is in the range.
func (r Range) Contains(date Date) bool { return r.From <= date && date < r.To }

// Intersect returns the dates that are in both ranges.
func (r Range) Intersect(other Range) Range {
	return Range{From: max(r.From, other.From), To: min(r.To, other.To)}
}
