import { findDevice, getDeviceCard } from '../support/devices';
import { test } from './support/test';

const DEVICE_NAMES = [
  'Hot water tank',
  'Bedroom radiator',
  'Car charger',
  'Solar panels',
  'Battery',
  'Office radiator',
];
const LONG_NAME = 'Chauffe-eau thermodynamique de la buanderie du sous-sol';

test.beforeEach(({ app, demoAccount }) => app.restoreSession(demoAccount));

test('each type of device', async ({ app, page }) => {
  await page.goto('devices');
  for (const name of DEVICE_NAMES) {
    await getDeviceCard(page, name).click();
    await app.captureScreen(`device-${name.toLowerCase().replaceAll(' ', '-')}`);
    await app.pressButton('actions.back');
  }
});

test('schedule editor', async ({ app, page }) => {
  await page.goto('devices');
  await getDeviceCard(page, 'Living room').click();
  await app.pressButton('schedules:add');
  await app.captureSheet('schedule-new');
  await app.fillField('schedules:editor.start', '21:00');
  await app.waitForText('schedules:editor.nextDay');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await app.captureSheet('schedule-overlap');
  await app.selectOption('schedules:editor.once');
  await app.captureSheet('schedule-once');
  await app.pressButton('actions.close');
  await app.captureSheet('schedule-discard');
});

test('a device with a long name', async ({ app, page, server, demoAccount }) => {
  const { id } = await findDevice(demoAccount, 'Hot water tank');
  await demoAccount.api.patch(`/devices/${id}`, { name: LONG_NAME });
  await page.goto('suggestions');
  const card = page.getByRole('group', { name: LONG_NAME });
  await card.getByRole('button', { name: app.translateKey('suggestions:accept.action') }).click();
  await app.waitForText('suggestions:accepted.predicted');
  await app.captureScreen('suggestions-accepted');

  await page.goto(`devices/${id}`);
  await app.captureScreen('device-long-name');
  await app.pressButton('schedules:suggested');
  await app.captureSheet('schedule-edit');
  await app.pressButton('schedules:delete.action');
  await app.captureSheet('schedule-deletion');
  await app.pressButton('actions.delete');
  await app.waitForText('schedules:finalState.title');
  await app.captureSheet('schedule-final-state');

  await page.reload();
  await app.pressButton('devices:edit.title');
  await app.captureScreen('device-settings');
  await app.pressButton('devices:remove.action');
  await app.captureSheet('device-removal');

  // The server's own timeout takes 10 s.
  await page.route(`${server.apiUrl}/devices/${id}/command`, (route) =>
    route.fulfill({ status: 504, json: { code: 'command_not_confirmed' } }),
  );
  await page.goto('devices');
  await app.getControl('switch', LONG_NAME).click();
  await app.waitForText('devices:errors.command_not_confirmed');
  await app.captureScreen('devices-command-timeout');
});

test('connections and the live reader', async ({ app, page }) => {
  await page.goto('connections');
  await app.pressButton('connections:create.title');
  await app.captureScreen('connection-new');
  await app.pressButton('connections:create.submit');
  await app.waitForText('connections:status.connectedMessage');
  await app.captureScreen('connection-created');
  await app.pressButton('actions.done');
  await app.pressButton('connections:protocols.evcc.name');
  await app.captureScreen('connection');
  await app.pressButton('connections:revoke.action');
  await app.captureSheet('connection-revocation');

  await page.goto('add-device');
  await app.pressButton('devices:add.submit');
  await app.captureScreen('add-device-invalid');

  await page.goto('live-reader');
  await app.pressButton('connections:reader.use');
  await app.waitForText('connections:reader.stop.action');
  await app.captureScreen('live-reader-started');
});
