import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

/** Holds back a navigation that would close the screen while its form has unsaved edits. */
export function useDiscardGuard({ control, subscribe }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);
  // A save resets the form and leaves before the next render, so `isDirty` alone would be out of date.
  const isDirtyRef = useRef(isDirty);

  useEffect(
    () => subscribe({ formState: { isDirty: true }, callback: (state) => (isDirtyRef.current = state.isDirty) }),
    [subscribe],
  );

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDirtyRef.current) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return {
    isAsking: blockedAction !== null,
    leaveScreen: () => navigation.dispatch(blockedAction),
    cancelLeaving: () => setBlockedAction(null),
  };
}
