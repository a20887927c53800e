import { hashKey, useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { translateError } from '@/locales/translateError';
import { showToast } from '@/stores/toastStore';

import { useRefreshQueries } from './useRefreshQueries';

/** Wraps `mutate` to ignore a repeat of the pending call. `isPending` changes too late to stop a double tap. */
function useDeduplicatedMutate(mutate) {
  const pendingKeyRef = useRef(null);
  return useCallback(
    (variables, callbacks) => {
      const key = hashKey([variables]);
      if (key === pendingKeyRef.current) return;
      pendingKeyRef.current = key;
      mutate(variables, {
        ...callbacks,
        onSettled(...callbackArguments) {
          pendingKeyRef.current = null;
          callbacks?.onSettled?.(...callbackArguments);
        },
      });
    },
    [mutate],
  );
}

/**
 * A write to the API. Offline, it fails at once with the code `offline`.
 * @param {import('@tanstack/react-query').UseMutationOptions & { invalidates?: string[], successMessage?: string,
 *   isErrorHandled?: (error: import('@/api/ApiError').ApiError) => boolean }} options
 *   `invalidates` lists first segments of query keys. An error is shown in a toast unless `isErrorHandled` accepts it.
 */
export function useApiMutation({ invalidates = [], successMessage, isErrorHandled, onSuccess, onError, ...options }) {
  const refreshQueries = useRefreshQueries(invalidates);
  const mutation = useMutation({
    ...options,
    onSuccess(...callbackArguments) {
      refreshQueries();
      if (successMessage) showToast({ message: successMessage, tone: 'success' });
      return onSuccess?.(...callbackArguments);
    },
    onError(error, ...callbackArguments) {
      if (!isErrorHandled?.(error)) showToast({ message: translateError(error), tone: 'error' });
      return onError?.(error, ...callbackArguments);
    },
  });
  return { ...mutation, mutate: useDeduplicatedMutate(mutation.mutate) };
}
