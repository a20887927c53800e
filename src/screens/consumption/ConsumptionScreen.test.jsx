import { screen, waitFor } from '@testing-library/react-native';

import {
  buildHourItems,
  buildItem,
  buildTotals,
  EMPTY_CONSUMPTION,
  LAST_WEEK_CONSUMPTION,
  TODAY_CONSUMPTION,
} from '@/testing/fixtures/consumption';
import { BUDGET_SETTINGS, DASHBOARD } from '@/testing/fixtures/tracking';
import { pressButton } from '@/testing/interactions';
import { mockRoute, withholdReply } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const LAST_WEEK_PATH = 'consumption?kind=week&date=2027-01-11';
const SATURDAY_BAR = { name: 'Sat 16, 27.40 kWh, €6.85' };
const SATURDAY_CONSUMPTION = {
  items: buildHourItems('2027-01-16', Array(24).fill(1)),
  totals: buildTotals(27.4, { energyEur: 6.85, standingChargeEur: 0.5, totalEur: 7.35 }),
  changePct: null,
};

/** `replies` maps "from/granularity" to a reply. */
async function renderConsumption({ path = 'consumption', replies, dashboard } = {}) {
  const allReplies = {
    '2027-01-18/hour': TODAY_CONSUMPTION,
    '2027-01-16/hour': SATURDAY_CONSUMPTION,
    '2027-01-11/day': LAST_WEEK_CONSUMPTION,
    ...replies,
  };
  mockRoute('get', '/dashboard', { ...DASHBOARD, ...dashboard });
  const requests = mockRoute(
    'get',
    '/consumption',
    ({ query }) => allReplies[`${query.from}/${query.granularity}`] ?? EMPTY_CONSUMPTION,
  );
  return { ...(await renderApp({ path })), listQueries: () => requests.map(({ query }) => query) };
}

function renderToday(totals) {
  const reply = { ...TODAY_CONSUMPTION, totals: { ...TODAY_CONSUMPTION.totals, ...totals } };
  return renderConsumption({ replies: { '2027-01-18/hour': reply } });
}

const findPeriodButton = (name) => screen.findByRole('button', { name: `${name}, choose another date` });

test('says that there are no readings yet', async () => {
  await renderApp({ path: 'consumption' });

  expect(await screen.findByText('No readings yet')).toBeVisible();
});

describe('with readings until Saturday', () => {
  beforeEach(() => renderConsumption({ dashboard: { latestDay: { ...SATURDAY_CONSUMPTION, date: '2027-01-16' } } }));

  test('opens on that day', async () => {
    expect(await findPeriodButton('Saturday 16 Jan')).toBeVisible();
  });

  test('offers no later period', async () => {
    expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
  });
});

test('opens by day when the meter supplies daily totals only', async () => {
  const latestDay = {
    ...DASHBOARD.latestDay,
    date: '2027-01-17',
    items: buildHourItems('2027-01-17', Array(24).fill(null)),
  };
  await renderConsumption({ dashboard: { latestDay } });

  expect(await screen.findByRole('radio', { name: 'Day' })).toBeChecked();
});

test('ignores the invalid parameters of a link', async () => {
  await renderConsumption({ path: 'consumption?kind=constructor&date=2027-13-45' });

  expect(await findPeriodButton('Today')).toBeVisible();
});

test('lists the bands, the energy, the standing charge and the total', async () => {
  await renderConsumption();

  expect(await screen.findByText('6.70 kWh · 45%')).toBeVisible();
  expect(screen.getByLabelText('Energy, 14.90 kWh, €3.19')).toBeVisible();
  expect(screen.getByLabelText('Standing charge, €0.50')).toBeVisible();
  expect(screen.getByLabelText('Total, €3.69')).toBeVisible();
});

test("the bands' rounded energies add up to the rounded total", async () => {
  const [offpeak, peak] = TODAY_CONSUMPTION.totals.bill.bands;
  await renderToday(
    buildTotals(22.638, {
      bands: [
        { ...offpeak, kWh: 9.874 },
        { ...peak, kWh: 12.764 },
      ],
    }),
  );

  expect(await screen.findByLabelText(/^Energy, 22.64 kWh/)).toBeVisible();
  expect(screen.getByText(/^9.87 kWh/)).toBeVisible();
  expect(screen.getByText(/^12.77 kWh/)).toBeVisible();
});

test('the euro toggle leads with the cost', async () => {
  const { user } = await renderConsumption();

  await user.press(await screen.findByRole('radio', { name: 'Euros' }));

  expect(screen.getByText('€3.19 of energy')).toBeVisible();
});

test.each([
  ['Day', { from: '2027-01-18', to: '2027-01-25', granularity: 'day' }],
  ['Week', { from: '2026-11-02', to: '2027-01-25', granularity: 'week' }],
  ['Month', { from: '2027-01-01', to: '2028-01-01', granularity: 'month' }],
])('the %s tab requests its period', async (name, expected) => {
  const { user, listQueries } = await renderConsumption();

  await user.press(await screen.findByRole('radio', { name }));

  await waitFor(() => expect(listQueries()).toContainEqual(expected));
});

