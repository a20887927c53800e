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
	for _, sample := range d.exported.samples {
		hour := &dayHours[sample.hourIndex()]
		hour.Exported = hour.Exported.add(Measurement{Energy: sample.energy, IsMeasured: true})
	}
	for _, sample := range d.produced.samples {
		hour := &dayHours[sample.hourIndex()]
		hour.Produced = hour.Produced.add(Measurement{Energy: sample.energy, IsMeasured: true})
	}

	for index := range dayHours {
		hour := &dayHours[index]
		hour.applyTariff(&version.Tariff, history.IsEstimatedOn(d.date))
		// A meter that reports imported energy and no export all day is taken to export nothing.
		isExportKnown := hour.Exported.IsMeasured || (hour.HasReadings() && d.exported.isEmpty())
		if hour.Produced.IsMeasured && isExportKnown {
			hour.SelfConsumed = Measurement{Energy: max(hour.Produced.Energy-hour.Exported.Energy, 0), IsMeasured: true}
		}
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
	hours := make([]Hour, 0, maxHoursPerDay)
	for index := range days {
		day := &days[index]
		imported := day.sumImported()
		totals := Totals{
			CoveredMinutes: imported.coveredMinutes,
			Exported:       day.exported.sumDay(day.minuteCount).toMeasurement(),
			Produced:       day.produced.sumDay(day.minuteCount).toMeasurement(),
		}
		hours = day.appendHours(hours[:0], history)
		for hourIndex := range hours {
			totals.Usage = totals.Usage.Add(hours[hourIndex].Usage)
			totals.SelfConsumed = totals.SelfConsumed.add(hours[hourIndex].SelfConsumed)
		}

		version := history.VersionOn(day.date)
		if imported.remainder > 0 {
			totals.Usage = totals.Usage.Add(estimator.splitRemainder(day, version.BandsOn(day.date), imported.remainder))
			totals.IsSplitEstimated = version.Kind == tariff.KindPeakOffpeak
		}
		totals.applyTariff(&version.Tariff, history.IsEstimatedOn(day.date))
		link := day.linkImported.sumDay(day.minuteCount)
		pricedDays[index] = Day{Date: day.date, Totals: totals, link: linkTotals{link.total, link.coveredMinutes}}
	}
	return pricedDays
}
