import { addConstantLoad } from '../support/constantLoad';
import { test } from './support/test';

async function captureTabsAndAssessment({ app, page }, suffix) {
  await page.goto('/');
  await app.captureScreen(`dashboard-${suffix}`);
  await app.openTab('Consumption');
  await app.selectOption('consumption:granularity.week');
  await app.selectOption('consumption:units.euros');
  await app.selectBar(-2);
  await app.captureScreen(`consumption-${suffix}`);
  await app.openTab('Analysis');
  await app.captureScreen(`analysis-${suffix}`);
  await app.pressButton('analysis:assessments.title');
  await app.captureScreen(`assessments-${suffix}`);
  await page.getByRole('button', { name: 'kWh' }).first().click();
  await app.captureScreen(`assessment-${suffix}`);
}

test('periods and their pickers', async ({ app, page, demoAccount }) => {
  await app.restoreSession(demoAccount);
  await page.goto('consumption');
  await app.selectBar(2);
  await app.captureScreen('consumption-hour-selected');
  await app.selectOption('consumption:granularity.day');
  await app.pressButton('consumption:period.previous');
  await app.captureScreen('consumption-missing-day');
  await app.selectOption('consumption:granularity.month');
  await app.pressButton('consumption:period.previous');
  await app.captureScreen('consumption-year');
  await app.pressButton('consumption:period.choose', { name: '' });
  await app.captureSheet('consumption-picker');
  await page.getByRole('dialog').getByRole('button', { name: '2026' }).last().click();
  await app.captureScreen('consumption-month');
  await app.openTab('Analysis');
  await app.pressButton('analysis:picker.open', { month: '' });
  await app.captureSheet('analysis-picker');
});

test('four-digit amounts over the budget', async ({ app, page, server, account }) => {
  const limits = { monthlyBudgetEur: 1200, dailyThresholdKWh: 300, budgetAlertOn: true, thresholdAlertOn: true };
  await account.api.put('/budget-settings', limits);
  await account.api.put('/comparison-tariff', { kind: 'base', baseRate: 0.16, standingChargeMonthly: 15 });
  await addConstantLoad(server, account, { firstDate: '2026-11-01', dayCount: 77, kWh: 28 });
  await server.control.post('/peers', { homeId: account.homeId, count: 20 });
  await app.restoreSession(account);
  await captureTabsAndAssessment({ app, page }, 'large');
  await page.goto('alerts');
  await app.captureScreen('alerts-large');
});

test('partial readings', async ({ app, page, server, account }) => {
  await account.api.put('/budget-settings', { monthlyBudgetEur: 60, budgetAlertOn: true, thresholdAlertOn: false });
  await addConstantLoad(server, account, { firstDate: '2026-12-20', dayCount: 24, kWh: 0.5 });
  await server.control.post('/readings', { homeId: account.homeId, dailyTotals: [{ date: '2027-01-16', kWh: 14 }] });
  await app.restoreSession(account);
  await captureTabsAndAssessment({ app, page }, 'partial');
});
