import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMockPushGateway } from '@/testing/fakeServices';
import { LAST_WEEK_CONSUMPTION } from '@/testing/fixtures/consumption';
import { BUDGET_SETTINGS } from '@/testing/fixtures/tracking';
import { fillFields } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

async function renderSettings(options) {
  const requests = mockRoute('put', '/budget-settings', ({ body }) => body);
  const tokenRequests = mockRoute('put', '/me/push-token');
  const { user, services } = await renderApp({ path: 'budget', ...options });
  await screen.findByLabelText('Monthly budget');
  const pressSave = () => user.press(screen.getByRole('button', { name: 'Save' }));
  return { user, services, requests, tokenRequests, pressSave };
}

test.each([
  ['Monthly budget', '0', 'Enter a budget from €1 to €10,000.'],
  ['Monthly budget', '10000.01', 'Enter a budget from €1 to €10,000.'],
  ['Daily threshold', '0,05', 'Enter a threshold from 0.1 kWh to 500 kWh.'],
])('rejects a %s of %s', async (label, text, expected) => {
  const { requests, pressSave } = await renderSettings();
  await fillFields({ [label]: text });

  await pressSave();

  expect(await screen.findByText(expected)).toBeVisible();
  expect(requests).toEqual([]);
});

test('an alert that is on needs its limit', async () => {
  const { user, pressSave } = await renderSettings();
  await user.press(screen.getByRole('switch', { name: 'Budget alerts' }));

  await pressSave();

  expect(await screen.findByText('Enter a budget from €1 to €10,000.')).toBeVisible();
});

test('saves a first limit with its alert on', async () => {
  const { requests, pressSave } = await renderSettings();
  await fillFields({ 'Daily threshold': '12,5' });

  await pressSave();

  await screen.findByText('Budget and alerts saved');
  expect(requests[0].body).toEqual({
    monthlyBudgetEur: null,
    dailyThresholdKWh: 12.5,
    budgetAlertOn: false,
    thresholdAlertOn: true,
  });
});

test('editing a saved limit leaves its alert off', async () => {
  mockRoute('get', '/budget-settings', { ...BUDGET_SETTINGS, budgetAlertOn: false });
  const { user } = await renderSettings();

  await user.type(screen.getByLabelText('Monthly budget'), '0');

  expect(screen.getByRole('switch', { name: 'Budget alerts' })).not.toBeChecked();
});

test('enabling the first alert registers the phone for pushes', async () => {
  const { tokenRequests, pressSave } = await renderSettings();
  await fillFields({ 'Monthly budget': '150' });

  await pressSave();

  await waitFor(() => expect(tokenRequests).toHaveLength(1));
});

test("a denied permission leads to the phone's settings", async () => {
  const pushGateway = createMockPushGateway('denied');
  const { user } = await renderSettings({ services: { pushGateway } });
  await screen.findByText('Notifications are off');

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('counts the recent days over the threshold', async () => {
  mockRoute('get', '/budget-settings', { ...BUDGET_SETTINGS, dailyThresholdKWh: 19 });
  mockRoute('get', '/consumption', LAST_WEEK_CONSUMPTION);
  await renderSettings();

  expect(await screen.findByText('You went over 19 kWh on 3 of the last 30 days.')).toBeVisible();
});

test('blocks a save offline and keeps the typed value', async () => {
  const { requests, pressSave } = await renderSettings();
  await fillFields({ 'Monthly budget': '150' });
  setOnline(false);

  await pressSave();

  // One text is the banner's and the other is the toast's.
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  expect(requests).toEqual([]);
  expect(screen.getByLabelText('Monthly budget')).toHaveDisplayValue('150');
});
