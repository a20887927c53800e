import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { SESSION_STORAGE_KEY } from '@/hooks/useSessionPersistence';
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
  AppState.addEventListener.mockClear();
  await renderApp({ path: 'profile' });
  mockRoute('get', '/me', { ...USER, email: 'new@example.com' });

  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('reports a server defect as a non-fatal error without request data', async () => {
  mockError('get', '/tariff/versions', 500, 'internal_error');

  const { services } = await renderApp({ path: 'tariff' });

  await screen.findByText("We couldn't load this");
  const [error] = services.crashReporter.recordError.mock.lastCall;
  expect(error.message).toBe('API request failed with code internal_error and status 500');
});
