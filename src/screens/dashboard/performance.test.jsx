import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { useDeviceCommand } from '@/hooks/useDeviceCommand';
import { getLatestSocket } from '@/testing/fakeServices';
import { RADIATOR, THERMOSTAT, WATER_HEATER } from '@/testing/fixtures/devices';
import { DASHBOARD } from '@/testing/fixtures/tracking';
import { mockRoute, server, withholdReply } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

// A device card calls this hook once per render.
jest.mock('@/hooks/useDeviceCommand', () => ({
  useDeviceCommand: jest.fn(jest.requireActual('@/hooks/useDeviceCommand').useDeviceCommand),
}));

// Every start reads these, whichever screen it opens.
const SESSION_PATHS = ['/me', '/home', '/features'];

const findTankSwitch = (state) => screen.findByRole('switch', { name: WATER_HEATER.name, ...state });
const waitForStoredDashboard = () =>
  waitFor(async () => expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain('monthToDate'));

beforeEach(() => {
  mockRoute('get', '/dashboard', { ...DASHBOARD, devices: [THERMOSTAT, WATER_HEATER, RADIATOR] });
});

afterEach(() => {
  server.events.removeAllListeners();
});

test('renders the cached Dashboard before any request finishes', async () => {
  await renderApp();
  await waitForStoredDashboard();
  screen.unmount();
  mockRoute('get', '/*', withholdReply);

  await renderApp();

  expect(screen.getByText('€82.40')).toBeVisible();
});

test('loads the Dashboard with one request', async () => {
  const requestedPaths = [];
  server.events.on('request:start', ({ request }) => requestedPaths.push(new URL(request.url).pathname));

  await renderApp();

  await findTankSwitch();
  await waitForStoredDashboard();
  expect(requestedPaths.filter((path) => !SESSION_PATHS.includes(path))).toEqual(['/dashboard']);
});

test.each(['dashboard', 'devices'])("on the %s tab, a device event renders only that device's card", async (path) => {
  const { services } = await renderApp({ path });
  await findTankSwitch();
  const socket = getLatestSocket(services);
  const device = { ...WATER_HEATER, state: { on: true } };
  useDeviceCommand.mockClear();

  act(() => socket.onmessage({ data: JSON.stringify({ type: 'device', device }) }));

  await findTankSwitch({ checked: true });
  expect(useDeviceCommand.mock.calls.map(([{ id }]) => id)).toEqual([WATER_HEATER.id]);
});
