import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches the queries whose key starts with one of `firstSegments`. */
export function useRefreshQueries(firstSegments) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ predicate: ({ queryKey }) => firstSegments.includes(queryKey[0]) });
}
