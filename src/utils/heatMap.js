/** Arithmetic on the heat map: 7 rows from Monday of 24 hourly means in kWh, where null is a gap. */

/** The number of shades in the heat map. */
export const LEVEL_COUNT = 6;

/** Returns the `{ hour, kWh }` of the highest value of a row, or null if it has only gaps. */
export function findHighestHour(hourlyKWh) {
  const measuredKWh = hourlyKWh.filter((kWh) => kWh !== null);
  if (measuredKWh.length === 0) return null;
  const kWh = Math.max(...measuredKWh);
  return { hour: hourlyKWh.indexOf(kWh), kWh };
}

/** Returns the row of each hour's mean over the weekdays that measured it. */
export function averageWeekdays(rows) {
  return rows[0].map((_, hour) => {
    const measuredKWh = rows.map((row) => row[hour]).filter((kWh) => kWh !== null);
    return measuredKWh.length === 0 ? null : measuredKWh.reduce((sum, kWh) => sum + kWh) / measuredKWh.length;
  });
}

/** Returns the shade of `kWh`, from 0 to LEVEL_COUNT − 1. The square root keeps small loads distinct beside a car's. */
export function getLevel(kWh, maxKWh) {
  if (maxKWh === 0) return 0;
  return Math.min(LEVEL_COUNT - 1, Math.floor(Math.sqrt(kWh / maxKWh) * LEVEL_COUNT));
}
