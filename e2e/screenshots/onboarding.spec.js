import { CREDENTIALS } from '../support/accounts';
import { test } from './support/test';

const LONG_EMAIL = 'the.household.with.a.long.address@mail.example.com';

test('sign-in and password reset', async ({ app, page }) => {
  await page.goto('/');
  await app.captureScreen('welcome');
  await app.pressButton('auth:signIn.action');
  await app.captureScreen('sign-in');
  await app.fillField('auth:email', LONG_EMAIL);
  await app.fillField('auth:password', CREDENTIALS.password);
  await app.pressButton('controls.showCharacters');
  await app.pressButton('auth:signIn.action');
  await app.waitForText('auth:errors.invalid_credentials');
  await app.captureScreen('sign-in-refused');
  await app.pressButton('auth:signIn.forgotPassword');
  await app.captureScreen('password-forgotten');
  await app.pressButton('auth:forgot.action');
  await app.waitForText('auth:reset.title');
  await app.captureScreen('password-reset');
});

test('sign-up and onboarding', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('auth:signUp.action');
  await app.captureScreen('sign-up');
  await app.pressButton('auth:signUp.action');
  await app.captureScreen('sign-up-invalid');
  await app.fillField('auth:email', LONG_EMAIL);
  await app.fillField('auth:password', CREDENTIALS.password);
  await app.pressButton('auth:signUp.action');

  await app.pressButton('actions.continue');
  await app.captureScreen('onboarding-home-invalid');
  await app.fillField('home:surfaceM2', '96');
  await app.fillField('home:postcode', '44300');
  await app.captureScreen('onboarding-home');
  await app.pressButton('actions.continue');

  await app.waitForText('onboarding:tariff.title');
  await app.captureScreen('onboarding-tariff-base');
  await app.selectOption('tariff:kinds.peak_offpeak');
  await app.fillField('tariff:peakRate', '25,16');
  await app.fillField('tariff:offpeakRate', '0,17');
  await app.fillField('tariff:standingChargeMonthly', '15,50');
  await app.pressButton('actions.continue');
  await app.captureScreen('onboarding-tariff-invalid');
  await app.fillField('tariff:peakRate', '0,2516');
  await app.pressButton('actions.continue');

  await app.waitForText('meter:step.skip');
  await app.captureScreen('onboarding-meter');
  await app.pressButton('meter:step.skip');
  await app.openTab('Profile');
  await app.captureScreen('profile-long-email');
});

test('empty states of a new account', async ({ app, page, account }) => {
  await app.restoreSession(account);
  await page.goto('/');
  for (const tab of ['Dashboard', 'Consumption', 'Analysis', 'Devices']) {
    await app.openTab(tab);
    await app.captureScreen(`${tab.toLowerCase()}-empty`);
  }
  for (const path of ['alerts', 'budget', 'assessments', 'suggestions', 'add-device', 'connections', 'live-reader']) {
    await page.goto(path);
    await app.captureScreen(`${path}-empty`);
  }
});
