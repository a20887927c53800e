import { addConstantLoad, DECEMBER_LOAD } from './support/constantLoad';
import { openTab, signIn } from './support/navigation';
import { expect, test } from './support/test';

async function openDecemberAssessment(page, account) {
  await signIn(page, account);
  await openTab(page, 'Analysis');
  await page.getByRole('button', { name: 'Monthly assessments' }).click();
  await page.getByRole('button', { name: /^December €/ }).click();
}

test('an assessment gives the total and the change from the previous month', async ({ page, server, account }) => {
  await addConstantLoad(server, account, { firstDate: '2026-11-01', dayCount: 30, kWh: 0.4 });
  await addConstantLoad(server, account, DECEMBER_LOAD);

  await openDecemberAssessment(page, account);

  await expect(page.getByRole('group', { name: '+29% vs November' })).toBeVisible();
  await expect(page.getByText('€83.08').filter({ visible: true })).toBeVisible();
});

test('a month with 19 days of readings has partial data', async ({ page, server, account }) => {
  await addConstantLoad(server, account, { ...DECEMBER_LOAD, dayCount: 19 });

  await openDecemberAssessment(page, account);

  await expect(page.getByText('Only 19 days of this month have full readings')).toBeVisible();
  await expect(page.getByText('Partial data', { exact: true })).toBeVisible();
});

test('marking advice as done stores the mark', async ({ page, server, account }) => {
  await addConstantLoad(server, account, DECEMBER_LOAD);
  await openDecemberAssessment(page, account);

  await page.getByRole('checkbox').first().click();

  await expect(page.getByText(/^1 of \d done$/)).toBeVisible();
  const { items } = await account.api.get('/assessments');
  expect(items[0].advice[0].done).toBe(true);
});
