/** Lays schedules out on 24-hour timelines. Whether two schedules overlap is the server's decision. */
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { intersectSpans as intersectDaySpans } from './daySpans';
import { addDuration } from './period';
import { formatTimeOfDay, splitAtMidnight } from './timeOfDay';

const listStartWeekdays = ({ days, date }) => (date ? [getISODay(parseISO(date))] : days);
const getNextWeekday = (weekday) => (weekday % 7) + 1;

/** Returns whether a schedule ends on the day after it starts. */
export const isOvernight = ({ start, end }) => end < start;

/** Returns whether a dated schedule has ended by the wall-clock `time` of `today`. */
export function isFinished(schedule, today, time) {
  if (!schedule.date) return false;
  const endDate = addDuration(schedule.date, { days: isOvernight(schedule) ? 1 : 0 });
  return `${endDate} ${schedule.end}` <= `${today} ${time}`;
}

/** Returns whether a schedule is weekly, or starts less than 7 days after `today`. */
export const startsWithinWeek = ({ date }, today) => !date || date < addDuration(today, { days: 7 });

/** Returns the spans of `weekday` in which `schedule` runs. The part after midnight belongs to the next day. */
export function listWeekdaySpans(schedule, weekday) {
  const { start, end } = schedule;
  const startWeekdays = listStartWeekdays(schedule);
  const spans = [];
  if (isOvernight(schedule) && end !== '00:00' && startWeekdays.map(getNextWeekday).includes(weekday))
    spans.push({ start: '00:00', end });
  if (startWeekdays.includes(weekday)) spans.push({ start, end: isOvernight(schedule) ? '24:00' : end });
  return spans;
}

/** Returns the spans of a 24-hour clock that both schedules cover. */
export function intersectSpans(first, second) {
  const sharedSpans = intersectDaySpans(splitAtMidnight(first), splitAtMidnight(second));
  return sharedSpans.map((span) => ({
    start: formatTimeOfDay(span.startMinute),
    end: formatTimeOfDay(span.endMinute),
  }));
}

/** Returns a weekday on which `other` starts a run that shares a day with `draft`, or undefined. */
export function findSharedWeekday(draft, other) {
  const draftWeekdays = listStartWeekdays(draft);
  const otherWeekdays = listStartWeekdays(other);
  const meetsAfterMidnight = (weekday) =>
    (isOvernight(other) && draftWeekdays.includes(getNextWeekday(weekday))) ||
    (isOvernight(draft) && draftWeekdays.map(getNextWeekday).includes(weekday));
  return otherWeekdays.find((weekday) => draftWeekdays.includes(weekday)) ?? otherWeekdays.find(meetsAfterMidnight);
}
