import { countCoveredMinutes, groupDaysBySpans } from './offpeakWindows';

const NIGHT = { start: '22:30', end: '06:30' };
const NOON = { start: '12:00', end: '14:00' };

test('counts a span that crosses midnight', () => {
  expect(countCoveredMinutes([NIGHT])).toBe(8 * 60);
});

test('counts overlapping minutes once', () => {
  expect(countCoveredMinutes([NOON, { start: '13:00', end: '15:00' }])).toBe(3 * 60);
});

test('separates the weekend of an all-day window from the other days', () => {
  const groups = groupDaysBySpans([NIGHT, { ...NOON, allDay: true, days: [6, 7] }]);

  expect(groups.map(({ days, spans }) => [days, countCoveredMinutes(spans) / 60])).toEqual([
    [[1, 2, 3, 4, 5], 8],
    [[6, 7], 24],
  ]);
});

test('leaves a summer window out of winter', () => {
  expect(groupDaysBySpans([NIGHT, { ...NOON, season: 'summer' }])).toMatchObject([
    { season: 'winter', spans: [NIGHT] },
    { season: 'summer', spans: [NIGHT, NOON] },
  ]);
});
