import { QueryView, Screen, SkeletonCard } from '@/components/ui';

/** Stands in for a screen while one of its `queries` has no data: a skeleton, or the error with a retry. */
export function PendingScreen({ header, queries }) {
  const error = queries.find((query) => query.data === undefined && query.isError)?.error;
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const skeleton = (
    <>
      <SkeletonCard height={180} />
      <SkeletonCard height={240} />
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={{ isError: Boolean(error), error, refetch }} skeleton={skeleton} />
    </Screen>
  );
}
