import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { SESSION_STORAGE_KEY } from '@/hooks/useSessionPersistence';
import { useToastStore } from '@/stores/toastStore';
import { USER } from '@/testing/fixtures/account';
import { pressButton } from '@/testing/interactions';
import { mockError, mockNetworkFailure, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const readStoredCache = () => AsyncStorage.getItem(CACHE_STORAGE_KEY);

async function renderCachedProfile() {
  const rendered = await renderApp({ path: 'profile' });
  await waitFor(async () => expect(await readStoredCache()).toContain('peak_offpeak'));
  return rendered;
}

async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
});

describe('session', () => {
  test('sends the stored token as a bearer header', async () => {
    const requests = mockRoute('get', '/me', USER);

    await renderApp({ path: 'profile' });

    expect(requests[0].headers.get('authorization')).toBe('Bearer session-token');
  });

  test('opens Sign in with a reason when the token is refused', async () => {
    mockError('get', '/me', 401, 'unauthorized');

    await renderApp();

    expect(await screen.findByText('Your session has ended. Sign in again to continue.')).toBeOnTheScreen();
  });

  test('starts signed out when the secure store cannot be read', async () => {
    const secureStorage = { getItem: () => Promise.reject(new Error('Could not decrypt the value')) };

    await renderApp({ isSignedIn: false, services: { secureStorage } });

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  test('keeps the session when a sign-out is attempted offline', async () => {
    const { services } = await renderCachedProfile();
    setOnline(false);

    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(() => expect(useToastStore.getState().toast?.message).toBe("You're offline"));
    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).not.toBeNull();
  });

  test('erases the token and the cache at sign-out', async () => {
    mockRoute('post', '/auth/logout');
    const { services } = await renderCachedProfile();

    await pressButton('Sign out');
    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Create account' });
    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
    expect(await readStoredCache()).toBeNull();
  });
});

describe('cold start with a cache', () => {
  test.each([
    ['without a network', () => setOnline(false), /^You're offline · last updated/],
    ['with an unreachable server', () => mockNetworkFailure('get', '/me'), /^You're offline · last updated/],
    ['with a failing server', () => mockError('get', '/me', 500, 'internal_error'), /^Couldn't refresh · last updated/],
  ])('shows the cached data and its age %s', async (_name, causeFailure, expected) => {
    await renderCachedProfile();
    screen.unmount();
    causeFailure();

    await renderApp({ path: 'profile' });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(USER.email)).toBeOnTheScreen();
  });
});

test('fetches again on return to the foreground', async () => {
  await renderApp({ path: 'profile' });
  mockRoute('get', '/me', { ...USER, email: 'new@example.com' });

  await returnToForeground();

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('reads the network state again on return to the foreground', async () => {
  await renderApp({ isSignedIn: false });
  NetInfo.refresh.mockClear();

  await returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('reports a server defect as a non-fatal error without request data', async () => {
  mockError('get', '/tariff/versions', 500, 'internal_error');

  const { services } = await renderApp({ path: 'tariff' });

  await screen.findByText("We couldn't load this");
  const [error] = services.crashReporter.recordError.mock.lastCall;
  expect(error.message).toBe('API request failed with code internal_error and status 500');
});
