// Package meterindex turns the values of a cumulative energy index into energy per interval.
// Readers send zeros, corrupted digits and jumps, none of which may become energy.
package meterindex

import (
	"cmp"
	"time"

	"voltine/server/internal/energy"
)

const (
	// MaxGap is the longest time between two values over which their difference is spread.
	MaxGap = time.Hour
	// maxPowerW is the largest household subscription.
	maxPowerW = 36_000
	// maxCacheAge is how long a reader can repeat an old value before it reads the meter again.
	maxCacheAge = 15 * time.Minute
	// deliveryTolerance covers rounded indexes and messages that arrive together after a delay.
	deliveryTolerance = time.Minute
	// newBaselineValueCount is the number of consistent values that establish a new level.
	newBaselineValueCount = 3
)

// Index is one value of a cumulative index.
type Index struct {
	Total energy.MilliwattHours
	// SerialNumber identifies the meter, or is empty.
	SerialNumber string
}

// Level is a series of consistent values.
type Level struct {
	Total      energy.MilliwattHours `json:"total"`
	ReadAt     time.Time             `json:"readAt"`
	ChangedAt  time.Time             `json:"changedAt"`
	ValueCount int                   `json:"valueCount"`
}

// Counter is the state of the filter between two values. The zero value has no baseline.
type Counter struct {
	SerialNumber string `json:"serialNumber,omitempty"`
	Accepted     Level  `json:"accepted,omitzero"`
	// Candidate holds the latest values that contradict Accepted.
	Candidate Level `json:"candidate,omitzero"`
}

// HasBaseline reports whether the counter has accepted a value.
func (c *Counter) HasBaseline() bool { return c.Accepted.ValueCount > 0 }

// AddIndex returns the energy since the last accepted value. It returns false if index is rejected
// or becomes a new baseline.
func (c *Counter) AddIndex(index Index, now time.Time) (Span, bool) {
	previous := c.Accepted
	if index.Total == 0 && previous.Total > 0 {
		return Span{}, false
	}
	isNewMeter := index.SerialNumber != "" && c.SerialNumber != "" && index.SerialNumber != c.SerialNumber
	c.SerialNumber = cmp.Or(index.SerialNumber, c.SerialNumber)
	elapsed := now.Sub(previous.ReadAt)

	switch {
	case isNewMeter || elapsed < 0 || elapsed > MaxGap:
		c.setBaseline(index.Total, now)
	case previous.canReach(index.Total, now):
		c.Accepted, c.Candidate = previous.addValue(index.Total, now), Level{}
		return Span{Start: previous.ReadAt, End: now, Energy: index.Total - previous.Total}, true
	case previous.Total == 0:
		c.setBaseline(index.Total, now)
	case !previous.isSlightlyAbove(index.Total):
		c.addCandidate(index.Total, now)
	}
	return Span{}, false
}

func (c *Counter) setBaseline(total energy.MilliwattHours, now time.Time) {
	c.Accepted, c.Candidate = Level{}.addValue(total, now), Level{}
}

func (c *Counter) addCandidate(total energy.MilliwattHours, now time.Time) {
	if !c.Candidate.canReach(total, now) {
		c.Candidate = Level{}
	}
	c.Candidate = c.Candidate.addValue(total, now)
	if c.Candidate.ValueCount == newBaselineValueCount {
		c.setBaseline(total, now)
	}
}

func (l Level) addValue(total energy.MilliwattHours, now time.Time) Level {
	// The age of a level's first value is unknown, so ChangedAt stays zero.
	if l.ValueCount > 0 && total != l.Total {
		l.ChangedAt = now
	}
	l.Total, l.ReadAt = total, now
	l.ValueCount++
	return l
}

func (l Level) canReach(total energy.MilliwattHours, now time.Time) bool {
	age := now.Sub(l.ReadAt) + min(l.ReadAt.Sub(l.ChangedAt), maxCacheAge)
	return l.ValueCount > 0 && total >= l.Total && total-l.Total <= getMaxEnergy(age)
}

// isSlightlyAbove reports whether a return from total to the level could pass as consumption.
// Such a decrease never becomes a baseline: the counter waits for the index to catch up.
func (l Level) isSlightlyAbove(total energy.MilliwattHours) bool {
	return total < l.Total && total > l.Total/2 && l.Total-total <= getMaxEnergy(MaxGap+maxCacheAge)
}

func getMaxEnergy(duration time.Duration) energy.MilliwattHours {
	return energy.FromAveragePower(maxPowerW, duration+deliveryTolerance)
}
