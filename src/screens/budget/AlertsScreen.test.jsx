import { screen, waitFor } from '@testing-library/react-native';

import { BUDGET_ALERT, DASHBOARD, THRESHOLD_ALERT } from '@/testing/fixtures/tracking';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

function renderAlerts(items) {
  mockRoute('get', '/dashboard', DASHBOARD);
  mockRoute('get', '/alerts', { items });
  return renderApp({ path: 'alerts' });
}

test('an empty list offers to set up alerts', async () => {
  const { user } = await renderAlerts([]);

  await user.press(await screen.findByRole('button', { name: 'Set up alerts' }));

  expect(await screen.findByLabelText('Monthly budget')).toBeVisible();
});

test.each([
  ['2027-01-18', 'Over your threshold today'],
  ['2027-01-17', 'Over your threshold yesterday'],
  ['2027-01-12', 'Over your threshold on Tuesday'],
  ['2027-01-11', 'Over your threshold on 11 Jan'],
])('names the day of a threshold alert for %s', async (periodKey, expected) => {
  await renderAlerts([{ ...THRESHOLD_ALERT, periodKey }]);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a budget alert gives kWh and euros', async () => {
  await renderAlerts([BUDGET_ALERT]);

  expect(await screen.findByText('352 kWh · €82.40 of €100')).toBeVisible();
});

test('opening an unread alert marks it as read', async () => {
  const requests = mockRoute('post', '/alerts/:id/read');
  const { user } = await renderAlerts([THRESHOLD_ALERT]);

  await user.press(await screen.findByRole('button', { name: /^Unread, Over your threshold/ }));

  await waitFor(() => expect(requests.map(({ params }) => params.id)).toEqual([THRESHOLD_ALERT.id]));
});

test('marks every alert as read', async () => {
  mockRoute('post', '/alerts/read', () => {
    mockRoute('get', '/alerts', { items: [{ ...THRESHOLD_ALERT, readAt: '2027-01-18T17:41:00Z' }] });
  });
  const { user } = await renderAlerts([THRESHOLD_ALERT]);

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).toBeNull());
});
