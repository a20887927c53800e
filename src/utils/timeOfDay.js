/** Arithmetic on wall-clock times written as "HH:mm". */

export const MINUTES_PER_DAY = 24 * 60;

/** The ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the minutes from midnight to `time`. */
function parseTimeOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the time that is `minuteCount` minutes after midnight. */
export function formatTimeOfDay(minuteCount) {
  return [Math.floor(minuteCount / 60), minuteCount % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Returns the half-open minute ranges that a span covers on a 24-hour clock: two if it crosses midnight.
 * @param {{ start: string, end: string }} span
 */
export function splitAtMidnight({ start, end }) {
  const startMinute = parseTimeOfDay(start);
  const endMinute = parseTimeOfDay(end);
  if (startMinute <= endMinute) return [{ startMinute, endMinute }];
  return [
    { startMinute, endMinute: MINUTES_PER_DAY },
    { startMinute: 0, endMinute },
  ];
}