test('prefetches both adjacent periods', async () => {
  const { listQueries } = await renderConsumption({ path: LAST_WEEK_PATH });

  await waitFor(() =>
    expect(
      listQueries()
        .map(({ from }) => from)
        .sort(),
    ).toEqual(['2027-01-04', '2027-01-11', '2027-01-18']),
  );
});

test('keeps the previous chart while the next period loads', async () => {
  const { user } = await renderConsumption({ replies: { '2027-01-17/hour': withholdReply() } });

  await user.press(await screen.findByRole('button', { name: 'Previous period' }));

  expect(await findPeriodButton('Yesterday')).toBeVisible();
  expect(screen.getByLabelText('01:00, 1.90 kWh, €0.48, Peak')).toBeOnTheScreen();
});

test('describes a missing hour and the end of the readings', async () => {
  await renderConsumption();

  expect(await screen.findByText('No reading for 10:00. Readings until 18:00.')).toBeVisible();
});

test('describes a missing day', async () => {
  await renderConsumption({ path: LAST_WEEK_PATH });

  expect(await screen.findByText('No readings for Thursday.')).toBeVisible();
});

test('distinguishes the repeated hour of a 25-hour day', async () => {
  const items = [buildItem('2026-10-25T02:00:00+02:00', 1), buildItem('2026-10-25T02:00:00+01:00', 2)];
  await renderConsumption({
    path: 'consumption?kind=day&date=2026-10-25',
    replies: { '2026-10-25/hour': { ...SATURDAY_CONSUMPTION, items } },
  });

  expect(await screen.findByRole('button', { name: /^02:00, 1.00/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^02:00 \(winter time\), 2.00/ })).toBeVisible();
});

test('compares with the previous period', async () => {
  await renderConsumption({ path: LAST_WEEK_PATH });

  expect(await screen.findByText('−6% vs week before')).toBeVisible();
});

test("gives a month's change per day", async () => {
  await renderConsumption({
    path: 'consumption?kind=month&date=2027-01-01',
    replies: { '2027-01-01/day': LAST_WEEK_CONSUMPTION },
  });

  expect(await screen.findByText('−6% a day vs Dec')).toBeVisible();
});

test('draws the daily threshold on the chart by day', async () => {
  mockRoute('get', '/budget-settings', BUDGET_SETTINGS);
  await renderConsumption({ path: LAST_WEEK_PATH });

  expect(await screen.findByText('Daily threshold')).toBeVisible();
});

test("a selected bar shows the server's bill for its own range", async () => {
  const { user } = await renderConsumption({ path: LAST_WEEK_PATH });

  await user.press(await screen.findByRole('button', SATURDAY_BAR));

  expect(await screen.findByLabelText('Total, €7.35')).toBeVisible();
});

test('the label of a selected bar opens its period', async () => {
  const { user } = await renderConsumption({ path: LAST_WEEK_PATH });
  await user.press(await screen.findByRole('button', SATURDAY_BAR));

  await user.press(screen.getByRole('button', { name: 'Sat 16 · 27.40 kWh · €6.85' }));

  expect(await findPeriodButton('Saturday 16 Jan')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Hour' })).toBeChecked();
});

test.each([
  ['Previous bar', /^00:00,/],
  ['Next bar', /^02:00,/],
])('"%s" moves the selection from 01:00 to the adjacent hour', async (name, expected) => {
  await renderConsumption();
  await pressButton(/^01:00,/);

  await pressButton(name);

  expect(screen.getByRole('button', { name: expected })).toBeSelected();
});

test('the selection cannot move to a future hour', async () => {
  await renderConsumption();

  await pressButton(/^17:00,/);

  expect(screen.getByRole('button', { name: 'Next bar' })).toBeDisabled();
});

test('the picker jumps to a month of another year', async () => {
  const { user } = await renderConsumption();
  await user.press(await findPeriodButton('Today'));

  await user.press(screen.getByRole('button', { name: 'Previous year' }));
  await user.press(screen.getByRole('button', { name: 'February 2026' }));

  expect(await findPeriodButton('February 2026')).toBeVisible();
});

test('offers to enter the earlier price of an estimated period', async () => {
  await renderToday({ estimateReasons: ['earlier_price'] });

  expect(await screen.findByRole('button', { name: 'Enter the earlier price' })).toBeVisible();
});

test('shows exported energy', async () => {
  await renderToday({ kWhExported: 3.2 });

  expect(await screen.findByText('3.20 kWh sent to the grid')).toBeVisible();
});

test('omits an export of 0 kWh', async () => {
  await renderToday({ kWhExported: 0 });
  await screen.findByText('Standing charge');

  expect(screen.queryByText(/sent to the grid/)).toBeNull();
});

test("offline, shows the Dashboard's day even if Consumption was never opened", async () => {
  const { user } = await renderConsumption({ path: 'dashboard' });
  await screen.findByText('€82.40');
  setOnline(false);

  await user.press(screen.getByRole('tab', { name: 'Consumption' }));

  expect(await screen.findByLabelText('Total, €3.69')).toBeVisible();
  expect(screen.getByText(/You're offline · last updated/)).toBeVisible();
});
