package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock runs at real speed from a time that tests can set.
type adjustableClock struct {
	clockwork.Clock
	offsetNanoseconds atomic.Int64
}

func newAdjustableClock() *adjustableClock { return &adjustableClock{Clock: clockwork.NewRealClock()} }

func (c *adjustableClock) setTime(now time.Time) { c.offsetNanoseconds.Store(int64(time.Until(now))) }

func (c *adjustableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offsetNanoseconds.Load()))
}

func (c *adjustableClock) Since(instant time.Time) time.Duration { return c.Now().Sub(instant) }

func (c *adjustableClock) Until(instant time.Time) time.Duration { return instant.Sub(c.Now()) }
