import { intersectSpans } from './daySpans';

const buildSpan = (startMinute, endMinute) => ({ startMinute, endMinute });

test('keeps the part of a span inside each of the other spans', () => {
  const actual = intersectSpans([buildSpan(300, 1380)], [buildSpan(0, 360), buildSpan(1320, 1440)]);

  expect(actual).toEqual([buildSpan(300, 360), buildSpan(1320, 1380)]);
});

test('adjacent spans do not intersect', () => {
  expect(intersectSpans([buildSpan(360, 420)], [buildSpan(0, 360)])).toEqual([]);
});
