import { buildMeterFile, METER_REF } from '../support/meter';
import { test } from './support/test';

const PROFILE_SCREENS = { home: 'settings.home', password: 'password.title', privacy: 'privacy.title' };
const PROFILE_SHEETS = {
  language: 'language.title',
  export: 'export.title',
  'sign-out': 'signOut.action',
  deletion: 'deletion.action',
};
const METER = {
  imported: { generatedRange: { from: '2027-01-10', to: '2027-01-17' } },
  activationDate: '2027-01-10',
  offpeakHours: 'HC (22H30-6H30)',
};

test('profile and its sheets', async ({ app, page, demoAccount }) => {
  await app.restoreSession(demoAccount);
  await page.goto('profile');
  await app.captureScreen('profile');
  for (const [name, key] of Object.entries(PROFILE_SCREENS)) {
    await app.pressButton(`account:${key}`);
    await app.captureScreen(`profile-${name}`);
    await app.pressButton('actions.back');
  }
  for (const [name, key] of Object.entries(PROFILE_SHEETS)) {
    await app.pressButton(`account:${key}`);
    await app.captureSheet(`profile-${name}`);
    await app.pressButton('actions.close');
  }

  await page.evaluate(() => globalThis.fakePushGateway.setPermissionState('denied'));
  await app.pressButton('account:settings.budget');
  await app.fillField('budget:budget.label', '0');
  await app.pressButton('actions.save');
  await app.captureScreen('budget-invalid-notifications-denied');
});

test('tariff editor', async ({ app, page, demoAccount }) => {
  await app.restoreSession(demoAccount);
  await page.goto('tariff');
  await app.pressButton('tariff:history.addEarlier');
  await app.captureScreen('tariff-earlier-price');
  await app.pressButton('actions.back');
  await app.pressButton('tariff:history.current');
  await app.pressButton('tariff:deletion.action');
  await app.captureSheet('tariff-deletion');
  await app.pressButton('actions.cancel');
  await app.pressButton('actions.back');
  await app.pressButton('tariff:editor.current');
  await app.captureScreen('tariff-editor');
  await app.pressButton('tariff:windows.add');
  await app.pressButton('tariff:windows.showConditions');
  await app.selectOption('tariff:seasons.summer');
  await app.captureScreen('tariff-editor-seasons');
});

test('meter link', async ({ app, page, server, account }) => {
  await server.control.put(`/meters/${METER_REF}`, METER);
  await app.restoreSession(account);
  await page.goto('meter-link');
  await app.pressButton('meter:form.submit');
  await app.captureScreen('meter-link-invalid');

  const { authorizationUrl } = await account.api.put('/meter-link', { meterRef: METER_REF, consentGranted: true });
  await page.reload();
  await app.captureScreen('meter-link-pending');

  await page.request.post(authorizationUrl, { form: { meterRef: METER_REF, decision: 'share' } });
  await app.waitForText('meter:link.historyComplete');
  await app.captureScreen('meter-link-active');
  await app.pressButton('meter:unlink.action');
  await app.captureSheet('meter-link-removal');
  await app.pressButton('actions.cancel');

  await server.control.put(`/meters/${METER_REF}/fault`, { status: 403, body: '{"error":"ADAM-DC-0007"}' });
  await server.control.post(`/meters/${METER_REF}/sync`);
  await app.waitForText('meter:link.error.message');
  await app.captureScreen('meter-link-failing');
  await app.pressButton('actions.back');
  await app.captureScreen('dashboard-meter-failing');

  await server.control.put(`/meters/${METER_REF}/fault`, {});
  await server.control.delete(`/meters/${METER_REF}/consent`);
  await server.control.post(`/meters/${METER_REF}/sync`);
  await app.waitForText('meter:prompt.revoked.title');
  await app.captureScreen('dashboard-meter-revoked');
  await app.pressButton('meter:prompt.revoked.title');
  await app.waitForText('meter:link.revoked.title');
  await app.captureScreen('meter-link-revoked');
});

test('file import', async ({ app, page, account }) => {
  await app.restoreSession(account);
  await page.goto('import');
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButton('meter:import.choose');
  const chooser = await chooserPromise;
  await chooser.setFiles([
    buildMeterFile({ firstDate: '2026-11-02', dayCount: 50 }),
    buildMeterFile({ firstDate: '2027-01-04', dayCount: 7, meterRef: '99999999999999' }),
    { name: 'Address book.csv', mimeType: 'text/csv', buffer: Buffer.from('name;town\nA;Nantes') },
  ]);
  await app.captureSheet('import-other-meter');
  await app.pressButton('meter:mismatch.cancel');
  await app.captureScreen('import-results');
  await app.pressButton('meter:ranges.remove', { range: '' });
  await app.captureSheet('import-removal');
});
