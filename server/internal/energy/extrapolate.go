package energy

// Extrapolate scales energy measured during coveredMinutes, which must be positive, to totalMinutes.
func (m MilliwattHours) Extrapolate(coveredMinutes, totalMinutes int) MilliwattHours {
	return m * MilliwattHours(totalMinutes) / MilliwattHours(coveredMinutes)
}
