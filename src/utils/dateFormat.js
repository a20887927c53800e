/** Formats dates and times in the home's time zone, whatever the phone's. */
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

const LOCALES = { en: enGB, fr };
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;
const DAY_TOKEN_PATTERN = /\bd\b/;
const WEEKDAY_SET_KEYS = { 1234567: 'weekdays.everyDay', 12345: 'weekdays.weekdays', 67: 'weekdays.weekends' };

/** @param {{ language: 'en' | 'fr', timeZone: string, clock: { now: () => Date }, t: Function }} context */
export function createDateFormatters({ language, timeZone, clock, t }) {
  const locale = LOCALES[language];

  function applyPattern(value, pattern) {
    if (LOCAL_DATE_PATTERN.test(value)) return format(parseISO(value), pattern, { locale });
    return formatInTimeZone(new Date(value), timeZone, pattern, { locale });
  }

  /** Formats a local date ("2027-01-18"), a month ("2027-01") or an instant with a date-fns `pattern`. */
  function formatDate(value, pattern = 'd MMM yyyy') {
    // French writes the first day of a month, and no other, as an ordinal: "1er".
    const needsOrdinal = language === 'fr' && DAY_TOKEN_PATTERN.test(pattern) && applyPattern(value, 'd') === '1';
    return applyPattern(value, needsOrdinal ? pattern.replace(DAY_TOKEN_PATTERN, 'do') : pattern);
  }

  // Applies the offset in UTC: `formatInTimeZone` is an hour off for a time that the phone's own zone skips.
  function formatTime(instant) {
    const offsetMs = getTimezoneOffset(formatDate(instant, 'xxx'));
    return new Date(new Date(instant).getTime() + offsetMs).toISOString().slice(11, 16);
  }

  /** Returns the home's current date as "yyyy-MM-dd". */
  const getToday = () => formatDate(clock.now(), 'yyyy-MM-dd');

  /** Returns the time of an instant of today, and the date and time of any other. */
  const formatTimestamp = (instant) =>
    formatDate(instant, 'yyyy-MM-dd') === getToday()
      ? formatTime(instant)
      : `${formatDate(instant, 'd MMM')}, ${formatTime(instant)}`;

  // 1 January 2001 was a Monday, so that month's first days are the ISO weekdays.
  const formatWeekday = (weekday, pattern = 'EEE') => formatDate(`2001-01-0${weekday}`, pattern);

  function formatWeekdays(weekdays) {
    const sortedWeekdays = [...weekdays].sort();
    const key = WEEKDAY_SET_KEYS[sortedWeekdays.join('')];
    return key ? t(key) : sortedWeekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  }

  return { formatDate, formatTime, formatTimestamp, formatWeekday, formatWeekdays, getToday };
}
