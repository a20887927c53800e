/** Describes a tariff's off-peak windows for display. The server does the pricing. */
import { MINUTES_PER_DAY, splitAtMidnight, WEEKDAYS } from './timeOfDay';

const WHOLE_DAY = { start: '00:00', end: '24:00' };

function listSpans(windows, season, weekday) {
  return windows
    .filter((window) => !window.season || window.season === season)
    .filter((window) => !window.days?.length || window.days.includes(weekday))
    .map(({ allDay, start, end }) => (allDay ? WHOLE_DAY : { start, end }));
}

/**
 * Groups the days of the year by their off-peak spans.
 * @param {import('@/api/schema').components['schemas']['OffpeakWindow'][]} windows
 * @returns {{ season: 'winter' | 'summer' | null, days: number[], spans: { start: string, end: string }[] }[]}
 */
export function groupDaysBySpans(windows) {
  const seasons = windows.some((window) => window.season) ? ['winter', 'summer'] : [null];
  const groups = new Map();

  for (const season of seasons) {
    for (const weekday of WEEKDAYS) {
      const spans = listSpans(windows, season, weekday);
      const key = JSON.stringify([season, spans]);
      if (!groups.has(key)) groups.set(key, { season, days: [], spans });
      groups.get(key).days.push(weekday);
    }
  }
  return [...groups.values()];
}

/** Returns how many minutes of a day `spans` cover. Overlapping minutes count once. */
export function countCoveredMinutes(spans) {
  const isMinuteCovered = new Array(MINUTES_PER_DAY).fill(false);
  spans
    .flatMap(splitAtMidnight)
    .forEach(({ startMinute, endMinute }) => isMinuteCovered.fill(true, startMinute, endMinute));
  return isMinuteCovered.filter(Boolean).length;
}
