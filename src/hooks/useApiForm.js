import { get, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { translateFieldError } from '@/locales/translateError';

import { useApiMutation } from './useApiMutation';
import { usePendingAction } from './usePendingAction';

/** Returns the `fieldErrors` of `error` that name a field of `values`, with `items[0].x` written as `items.0.x`. */
function matchFieldErrors(error, values) {
  return Object.entries(error.fieldErrors ?? {})
    .map(([path, code]) => ({ name: path.replace(/\[(\d+)\]/g, '.$1'), code }))
    .filter(({ name }) => get(values, name) !== undefined);
}

/**
 * A react-hook-form form that `submit` validates and sends through `mutationFn(values)`. The field errors of a 422
 * appear at the fields of the same name. The other options are those of `useApiMutation`.
 */
export function useApiForm({ defaultValues, onSuccess, isErrorHandled, ...mutationOptions }) {
  const form = useForm({ defaultValues });
  const mutation = useApiMutation({
    ...mutationOptions,
    isErrorHandled: (error) => matchFieldErrors(error, form.getValues()).length > 0 || isErrorHandled?.(error),
  });

  async function sendValues(values) {
    try {
      // A callback passed here is skipped once the screen is closed, so `onSuccess` may navigate.
      await mutation.mutateAsync(values, {
        onSuccess(result) {
          Keyboard.dismiss();
          form.reset(values);
          onSuccess?.(result, values);
        },
      });
    } catch (error) {
      matchFieldErrors(error, values).forEach(({ name, code }, index) => {
        form.setError(
          name,
          { type: code, message: translateFieldError(name, code, error.details) },
          { shouldFocus: index === 0 },
        );
      });
    }
  }

  const [submit] = usePendingAction(() => form.handleSubmit(sendValues)());
  return { ...form, submit, submitError: mutation.error };
}
