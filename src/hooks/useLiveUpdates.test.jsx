import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMockPushGateway, getLatestSocket } from '@/testing/fakeServices';
import { DASHBOARD, THRESHOLD_ALERT } from '@/testing/fixtures/tracking';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const THRESHOLD_PUSH = { alertId: 'first', kind: 'threshold', periodKey: '2027-01-16' };
const BUDGET_PUSH = { alertId: 'second', kind: 'budget_80', periodKey: '2026-12' };

const getLatestHandler = (subscribe) => subscribe.mock.lastCall[0];

async function renderDashboard(options) {
  const result = await renderApp(options);
  await screen.findByText('€82.40');
  return result;
}

function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

beforeEach(() => {
  mockRoute('get', '/dashboard', DASHBOARD);
  mockRoute('post', '/alerts/:id/read');
});

test('shows a new alert when the socket announces it', async () => {
  const { services } = await renderDashboard();
  mockRoute('get', '/dashboard', { ...DASHBOARD, alerts: [THRESHOLD_ALERT] });

  act(() => getLatestSocket(services).onmessage({ data: '{"type":"alerts"}' }));

  expect(await screen.findByText('Over your threshold on Saturday')).toBeVisible();
});

test('shows a new alert when its push arrives', async () => {
  const { services } = await renderDashboard();
  const deliverPush = getLatestHandler(services.pushGateway.onReceive);
  mockRoute('get', '/dashboard', { ...DASHBOARD, alerts: [THRESHOLD_ALERT] });

  act(() => deliverPush(THRESHOLD_PUSH));

  expect(await screen.findByText('Over your threshold on Saturday')).toBeVisible();
});

test('leads to Sign in when the socket closes with 4401', async () => {
  const { services } = await renderDashboard();

  act(() => getLatestSocket(services).onclose({ code: 4401 }));

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('replaces the socket on return to the foreground', async () => {
  const { services } = await renderDashboard();
  const firstSocket = getLatestSocket(services);

  returnToForeground();

  expect(firstSocket.close).toHaveBeenCalled();
  expect(services.createWebSocket).toHaveBeenCalledTimes(2);
});

test('sends an unchanged push token only once', async () => {
  const requests = mockRoute('put', '/me/push-token');
  const pushGateway = createMockPushGateway('granted');
  await renderDashboard({ services: { pushGateway } });

  await waitFor(() => {
    returnToForeground();
    expect(pushGateway.register.mock.calls.length).toBeGreaterThan(2);
  });

  expect(requests.map(({ body }) => body)).toEqual([{ token: 'push-token', platform: Platform.OS }]);
});

test('does not ask for the notification permission at start', async () => {
  const { services } = await renderDashboard();

  expect(services.pushGateway.register).not.toHaveBeenCalled();
});

test('a tapped threshold notification opens its day', async () => {
  const { services } = await renderDashboard();
  const tapPush = getLatestHandler(services.pushGateway.onOpen);

  act(() => tapPush(THRESHOLD_PUSH));

  expect(await screen.findByRole('button', { name: /^Saturday 16 Jan,/ })).toBeVisible();
});

test('a budget notification that starts the app opens its month', async () => {
  const pushGateway = createMockPushGateway();
  pushGateway.onOpen.mockImplementationOnce((handler) => {
    handler(BUDGET_PUSH);
  });

  await renderApp({ services: { pushGateway } });

  expect(await screen.findByRole('button', { name: /^December 2026,/ })).toBeVisible();
});
