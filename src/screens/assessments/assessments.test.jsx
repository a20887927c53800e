import { screen } from '@testing-library/react-native';

import { ASSESSMENT } from '@/testing/fixtures/analysis';
import { pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const ADVICE_NAME = /Heat your water at night/;

function renderAssessment(overrides) {
  mockRoute('get', '/assessments', { items: [{ ...ASSESSMENT, ...overrides }] });
  return renderApp({ path: `assessments/${ASSESSMENT.id}` });
}

test('an empty list says when the first assessment comes', async () => {
  await renderApp({ path: 'assessments' });

  expect(await screen.findByText(/On the 2nd of each month/)).toBeVisible();
});

test('a row of the list opens its month', async () => {
  mockRoute('get', '/assessments', { items: [ASSESSMENT, { ...ASSESSMENT, id: 'november', month: '2026-11' }] });
  await renderApp({ path: 'assessments' });

  await pressButton(/November/);

  expect(await screen.findByRole('heading', { name: 'November 2026' })).toBeVisible();
});

test('the change names the previous month', async () => {
  await renderAssessment();

  expect(await screen.findByLabelText('+12% vs November')).toBeVisible();
});

test.each([
  ['€11.10 under budget', {}],
  ['€18.90 over budget', { budgetMet: false, budget: { budgetEur: 120, usedPct: 115, remainingEur: -18.9 } }],
])('the budget outcome reads "%s"', async (expected, overrides) => {
  await renderAssessment(overrides);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('partial data does not claim that the budget was met', async () => {
  await renderAssessment({ isPartial: true, dayCount: 12, budgetMet: null, deltaPct: null });

  expect(await screen.findByText('Partial data')).toBeVisible();
  expect(screen.queryByText(/under budget/)).toBeNull();
});

test('general advice has no saving', async () => {
  await renderAssessment();

  expect(await screen.findByRole('checkbox', { name: ADVICE_NAME })).toHaveTextContent(/About €9 a month/);
  expect(screen.getByRole('checkbox', { name: /Cover your pans/ })).not.toHaveTextContent(/€/);
});

test('marking advice as done updates the count', async () => {
  mockRoute('put', '/assessments/december/advice/:adviceId', ({ params, body }) => ({
    ...ASSESSMENT,
    advice: ASSESSMENT.advice.map((item) => (item.id === params.adviceId ? { ...item, ...body } : item)),
  }));
  const { user } = await renderAssessment();

  await user.press(await screen.findByRole('checkbox', { name: ADVICE_NAME }));

  expect(await screen.findByText('2 of 3 done')).toBeVisible();
});

test('the mark reverts when the server refuses it', async () => {
  mockError('put', '/assessments/december/advice/:adviceId', 404, 'advice_not_found');
  const { user } = await renderAssessment();

  await user.press(await screen.findByRole('checkbox', { name: ADVICE_NAME }));

  expect(await screen.findByText('This advice no longer applies.')).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: ADVICE_NAME, checked: false })).toBeVisible();
});

test('a link to an unknown assessment leads to the list', async () => {
  await renderApp({ path: 'assessments/unknown' });

  await pressButton('See all assessments');

  expect(await screen.findByText('No assessment yet')).toBeVisible();
});
