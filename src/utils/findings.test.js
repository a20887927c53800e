import { getBudgetFinding, getOccupantBucket, getPeerFinding } from './findings';

test.each([
  [{ remainingEur: 0, coverageRatio: 0.9, isCurrentMonth: false }, 'under'],
  [{ remainingEur: 10, coverageRatio: 0.89, isCurrentMonth: false }, 'partial'],
  [{ remainingEur: 10, coverageRatio: 1, isCurrentMonth: true }, 'remaining'],
  [{ remainingEur: -0.01, coverageRatio: 0.5, isCurrentMonth: false }, 'over'],
])('the budget finding of %j is %s', (input, expected) => {
  expect(getBudgetFinding(input)).toBe(expected);
});

test.each([
  [0, 'lowest'],
  [45, 'lower'],
  [50, 'median'],
  [55, 'higher'],
  [100, 'highest'],
])('the finding of percentile %d is %s', (percentile, expected) => {
  expect(getPeerFinding(percentile)).toBe(expected);
});

test.each([
  [1, 'one'],
  [2, 'two'],
  [3, 'threeOrFour'],
  [4, 'threeOrFour'],
  [5, 'fiveOrMore'],
])('%d occupants are in the bucket %s', (occupantCount, expected) => {
  expect(getOccupantBucket(occupantCount)).toBe(expected);
});
