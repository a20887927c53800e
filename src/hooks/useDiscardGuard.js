import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { useLeaveGuard } from './useLeaveGuard';

/** Blocks a navigation that would close the screen while its form has unsaved edits. */
export function useDiscardGuard({ control, subscribe }) {
  const { isDirty } = useFormState({ control });
  // A save resets the form and leaves before the next render, so `isDirty` alone would be out of date.
  const isDirtyRef = useRef(isDirty);

  useEffect(
    () => subscribe({ formState: { isDirty: true }, callback: (state) => (isDirtyRef.current = state.isDirty) }),
    [subscribe],
  );

  return useLeaveGuard(isDirty, () => isDirtyRef.current);
}
