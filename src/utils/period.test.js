import { clampDate, countDays, getPeriod, isLocalDate, shiftDate } from './period';

test.each([
  ['day', '2026-10-25', { from: '2026-10-25', to: '2026-10-26', granularity: 'hour' }],
  ['week', '2027-01-17', { from: '2027-01-11', to: '2027-01-18', granularity: 'day' }],
  ['month', '2024-02-29', { from: '2024-02-01', to: '2024-03-01', granularity: 'day' }],
  ['twelveWeeks', '2027-01-18', { from: '2026-11-02', to: '2027-01-25', granularity: 'week' }],
  ['year', '2024-06-15', { from: '2024-01-01', to: '2025-01-01', granularity: 'month' }],
])('finds the %s that contains %s', (kind, date, expected) => {
  expect(getPeriod(kind, date)).toEqual({ kind, ...expected });
});

test("shifts by calendar days across the phone's clock change", () => {
  expect(shiftDate('day', '2026-11-01', 1)).toBe('2026-11-02');
});

test('shifts the last day of a month into a shorter month', () => {
  expect(shiftDate('month', '2024-03-31', -1)).toBe('2024-02-29');
});

test.each([
  ['2023-12-31', '2024-01-01'],
  ['2024-01-10', '2024-01-10'],
  ['2024-02-01', '2024-01-31'],
])('clamps %s to %s within January 2024', (date, expected) => {
  expect(clampDate(date, { firstDate: '2024-01-01', lastDate: '2024-01-31' })).toBe(expected);
});

test.each(['2027-02-30', '2027-01', 'today', undefined])('rejects %s as a date', (value) => {
  expect(isLocalDate(value)).toBe(false);
});

test('counts both ends of a date range', () => {
  expect(countDays({ firstDate: '2024-02-01', lastDate: '2024-02-29' })).toBe(29);
});
