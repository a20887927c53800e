package meterindex

import "time"

const curveStep = 5 * time.Minute

// Curve builds a load curve of five-minute intervals from a meter's index.
type Curve struct {
	Counter Counter `json:"counter"`
	// Open is the latest interval, which can still grow.
	Open Span `json:"open,omitzero"`
}

// AddIndex returns the intervals that index creates or extends. Their bounds are whole minutes.
func (c *Curve) AddIndex(index Index, now time.Time) []Span {
	if index.Total == 0 {
		return nil // A reader that cannot read the meter must leave a gap, not record zero consumption.
	}
	increase, isAccepted := c.Counter.AddIndex(index, now)
	if !isAccepted {
		return nil
	}
	var changed []Span
	for _, part := range increase.Split(curveStep) {
		previous := c.Open
		if !c.Open.Start.Truncate(curveStep).Equal(part.Start.Truncate(curveStep)) {
			c.Open = Span{Start: part.Start.Truncate(time.Minute)}
		}
		duration := (part.End.Sub(c.Open.Start) + time.Minute - 1).Truncate(time.Minute)
		c.Open.End = c.Open.Start.Add(max(duration, time.Minute))
		c.Open.Energy += part.Energy
		if part.Energy > 0 || !c.Open.End.Equal(previous.End) {
			changed = append(changed, c.Open)
		}
	}
	return changed
}
