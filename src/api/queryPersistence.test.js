import { serializeCache } from './queryPersistence';

// 300,000 bytes in UTF-8, so three fit in the cache and four do not.
const LARGE_DATA = '€'.repeat(100_000);

const buildQuery = (queryKey, dataUpdatedAt) => ({ queryKey, state: { data: LARGE_DATA, dataUpdatedAt } });
const buildWeekQueries = (weeks) => weeks.map((week) => buildQuery(['consumption', week], week));
const listStoredQueries = (queries) => JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

test('drops the least recently fetched queries beyond 1 MB', () => {
  const actual = listStoredQueries(buildWeekQueries([1, 2, 3, 4, 5]));

  expect(actual.map(({ queryKey }) => queryKey[1])).toEqual([5, 4, 3]);
});

test('keeps an old query without parameters before recent ones', () => {
  const actual = listStoredQueries([...buildWeekQueries([1, 2, 3]), buildQuery(['dashboard'], 0)]);

  expect(actual.map(({ queryKey }) => queryKey[0])).toContain('dashboard');
});

test('stores the data of a query whose refetch failed, without the error', () => {
  const [actual] = listStoredQueries([{ queryKey: ['me'], state: { data: 'user', status: 'error', error: {} } }]);

  expect(actual.state).toMatchObject({ data: 'user', status: 'success', error: null });
});
