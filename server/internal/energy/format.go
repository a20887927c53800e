package energy

import (
	"encoding/json"

	"voltine/server/internal/fixedpoint"
)

// FormatKWh returns the exact amount in kilowatt-hours as a JSON number.
func (m MilliwattHours) FormatKWh() json.Number {
	return fixedpoint.FormatNumber(int64(m), kilowattHourExponent)
}
