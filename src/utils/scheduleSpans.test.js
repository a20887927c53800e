import { findSharedWeekday, intersectSpans, isFinished, listWeekdaySpans } from './scheduleSpans';

const SUNDAY_NIGHT = { days: [7], start: '22:00', end: '02:00' };

test('continues a Sunday night schedule on Monday', () => {
  expect(listWeekdaySpans(SUNDAY_NIGHT, 1)).toEqual([{ start: '00:00', end: '02:00' }]);
});

test('gives a schedule that ends at midnight no span on the next day', () => {
  expect(listWeekdaySpans({ ...SUNDAY_NIGHT, end: '00:00' }, 1)).toEqual([]);
});

test('intersects the part of a schedule that is after midnight', () => {
  expect(intersectSpans(SUNDAY_NIGHT, { start: '01:00', end: '03:00' })).toEqual([{ start: '01:00', end: '02:00' }]);
});

test('finds the previous weekday for a schedule that runs into the draft', () => {
  expect(findSharedWeekday({ days: [1], start: '01:00', end: '03:00' }, { ...SUNDAY_NIGHT, days: [3, 7] })).toBe(7);
});

test.each([
  ['01:59', false],
  ['02:00', true],
])('at %s on the next day, an overnight dated schedule is finished: %s', (time, expected) => {
  expect(isFinished({ ...SUNDAY_NIGHT, date: '2027-01-17' }, '2027-01-18', time)).toBe(expected);
});
