package tariff

import (
	"voltine/server/internal/energy"
	"voltine/server/internal/money"
)

// Usage is imported energy by band.
type Usage struct {
	Total energy.MilliwattHours
	// Offpeak is the part of Total that falls in off-peak windows.
	Offpeak energy.MilliwattHours
}

// Add returns the sum of both usages.
func (u Usage) Add(other Usage) Usage {
	return Usage{Total: u.Total + other.Total, Offpeak: u.Offpeak + other.Offpeak}
}

// Peak returns the energy that is billed at the peak rate or the base rate.
func (u Usage) Peak() energy.MilliwattHours { return u.Total - u.Offpeak }

// Cost is the exact cost of energy by band, without the standing charge.
type Cost struct {
	// Peak is the cost at the peak rate or the base rate.
	Peak    money.Amount
	Offpeak money.Amount
}

// Add returns the sum of both costs.
func (c Cost) Add(other Cost) Cost {
	return Cost{Peak: c.Peak + other.Peak, Offpeak: c.Offpeak + other.Offpeak}
}

// Total returns the cost of all bands.
func (c Cost) Total() money.Amount { return c.Peak + c.Offpeak }

// PriceUsage returns the exact cost of usage. Every energy cost in the product comes from here.
func (t Tariff) PriceUsage(usage Usage) Cost {
	if t.Kind != KindPeakOffpeak {
		return Cost{Peak: t.BaseRate.Multiply(usage.Total)}
	}
	return Cost{Peak: t.PeakRate.Multiply(usage.Peak()), Offpeak: t.OffpeakRate.Multiply(usage.Offpeak)}
}

// PriceExport returns the exact income from exported energy.
func (t Tariff) PriceExport(exported energy.MilliwattHours) money.Amount {
	return t.ExportRate.Multiply(exported)
}

// Bill is the cost of a period as it is displayed: whole cents, with Energy + StandingCharge = Total.
type Bill struct {
	Energy         money.Amount
	StandingCharge money.Amount
	Total          money.Amount
}

// RoundBill rounds the exact energy cost and the standing charge once each.
func RoundBill(cost Cost, standingCharge money.Amount) Bill {
	bill := Bill{Energy: cost.Total().RoundToCent(), StandingCharge: standingCharge.RoundToCent()}
	bill.Total = bill.Energy + bill.StandingCharge
	return bill
}
