import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * While `isActive`, blocks a navigation that would close the screen, until `leaveScreen` or `cancelLeaving` is called.
 * @param {boolean} isActive
 * @param {() => boolean} [needsConfirmation] Read at the navigation, for a state that can change between renders.
 */
export function useLeaveGuard(isActive, needsConfirmation = () => true) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (needsConfirmation()) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return {
    isAsking: blockedAction !== null,
    leaveScreen: () => navigation.dispatch(blockedAction),
    cancelLeaving: () => setBlockedAction(null),
  };
}
