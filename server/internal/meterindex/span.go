package meterindex

import (
	"time"

	"voltine/server/internal/energy"
)

// Span is energy used at constant power from Start to End, which may be equal.
type Span struct {
	Start  time.Time
	End    time.Time
	Energy energy.MilliwattHours
}

// Split cuts the span at every multiple of step. The parts' energies add up exactly.
func (s Span) Split(step time.Duration) []Span {
	var parts []Span
	for {
		boundary := s.Start.Truncate(step).Add(step)
		if !boundary.Before(s.End) {
			return append(parts, s)
		}
		share := s.Energy.Prorate(int64(boundary.Sub(s.Start)), int64(s.End.Sub(s.Start)))
		parts = append(parts, Span{Start: s.Start, End: boundary, Energy: share})
		s.Start, s.Energy = boundary, s.Energy-share
	}
}
