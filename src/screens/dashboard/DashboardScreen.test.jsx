import { act, screen } from '@testing-library/react-native';

import { buildHourItems, EMPTY_TOTALS } from '@/testing/fixtures/consumption';
import { THERMOSTAT, WATER_HEATER } from '@/testing/fixtures/devices';
import { BUDGET_ALERT, DASHBOARD, EMPTY_DASHBOARD, THRESHOLD_ALERT } from '@/testing/fixtures/tracking';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

function renderDashboard(overrides, options) {
  mockRoute('get', '/dashboard', { ...DASHBOARD, ...overrides });
  return renderApp(options);
}

const buildLatestDay = (date) => ({ ...DASHBOARD.latestDay, date, items: buildHourItems(date, Array(24).fill(1)) });

test('a home without readings is asked to link its meter', async () => {
  const { user } = await renderApp();
  await screen.findByText('Link your meter to see consumption');

  await user.press(screen.getByRole('button', { name: 'Link my meter' }));

  expect(await screen.findByLabelText('Meter number (PRM)')).toBeVisible();
});

test('a linked home without readings is told to wait', async () => {
  mockRoute('get', '/dashboard', { ...EMPTY_DASHBOARD, meterLinkStatus: 'active' });
  await renderApp();

  expect(await screen.findByText('Your first readings are on their way')).toBeVisible();
});

test('shows the month to date with its standing charge', async () => {
  await renderDashboard();

  expect(await screen.findByText('€82.40')).toBeVisible();
  expect(screen.getByText('352 kWh')).toBeVisible();
  expect(screen.getByText('Includes €9.00 standing charge')).toBeVisible();
});

test('gives the coverage of a month with many missing readings', async () => {
  await renderDashboard({ monthToDate: { ...DASHBOARD.monthToDate, coverageRatio: 0.618 } });

  expect(await screen.findByText(/61% of readings received/)).toBeVisible();
});

test('shows the forecast and its range against the budget', async () => {
  await renderDashboard();

  expect(await screen.findByText('On track')).toBeVisible();
  expect(screen.getByText('About €142 by 31 Jan (€131 to €149)')).toBeVisible();
  expect(screen.getByText('54% of €150')).toBeVisible();
});

test('a forecast over budget gives the run-out date and the daily allowance', async () => {
  const overBudget = { isOverBudget: true, budgetExhaustedDate: '2027-01-27', dailyAllowanceEur: 5.2 };
  await renderDashboard({ forecast: { ...DASHBOARD.forecast, ...overBudget } });

  expect(await screen.findByText('Budget runs out around 27 Jan')).toBeVisible();
  expect(screen.getByText('Stay under €5.20 a day to keep to it')).toBeVisible();
});

test('says by how much the budget is exceeded', async () => {
  await renderDashboard({ budget: { budgetEur: 70, usedPct: 117, remainingEur: -12.4 } });

  expect(await screen.findByText('€12.40 over')).toBeVisible();
});

test('names the latest day when today has no readings', async () => {
  await renderDashboard({ latestDay: buildLatestDay('2027-01-17') });

  expect(await screen.findByText('Yesterday')).toBeVisible();
});

test('a month without readings gives the date of the latest ones', async () => {
  await renderDashboard({ monthToDate: EMPTY_TOTALS, latestDay: buildLatestDay('2024-02-29') });

  expect(await screen.findByText('No readings this month')).toBeVisible();
  expect(screen.getByText('Your latest readings are from 29 February 2024.')).toBeVisible();
});

test('warns about a revoked meter link', async () => {
  await renderDashboard({ meterLinkStatus: 'revoked' });

  expect(await screen.findByText('Your meter is no longer linked')).toBeVisible();
});

test('an active alert gives kWh and euros', async () => {
  await renderDashboard({ alerts: [THRESHOLD_ALERT] });

  expect(await screen.findByText('27.4 kWh · €6.13 · limit 24 kWh')).toBeVisible();
});

test("shows only the highest of a month's budget alerts", async () => {
  await renderDashboard({ alerts: [BUDGET_ALERT, { ...BUDGET_ALERT, id: 'highest', kind: 'budget_100' }] });

  expect(await screen.findByText('January budget reached')).toBeVisible();
  expect(screen.queryByText('80% of your January budget used')).toBeNull();
});

test("shows a device's next change in the home's time zone", async () => {
  const nextChange = { deviceId: WATER_HEATER.id, at: '2027-01-18T21:00:00Z', isEnd: false, action: 'on' };

  await renderDashboard({ devices: [WATER_HEATER], nextChanges: [nextChange] });

  expect(await screen.findByText('Off · starts 22:00')).toBeVisible();
});

test('lists an unreachable device last', async () => {
  await renderDashboard({ devices: [{ ...WATER_HEATER, online: false }, THERMOSTAT] });

  const names = await screen.findAllByText(new RegExp(`${WATER_HEATER.name}|${THERMOSTAT.name}`));
  expect(names.at(-1)).toHaveTextContent(WATER_HEATER.name);
});

test('pull to refresh loads the Dashboard again', async () => {
  await renderApp();
  await screen.findByText('Link your meter to see consumption');
  mockRoute('get', '/dashboard', DASHBOARD);

  await act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('€82.40')).toBeVisible();
});

test('keeps the figures offline and says when they were fetched', async () => {
  await renderDashboard();
  await screen.findByText('€82.40');

  setOnline(false);

  expect(screen.getByText(/You're offline · last updated/)).toBeVisible();
  expect(screen.getByText('€82.40')).toBeVisible();
});

test('a failed first load can be retried', async () => {
  mockError('get', '/dashboard', 500, 'internal_error');
  const { user } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', '/dashboard', DASHBOARD);

  await user.press(retryButton);

  expect(await screen.findByText('€82.40')).toBeVisible();
});

test('formats the month in French', async () => {
  await renderDashboard({}, { language: 'fr' });

  expect(await screen.findByText('82,40 €')).toBeVisible();
  expect(screen.getByText('Depuis le 1er janvier')).toBeVisible();
});
