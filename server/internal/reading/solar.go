package reading

// computeSelfConsumedHours returns the production that was not exported, in each hour in which both are known.
func (d *meterDay) computeSelfConsumedHours() (hours hourlyEnergy) {
	if d.produced.isEmpty() {
		return hours
	}
	imported, exported := d.imported.sumHours(), d.exported.sumHours()
	for index, produced := range d.produced.sumHours() {
		// A meter that reports imported energy and no export all day is taken to export nothing.
		isExportKnown := exported[index].IsMeasured || (imported[index].IsMeasured && d.exported.isEmpty())
		if produced.IsMeasured && isExportKnown {
			hours[index] = Measurement{Energy: max(produced.Energy-exported[index].Energy, 0), IsMeasured: true}
		}
	}
	return hours
}

func (d *meterDay) sumSelfConsumed() (total Measurement) {
	for _, hour := range d.computeSelfConsumedHours() {
		total = total.add(hour)
	}
	return total
}
