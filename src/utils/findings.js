/** Selects the finding that a heading states. Each result is the last segment of a translation key. */

const MIN_COVERAGE_RATIO = 0.9;
const MEDIAN_PERCENTILE = 50;

/** Returns a month's budget state. A finished month with too few readings is never reported as under budget. */
export function getBudgetFinding({ remainingEur, coverageRatio, isCurrentMonth }) {
  if (remainingEur < 0) return 'over';
  if (isCurrentMonth) return 'remaining';
  return coverageRatio < MIN_COVERAGE_RATIO ? 'partial' : 'under';
}

/** Returns which tariff is cheaper. `differenceEur` is positive when it is the home's own. */
export function getTariffFinding(differenceEur) {
  if (differenceEur === 0) return 'equal';
  return differenceEur > 0 ? 'currentCheaper' : 'comparisonCheaper';
}

/** Returns the home's rank among its peers. `percentile` is rounded to 5, so 0 and 100 do not mean every peer. */
export function getPeerFinding(percentile) {
  if (percentile === null) return 'unranked';
  if (percentile === 0) return 'lowest';
  if (percentile === 100) return 'highest';
  if (percentile === MEDIAN_PERCENTILE) return 'median';
  return percentile < MEDIAN_PERCENTILE ? 'lower' : 'higher';
}

/** Returns the occupant bucket of a peer group. */
export function getOccupantBucket(occupantCount) {
  if (occupantCount >= 5) return 'fiveOrMore';
  if (occupantCount >= 3) return 'threeOrFour';
  return occupantCount === 2 ? 'two' : 'one';
}
