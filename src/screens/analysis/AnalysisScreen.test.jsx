import { screen, userEvent } from '@testing-library/react-native';

import { ANALYSIS, ASSESSMENT, NO_PEERS, PEERS, TARIFF_COMPARISON } from '@/testing/fixtures/analysis';
import { EMPTY_TOTALS } from '@/testing/fixtures/consumption';
import { pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

function renderAnalysis(overrides, language) {
  mockRoute('get', '/analysis', { ...ANALYSIS, ...overrides });
  return renderApp({ path: 'analysis', language });
}

/** Opens the picker first, so that `prepareReply` affects only the request for the selected month. */
async function selectMonth(name, prepareReply) {
  await pressButton(/choose another month/);
  prepareReply?.();
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('cost', () => {
  test('lists each band and the standing charge', async () => {
    await renderAnalysis();

    expect(await screen.findByLabelText('Peak, €77.50')).toBeVisible();
    expect(screen.getByLabelText('Off-peak, €45.90')).toBeVisible();
    expect(screen.getByLabelText('Standing charge, €15.50')).toBeVisible();
  });

  test("is compared with the month's budget", async () => {
    await renderAnalysis();

    expect(await screen.findByLabelText('92% of €150, €11.10 under budget')).toBeVisible();
  });

  test('gives its coverage when readings are missing', async () => {
    await renderAnalysis({ totals: { ...ANALYSIS.totals, coverageRatio: 0.4 } });

    expect(await screen.findByText('Readings cover 40% of this period.')).toBeVisible();
  });

  test('offers to enter the earlier price of an estimate', async () => {
    await renderAnalysis({ totals: { ...ANALYSIS.totals, estimateReasons: ['earlier_price'] } });

    expect(await screen.findByRole('button', { name: 'Enter the earlier price' })).toBeVisible();
  });
});

describe('the other tariff', () => {
  test('is replaced by a link to its form until it has rates', async () => {
    await renderAnalysis();

    await pressButton(/Would another tariff cost less/);

    expect(await screen.findByLabelText('Price per kWh')).toBeVisible();
  });

  test.each([
    [9.5, 'Your tariff saved you €9.50'],
    [-9.5, 'The other tariff would have saved you €9.50'],
    [0, 'Both tariffs cost the same'],
  ])('states a difference of %d in its heading', async (differenceEur, expected) => {
    const month = { ...TARIFF_COMPARISON.month, differenceEur };

    await renderAnalysis({ tariffComparison: { ...TARIFF_COMPARISON, month } });

    expect(await screen.findByRole('heading', { name: expected })).toBeVisible();
  });

  test.each([
    [365, 'Over 12 months, yours saved you €84.20'],
    [45, 'Over 45 days, yours saved you €84.20'],
  ])('names the period that %d days of readings cover', async (dayCount, expected) => {
    const lastTwelveMonths = { ...TARIFF_COMPARISON.lastTwelveMonths, dayCount };

    await renderAnalysis({ tariffComparison: { ...TARIFF_COMPARISON, lastTwelveMonths } });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('gives the break-even off-peak share', async () => {
    await renderAnalysis({ tariffComparison: TARIFF_COMPARISON });

    expect(await screen.findByText(/47% of your use is off-peak. The two tariffs break even at 26%/)).toBeVisible();
  });
});

test.each([
  ['Lower than 70% of similar homes', PEERS],
  ['Higher than 85% of similar homes', { ...PEERS, percentile: 85 }],
  ['Similar homes used about 690 kWh', { ...PEERS, kWh: null, percentile: null }],
  ['Not enough similar homes yet', NO_PEERS],
])('the comparison with similar homes reads "%s"', async (expected, peers) => {
  await renderAnalysis({ peers });

  expect(await screen.findByRole('heading', { name: expected })).toBeVisible();
});

test('the current month names the finished month of its comparison', async () => {
  await renderAnalysis({ month: '2027-01' });

  const expected = 'In December, among houses of 3–4 people with electric heating in your department.';
  expect(await screen.findByText(expected)).toBeVisible();
});

describe('habits', () => {
  const eveningRow = Array.from({ length: 24 }, (_, hour) => (hour === 19 ? 2.4 : 0.2));
  const heatMapKWh = [...Array(6).fill(eveningRow), Array(24).fill(null)];
  const habits = { heatMapKWh, alwaysOnW: 140, alwaysOnEurPerYear: 273.9 };

  test('each weekday of the heat map has a spoken summary', async () => {
    await renderAnalysis({ habits });

    expect(await screen.findByLabelText('Monday, highest at 19:00 with 2.4 kWh')).toBeVisible();
    expect(screen.getByLabelText('Sunday, no readings')).toBeVisible();
  });

  test('the always-on load is given in watts and euros a year', async () => {
    await renderAnalysis({ habits });

    expect(await screen.findByText('Always on: 140 W, €274 a year')).toBeVisible();
  });
});

test.each([
  ['You used 60% of your solar power', { kWhProduced: 200, kWhSelfConsumed: 120, kWhExported: 80 }],
  ['You sent 80 kWh to the grid', { kWhProduced: null, kWhSelfConsumed: null, kWhExported: 80 }],
  ['Your panels produced 200 kWh', { kWhProduced: 200, kWhSelfConsumed: null, kWhExported: null }],
])('the solar heading states only what is measured: "%s"', async (expected, solar) => {
  await renderAnalysis({ solar: { ...solar, exportIncomeEur: null } });

  expect(await screen.findByRole('heading', { name: expected })).toBeVisible();
});

test('the assessments entry counts the advice that is not done', async () => {
  mockRoute('get', '/assessments', { items: [ASSESSMENT] });

  await renderAnalysis();

  expect(await screen.findByText('December is ready · 2 ways to save')).toBeVisible();
});

describe('states', () => {
  test('a home without readings is told so', async () => {
    await renderApp({ path: 'analysis' });

    expect(await screen.findByText('No readings yet')).toBeVisible();
  });

  test('a selected month without readings is named', async () => {
    await renderAnalysis();

    await selectMonth('November 2026', () =>
      mockRoute('get', '/analysis', ({ query }) => ({ ...ANALYSIS, month: query.month, totals: EMPTY_TOTALS })),
    );

    expect(await screen.findByText('No readings for November')).toBeVisible();
  });

  test('the picker stays usable after a month fails to load', async () => {
    await renderAnalysis();
    await selectMonth('November 2026', () => mockError('get', '/analysis', 503, 'service_unavailable'));
    await screen.findByText("We couldn't load this");

    await selectMonth('December 2026');

    expect(await screen.findByLabelText('Peak, €77.50')).toBeVisible();
  });

  test('offline, the cached month shows with its time', async () => {
    await renderAnalysis();
    await screen.findByLabelText('Peak, €77.50');

    setOnline(false);

    expect(screen.getByText(/You're offline · last updated/)).toBeVisible();
    expect(screen.getByLabelText('Peak, €77.50')).toBeVisible();
  });
});

test('French texts use French amounts', async () => {
  await renderAnalysis({}, 'fr');

  expect(await screen.findByText('11,10 € sous le budget')).toBeVisible();
});
