/** The value axis of a bar chart. */

const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns the height of a bar in axis units, which is 0 for a gap. */
export const sumValues = (values) => (values ?? []).reduce((sum, value) => sum + value, 0);

/** Returns evenly spaced round values from 0 to the first one that is at least `maxValue`. */
export function buildTicks(maxValue, maxStepCount) {
  if (maxValue <= 0) return [0, 1];
  const minStep = maxValue / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);
  // `toPrecision` removes binary rounding errors, such as that of 3 * 0.1.
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => Number((index * step).toPrecision(6)));
}
