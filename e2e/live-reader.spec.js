import { connectGateway } from './support/devices';
import { signIn } from './support/navigation';
import { expect, test } from './support/test';

// The simulated reader reports every 15 s, and a reading is the difference between two reports.
const FIRST_READING_TIMEOUT_MS = 60_000;

async function connectLiveReader(page, account) {
  await signIn(page, account);
  await page.getByRole('button', { name: 'Link my meter' }).click();
  await page.getByRole('button', { name: 'Use a live reader' }).click();
  await connectGateway(page, 'Zigbee2MQTT');
  await page.getByRole('button', { name: 'Use this reader' }).click();
}

test('a reader on a new connection delivers live readings', async ({ page, account }) => {
  test.slow();

  await connectLiveReader(page, account);

  await expect(page.getByText('Your readings are live')).toBeVisible({ timeout: FIRST_READING_TIMEOUT_MS });
});

test('a stopped reader is offered again', async ({ page, account }) => {
  await connectLiveReader(page, account);
  await page.getByRole('button', { name: 'Stop live readings' }).click();

  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Use this reader' })).toBeVisible();
});
