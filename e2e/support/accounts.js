/** Prepares accounts through the API. */
import { createHttpClient } from './httpClient';

/** The credentials of the account that `createAccount` makes. */
export const CREDENTIALS = { email: 'home@example.com', password: 'test-password' };

/** €0.25 at peak and €0.17 from 22:00 to 06:00, without a standing charge. */
export const TARIFF = {
  kind: 'peak_offpeak',
  peakRate: 0.25,
  offpeakRate: 0.17,
  offpeakWindows: [{ start: '22:00', end: '06:00' }],
  standingChargeMonthly: 0,
};

const HOME = { type: 'house', surfaceM2: 96, occupants: 3, heating: 'electric', postcode: '35000' };

/** Signs in and returns the credentials, the token, the home's id and an API client. */
export async function connectAccount(server, credentials) {
  const { token } = await server.api.post('/auth/login', credentials);
  const api = createHttpClient(server.apiUrl, token);
  const home = await api.get('/home');
  return { ...credentials, token, homeId: home.id, api };
}

/** Creates an account that has finished onboarding with TARIFF and no meter. */
export async function createAccount(server) {
  const { token } = await server.api.post('/auth/signup', CREDENTIALS);
  const api = createHttpClient(server.apiUrl, token);
  await api.put('/home', HOME);
  await api.put('/tariff', { ...TARIFF, validFrom: '2020-01-01' });
  await api.patch('/me', { onboardingCompleted: true });
  return connectAccount(server, CREDENTIALS);
}
