/** Queries for the consumption of a period. */
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addDuration, getPeriod } from '@/utils/period';

import { buildQueryOptions, useApiQuery } from './useApiQuery';
import { useFormat } from './useFormat';

/** The Dashboard's reply holds the latest day, so that day shows at once, and offline. It lacks only `changePct`. */
function getInitialDataOptions(queryClient, period) {
  const dashboardState = queryClient.getQueryState(['dashboard']);
  const { date, items, totals } = dashboardState?.data?.latestDay ?? {};
  if (period.kind !== 'day' || period.from !== date) return {};
  return {
    initialData: { items, totals, changePct: null, period },
    initialDataUpdatedAt: dashboardState.dataUpdatedAt,
    staleTime: 0,
  };
}

/** The data carries its `period`, because the previous chart stays on the screen while the next one loads. */
function buildConsumptionOptions(period) {
  const { from, to, granularity } = period;
  const { queryKey, queryFn } = buildQueryOptions('/consumption', { params: { from, to, granularity } });
  return { queryKey, queryFn: async () => ({ ...(await queryFn()), period }) };
}

/**
 * Reads the items and totals of `period`.
 * @param {import('@/utils/period').Period} period
 */
export function useConsumption(period) {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildConsumptionOptions(period),
    ...getInitialDataOptions(queryClient, period),
    placeholderData: keepPreviousData,
  });
}

/** Loads the period of `kind` that contains `date` into the cache. Does nothing while `date` is null. */
export function useConsumptionPrefetch(kind, date) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (date) queryClient.prefetchQuery(buildConsumptionOptions(getPeriod(kind, date)));
  }, [queryClient, kind, date]);
}

/** Reads the `dayCount` days before today, by day. */
export function useRecentDays(dayCount) {
  const today = useFormat().getToday();
  const params = { from: addDuration(today, { days: -dayCount }), to: today, granularity: 'day' };
  // The key differs from a chart's, whose data also carries its period, even when the dates are a whole month.
  return useApiQuery('/consumption', { params, queryKey: ['consumption', 'recent', params] });
}
