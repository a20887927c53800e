import { findDevice, openDevice } from './support/devices';
import { signIn } from './support/navigation';
import { expect, test } from './support/test';

const MONDAY_NIGHT = { days: [1], start: '22:00', end: '02:00', action: 'on' };

/** Opens the demo home's water heater, after giving it `schedule` if there is one. */
async function openWaterHeater(page, account, schedule) {
  const { id } = await findDevice(account, 'Hot water tank');
  if (schedule) await account.api.post('/schedules', { ...schedule, deviceId: id });
  await signIn(page, account);
  await openDevice(page, 'Hot water tank');
}

async function fillNewSchedule(page, start, end) {
  await page.getByRole('button', { name: 'Add schedule' }).click();
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
}

test('acceptance 8: Monday 01:00–03:00 is blocked by Monday 22:00–02:00', async ({ page, demoAccount }) => {
  await openWaterHeater(page, demoAccount, MONDAY_NIGHT);
  await fillNewSchedule(page, '02:00', '03:00');
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('button', { name: 'Save schedule' })).toBeEnabled();

  await page.getByLabel('Start', { exact: true }).fill('01:00');

  await expect(page.getByText('Overlaps Monday 22:00–02:00.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save schedule' })).toBeDisabled();
});

test('a schedule that contains the current time switches the device on', async ({ page, demoAccount }) => {
  await openWaterHeater(page, demoAccount);
  await fillNewSchedule(page, '18:00', '20:00');

  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByRole('switch', { name: 'Power' })).toBeChecked();
  await expect(page.getByText('Next: ends at 20:00')).toBeVisible();
});

test('deleting the last "on" schedule leaves the water heater on', async ({ page, demoAccount }) => {
  await openWaterHeater(page, demoAccount, MONDAY_NIGHT);
  await page.getByRole('button', { name: '22:00–02:00' }).click();
  await page.getByRole('button', { name: 'Delete schedule' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('radio', { name: 'Leave it on' }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No schedules yet')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Power' })).toBeChecked();
});
