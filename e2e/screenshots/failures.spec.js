import { expect } from '@playwright/test';

import { findDevice } from '../support/devices';
import { test } from './support/test';

test.beforeEach(({ app, demoAccount }) => app.restoreSession(demoAccount));

test.describe(() => {
  // React logs every error that a boundary catches.
  test.use({ expectedConsolePattern: /TypeError/ });

  test('a rendering error', async ({ app, page, server }) => {
    await page.route(`${server.apiUrl}/dashboard`, (route) => route.fulfill({ json: {} }));
    await page.goto('/');
    await app.waitForText('crash.message');
    await app.captureScreen('crash');
  });
});

test('an expired session', async ({ app, page, demoAccount }) => {
  await demoAccount.api.post('/auth/logout');
  await page.goto('/');
  await app.waitForText('auth:signIn.sessionExpired');
  await app.captureScreen('sign-in-session-expired');
});

test('a schedule that did not run', async ({ app, page, demoAccount }) => {
  const { id: deviceId } = await findDevice(demoAccount, 'Office radiator');
  const listFailedRuns = async () => (await demoAccount.api.get(`/schedules?deviceId=${deviceId}`)).failedRuns;
  // This device is unreachable, and the schedule contains the current time.
  await demoAccount.api.post('/schedules', { deviceId, days: [7], start: '18:00', end: '20:00', action: 'on' });
  await expect.poll(listFailedRuns).toHaveLength(1);
  await page.goto(`devices/${deviceId}`);
  await app.waitForText('schedules:failedRun.title');
  await app.captureScreen('device-schedule-failed');
});

test('a server without a broker', async ({ app, page, server }) => {
  const features = { ...(await server.api.get('/features')), devices: false };
  await page.route(`${server.apiUrl}/features`, (route) => route.fulfill({ json: features }));
  await page.goto('devices');
  await app.waitForText('devices:notConfigured.title');
  await app.captureScreen('devices-not-configured');
});
