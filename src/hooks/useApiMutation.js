import { useMutation, useQueryClient } from '@tanstack/react-query';

import { translateError } from '@/locales/translateError';
import { showToast } from '@/stores/toastStore';

/**
 * A write to the API. Offline, it fails at once with the code `offline`.
 * @param {import('@tanstack/react-query').UseMutationOptions & { invalidates?: string[], successMessage?: string,
 *   isErrorHandled?: (error: import('@/api/ApiError').ApiError) => boolean }} options
 *   `invalidates` lists first segments of query keys. An error is shown in a toast unless `isErrorHandled` accepts it.
 */
export function useApiMutation({ invalidates = [], successMessage, isErrorHandled, onSuccess, onError, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess(...callbackArguments) {
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => invalidates.includes(queryKey[0]) });
      if (successMessage) showToast({ message: successMessage, tone: 'success' });
      return onSuccess?.(...callbackArguments);
    },
    onError(error, ...callbackArguments) {
      if (!isErrorHandled?.(error)) showToast({ message: translateError(error), tone: 'error' });
      return onError?.(error, ...callbackArguments);
    },
  });
}
