// Package tariff holds electricity tariffs, their dated versions and all pricing arithmetic.
package tariff

import (
	"voltine/server/internal/money"
)

// Kind is the pricing structure of a tariff.
type Kind string

// The kinds of tariff.
const (
	KindBase        Kind = "base"
	KindPeakOffpeak Kind = "peak_offpeak"
)

// Band names the rate that applies to a minute.
type Band string

// The bands. A base tariff has BandBase only.
const (
	BandBase    Band = "base"
	BandPeak    Band = "peak"
	BandOffpeak Band = "offpeak"
)

// Tariff is a set of prices, tax included. The zero value prices everything at 0.
// Its JSON encoding is the form in which the database stores it.
type Tariff struct {
	Kind Kind `json:"kind"`
	// BaseRate applies to KindBase only.
	BaseRate money.Rate `json:"baseRate,omitempty"`
	// PeakRate, OffpeakRate and OffpeakWindows apply to KindPeakOffpeak only.
	PeakRate       money.Rate `json:"peakRate,omitempty"`
	OffpeakRate    money.Rate `json:"offpeakRate,omitempty"`
	OffpeakWindows []Window   `json:"offpeakWindows,omitempty"`

	StandingChargeMonthly money.Amount `json:"standingChargeMonthly"`
	// ExportRate is the price paid for exported energy, 0 without an export contract.
	ExportRate money.Rate `json:"exportRate,omitempty"`
}
