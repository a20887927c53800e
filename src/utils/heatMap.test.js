import { averageWeekdays, findHighestHour, getLevel } from './heatMap';

test('a row of gaps has no highest hour', () => {
  expect(findHighestHour([null, null])).toBeNull();
});

test('a measured zero is higher than a gap', () => {
  expect(findHighestHour([null, 0])).toEqual({ hour: 1, kWh: 0 });
});

test('the mean of an hour excludes its gaps', () => {
  const rows = [
    [1, 4, null],
    [3, null, null],
  ];

  expect(averageWeekdays(rows)).toEqual([2, 4, null]);
});

test.each([
  [0, 4, 0],
  [1, 4, 3],
  [4, 4, 5],
  [0, 0, 0],
])('%d kWh of at most %d kWh has level %d', (kWh, maxKWh, expected) => {
  expect(getLevel(kWh, maxKWh)).toBe(expected);
});
