/** Renders the whole app against the mock API. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { App } from '@/App';
import { SESSION_STORAGE_KEY } from '@/hooks/useSessionPersistence';
import { navigationRef } from '@/navigation/navigationRef';
import { useAuthStore } from '@/stores/authStore';
import { setLanguagePreference } from '@/stores/preferencesStore';
import { dismissToast } from '@/stores/toastStore';
import { createId } from '@/utils/createId';

import { createFakeServices } from './fakeServices';
import { SESSION } from './fixtures/account';

// The persister's throttle cannot be cancelled. Its 1 s timer would keep a worker alive after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// These tests run on real timers, so a reply or the tab navigator's transition timer can update the app between two
// steps. No test can wrap those updates in `act`, and React would warn in some runs only.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Each test is another account, so that a throttled cache write of the previous test is discarded.
let userId;

beforeEach(async () => {
  userId = createId();
  useAuthStore.setState(useAuthStore.getInitialState());
  dismissToast();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/**
 * Starts the app and waits for its first screen. A second call in one test, after `screen.unmount()`, is a cold start
 * with the stored cache.
 * @param {{ path?: string, language?: 'en' | 'fr', isSignedIn?: boolean,
 *   services?: Partial<import('@/context/ServicesContext').Services> }} [options] `path` is the deep link to open.
 */
export async function renderApp({ path, language = 'en', isSignedIn = true, services: serviceOverrides } = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  if (isSignedIn)
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token: SESSION.token, userId }));
  setLanguagePreference(language);
  Linking.getInitialURL.mockResolvedValue(path ? `voltine://${path}` : null);
  Linking.addEventListener.mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: userEvent.setup(), services };
}

/** Connects or disconnects the phone. */
export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}
