package reading

import (
	"time"

	"voltine/server/internal/tariff"
)

// appendHours appends every hour of the day, gaps included, priced without the standing charge.
func (d *meterDay) appendHours(hours []Hour, history tariff.History) []Hour {
	version := history.VersionOn(d.date)
	bands := version.BandsOn(d.date)

	firstIndex := len(hours)
	for minute := 0; minute < d.minuteCount; minute += minutesPerHour {
		start := d.start.Add(time.Duration(minute) * time.Minute)
		hours = append(hours, Hour{Start: start, Band: bands.BandAt(d.getTimeOfDay(minute))})
	}
	dayHours := hours[firstIndex:]

	for _, sample := range d.imported.samples {
		hour := &dayHours[sample.hourIndex()]
		hour.Usage = hour.Usage.Add(d.splitSample(sample, bands))
		hour.CoveredMinutes += int(sample.durationMinutes)
	}
	exported, produced, selfConsumed := d.exported.sumHours(), d.produced.sumHours(), d.computeSelfConsumedHours()
	for index := range dayHours {
		hour := &dayHours[index]
		hour.Exported, hour.Produced, hour.SelfConsumed = exported[index], produced[index], selfConsumed[index]
		hour.applyTariff(&version.Tariff, history.IsEstimatedOn(d.date))
	}
	return hours
}

// applyTariff sets the cost fields from Usage.
func (t *Totals) applyTariff(prices *tariff.Tariff, isPriceEstimated bool) {
	t.Cost = prices.PriceUsage(t.Usage)
	t.IsPriceEstimated = isPriceEstimated && t.HasReadings()
	if prices.Kind != tariff.KindPeakOffpeak {
		t.BaseEnergy, t.BaseCost = t.Usage.Total, t.Cost.Peak
	}
}

// priceDays returns the totals of each of days, without the standing charge. A day is the sum of its
// hours plus the remainder of its daily total. If hasRemainder(days), days must be the home's whole history.
func priceDays(days []meterDay, history tariff.History) []Day {
	estimator := newSplitEstimator(days)
	pricedDays := make([]Day, len(days))
	for index := range days {
		day := &days[index]
		version := history.VersionOn(day.date)
		bands, imported := version.BandsOn(day.date), day.sumImported()
		totals := Totals{
			Usage:          day.splitImported(bands),
			CoveredMinutes: imported.coveredMinutes,
			Exported:       day.exported.sumDay(day.minuteCount).toMeasurement(),
			Produced:       day.produced.sumDay(day.minuteCount).toMeasurement(),
			SelfConsumed:   day.sumSelfConsumed(),
		}
		if imported.remainder > 0 {
			totals.Usage = totals.Usage.Add(estimator.splitRemainder(day, bands, imported.remainder))
			totals.IsSplitEstimated = version.Kind == tariff.KindPeakOffpeak
		}
		totals.applyTariff(&version.Tariff, history.IsEstimatedOn(day.date))
		link := day.linkImported.sumDay(day.minuteCount)
		pricedDays[index] = Day{Date: day.date, Totals: totals, link: linkTotals{link.total, link.coveredMinutes}}
	}
	return pricedDays
}
