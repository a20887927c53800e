import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FEATURES } from '@/testing/fixtures/account';
import { METER_LINK } from '@/testing/fixtures/tracking';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const AUTHORIZATION_URL = 'https://enedis.test/authorize?state=single-use';
const PENDING_LINK = { ...METER_LINK, status: 'pending', lastSyncAt: null };

function renderLink(overrides) {
  mockRoute('get', '/meter-link', { ...METER_LINK, ...overrides });
  return renderApp({ path: 'meter-link' });
}

async function submitLinkForm({ meterRef = '0123 4567 8901 23', isAgreed = true, openConsentPage = jest.fn() } = {}) {
  const requests = mockRoute('put', '/meter-link', { ...PENDING_LINK, authorizationUrl: AUTHORIZATION_URL });
  const { user } = await renderApp({ path: 'meter-link', services: { consentBrowser: { openConsentPage } } });
  fireEvent.changeText(await screen.findByLabelText('Meter number (PRM)'), meterRef);
  if (isAgreed) await user.press(screen.getByRole('checkbox'));
  await user.press(screen.getByRole('button', { name: 'Continue to Enedis' }));
  return requests;
}

test('rejects a meter number that is not 14 digits', async () => {
  await submitLinkForm({ meterRef: '0123456789012' });

  expect(await screen.findByText('Enter the 14 digits of your meter number.')).toBeVisible();
});

test('sends nothing without the agreement', async () => {
  const requests = await submitLinkForm({ isAgreed: false });

  expect(await screen.findByText('We need your agreement to read your meter.')).toBeVisible();
  expect(requests).toEqual([]);
});

test('opens the consent page for the typed meter', async () => {
  const openConsentPage = jest.fn();

  const requests = await submitLinkForm({ openConsentPage });

  await waitFor(() => expect(openConsentPage).toHaveBeenCalledWith(AUTHORIZATION_URL));
  expect(requests[0].body).toEqual({ meterRef: '01234567890123', consentGranted: true });
});

test('shows the active link on return from the consent page', async () => {
  async function openConsentPage() {
    mockRoute('get', '/meter-link', METER_LINK);
    return 'voltine://meter-link?result=active';
  }

  await submitLinkForm({ openConsentPage });

  expect(await screen.findByText('Your meter is linked')).toBeVisible();
});

test('reports an expired consent page', async () => {
  await submitLinkForm({ openConsentPage: async () => 'voltine://meter-link?result=consent_expired' });

  expect(await screen.findByText('That Enedis page had expired. Please start again.')).toBeOnTheScreen();
});

test.each([
  ['pending', 'consent_denied', /You declined on the Enedis page/],
  ['error', 'not_meter_holder', /Enedis no longer lists you/],
  ['revoked', 'consent_revoked', /Link the meter again/],
])('explains a link that is %s with %s', async (status, errorCode, expected) => {
  await renderLink({ status, errorCode });

  expect(await screen.findByText(expected)).toBeVisible();
});

test("gives the last sync in the home's time zone", async () => {
  await renderLink();

  expect(await screen.findByText('18:05')).toBeVisible();
});

test("prefills the tariff with the contract's off-peak hours", async () => {
  const { user } = await renderLink({ suggestedOffpeakWindows: [{ start: '22:30', end: '06:30' }] });

  await user.press(await screen.findByRole('button', { name: 'Use these hours' }));

  expect(await screen.findByDisplayValue('22:30')).toBeOnTheScreen();
});

test.each([
  [/Keep my readings/, 'Unlink', 'false'],
  [/Erase my readings/, 'Unlink and erase', 'true'],
])('unlinks with the choice %s', async (choice, confirmLabel, eraseReadings) => {
  const requests = mockRoute('delete', '/meter-link');
  const { user } = await renderLink();
  await user.press(await screen.findByRole('button', { name: 'Unlink my meter' }));

  await user.press(screen.getByRole('radio', { name: choice }));
  await user.press(screen.getByRole('button', { name: confirmLabel }));

  await screen.findByLabelText('Meter number (PRM)');
  expect(requests[0].query).toEqual({ eraseReadings });
});

test('offers only the import on a server without Enedis and a broker', async () => {
  mockRoute('get', '/features', { ...FEATURES, meterLink: false, devices: false });
  await renderApp({ path: 'meter-link' });

  expect(await screen.findByText('Import a file')).toBeVisible();
  expect(screen.queryByLabelText('Meter number (PRM)')).toBeNull();
  expect(screen.queryByText('Use a live reader')).toBeNull();
});
