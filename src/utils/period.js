/** The date ranges that Consumption shows. Dates are "yyyy-MM-dd" in the home's calendar, and `to` is exclusive. */
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

/**
 * @typedef {keyof typeof PERIOD_KINDS} PeriodKind
 * @typedef {{ kind: PeriodKind, from: string, to: string,
 *   granularity: import('@/api/schema').components['schemas']['Granularity'] }} Period
 */

const PERIOD_KINDS = {
  day: { granularity: 'hour', unit: 'days', unitCount: 1, getStart: (date) => date },
  week: { granularity: 'day', unit: 'weeks', unitCount: 1, getStart: startOfISOWeek },
  month: { granularity: 'day', unit: 'months', unitCount: 1, getStart: startOfMonth },
  twelveWeeks: {
    granularity: 'week',
    unit: 'weeks',
    unitCount: 12,
    getStart: (date) => add(startOfISOWeek(date), { weeks: -11 }),
  },
  year: { granularity: 'month', unit: 'years', unitCount: 1, getStart: startOfYear },
};

/** Writes the calendar date that `date` has in the phone's zone as "yyyy-MM-dd". */
export const formatLocalDate = (date) => formatISO(date, { representation: 'date' });

/** Returns whether `value` names a kind of period. */
export const isPeriodKind = (value) => Object.keys(PERIOD_KINDS).includes(value);

/** Returns whether `value` is an existing date written as "yyyy-MM-dd". */
export const isLocalDate = (value) => /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));

/** Adds a date-fns `duration`, which may be negative, to `date`. */
export const addDuration = (date, duration) => formatLocalDate(add(parseISO(date), duration));

/** Returns the date of the inclusive range that is nearest to `date`. */
export function clampDate(date, { firstDate, lastDate }) {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/** Moves `date` by `periodCount` periods of `kind`. */
export function shiftDate(kind, date, periodCount) {
  const { unit, unitCount } = PERIOD_KINDS[kind];
  return addDuration(date, { [unit]: unitCount * periodCount });
}

/**
 * Returns the period of `kind` that contains `date`. Twelve weeks end with the week of `date`.
 * @returns {Period}
 */
export function getPeriod(kind, date) {
  const { granularity, getStart } = PERIOD_KINDS[kind];
  const from = formatLocalDate(getStart(parseISO(date)));
  return { kind, from, to: shiftDate(kind, from, 1), granularity };
}

/** Returns the last date that belongs to `period`. */
export const getLastDate = (period) => addDuration(period.to, { days: -1 });

/** Returns whether `date` belongs to `period`. */
export const containsDate = (period, date) => period.from <= date && date < period.to;

/** Returns the number of days of an inclusive range. */
export const countDays = ({ firstDate, lastDate }) =>
  differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
