import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { createPersistOptions } from '@/api/queryPersistence';

import { useServices } from './ServicesContext';

function RestoredCacheGate({ children }) {
  return useIsRestoring() ? null : children;
}

/** Provides the query cache of `userId`, restored from disk before `children` render. Mount one per account. */
export function QueryProvider({ userId, children }) {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(() => createPersistOptions(userId));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}
