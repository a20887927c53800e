import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAuthStore } from '@/stores/authStore';

export const SESSION_STORAGE_KEY = 'voltine.session';

async function restoreSession({ secureStorage, crashReporter }) {
  const session = JSON.parse(await secureStorage.getItem(SESSION_STORAGE_KEY));
  if (!session) return;
  useAuthStore.setState(session);
  crashReporter.setUserId(session.userId);
}

async function storeSession({ secureStorage, crashReporter, files }, { token, userId }) {
  crashReporter.setUserId(userId);
  if (token) {
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, userId }));
  } else {
    await secureStorage.removeItem(SESSION_STORAGE_KEY);
    files.deleteSharedFiles();
  }
}

/** Restores the session from the secure store and stores every later change. Returns whether it is restored. */
export function useSessionPersistence() {
  const services = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreSession(services)
      .catch(services.crashReporter.recordError)
      .finally(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (!isRestored) return undefined;
    return useAuthStore.subscribe((session) =>
      storeSession(services, session).catch(services.crashReporter.recordError),
    );
  }, [isRestored, services]);

  return isRestored;
}
