package energy

import "math/bits"

// Prorate returns m × part / whole, to the nearest milliwatt-hour. It requires m ≥ 0 and
// 0 ≤ part ≤ whole. The product has 128 bits, so part and whole can themselves be amounts of energy.
func (m MilliwattHours) Prorate(part, whole int64) MilliwattHours {
	high, low := bits.Mul64(uint64(m), uint64(part))
	quotient, remainder := bits.Div64(high, low, uint64(whole))
	if 2*remainder >= uint64(whole) {
		quotient++
	}
	return MilliwattHours(quotient)
}

// Extrapolate scales energy measured during coveredMinutes, which must be positive, to totalMinutes.
func (m MilliwattHours) Extrapolate(coveredMinutes, totalMinutes int) MilliwattHours {
	return m * MilliwattHours(totalMinutes) / MilliwattHours(coveredMinutes)
}
