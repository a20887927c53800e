/** @typedef {import('@/api/schema').components['schemas']['DaySpan']} DaySpan */

/**
 * Returns the minute ranges that both lists cover.
 * @param {DaySpan[]} spans
 * @param {DaySpan[]} otherSpans
 */
export function intersectSpans(spans, otherSpans) {
  return spans
    .flatMap((span) =>
      otherSpans.map((other) => ({
        startMinute: Math.max(span.startMinute, other.startMinute),
        endMinute: Math.min(span.endMinute, other.endMinute),
      })),
    )
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}
