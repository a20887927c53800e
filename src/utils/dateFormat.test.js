import { i18n } from '@/locales/i18n';

import { createDateFormatters } from './dateFormat';

// 00:30 on 19 January in Paris, and still 18 January in UTC and in the test process's zone.
const clock = { now: () => new Date('2027-01-18T23:30:00Z') };
const createFormatters = (overrides) =>
  createDateFormatters({ language: 'en', timeZone: 'Europe/Paris', clock, t: i18n.t, ...overrides });

test.each([
  ['Europe/Paris', '18:05'],
  ['Indian/Reunion', '21:05'],
])('formats a time for a home in %s', (timeZone, expected) => {
  expect(createFormatters({ timeZone }).formatTime('2027-01-18T17:05:00Z')).toBe(expected);
});

test("formats a time that the phone's zone skips at its own clock change", () => {
  expect(createFormatters().formatTime('2027-03-14T02:30:00+01:00')).toBe('02:30');
});

test("takes today from the home's zone", () => {
  expect(createFormatters().getToday()).toBe('2027-01-19');
});

test('does not shift a local date for a home west of Greenwich', () => {
  expect(createFormatters({ timeZone: 'America/Martinique' }).formatDate('2026-08-01')).toBe('1 Aug 2026');
});

test('names a month in French', () => {
  expect(createFormatters({ language: 'fr' }).formatDate('2026-12', 'MMMM yyyy')).toBe('décembre 2026');
});

test.each([
  ['2026-08-01', '1er août 2026'],
  ['2026-08-21', '21 août 2026'],
])('writes %s in French', (date, expected) => {
  expect(createFormatters({ language: 'fr' }).formatDate(date)).toBe(expected);
});

test('adds the date to a timestamp of an earlier day', () => {
  expect(createFormatters().formatTimestamp('2027-01-18T17:05:00Z')).toBe('18 Jan, 18:05');
});

test("formats a timestamp that the phone's zone skips at its own clock change", () => {
  expect(createFormatters().formatTimestamp('2026-03-08T02:30:00+01:00')).toBe('8 Mar, 02:30');
});

test.each([
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[7, 6], 'Weekends'],
  [[1, 3], 'Mon, Wed'],
])('describes the weekdays %j', (weekdays, expected) => {
  expect(createFormatters().formatWeekdays(weekdays)).toBe(expected);
});
