/** Keeps a deep link that arrives before the tabs are mounted: at launch, or while the user is signed out. */
import { Linking } from 'react-native';

import { useAuthStore } from '@/stores/authStore';

/** @type {Promise<string | null> | string | null} */
let pendingUrl = null;

/** Starts recording such links. Returns the function that stops it. */
export function recordPendingLinks() {
  pendingUrl = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (useAuthStore.getState().token === null) pendingUrl = url;
  });
  return () => subscription.remove();
}

/** Returns the pending link and clears it, so that a later sign-in or a restart after a crash does not reopen it. */
export function consumePendingLink() {
  const url = pendingUrl;
  pendingUrl = null;
  return url;
}
