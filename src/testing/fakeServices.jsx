/** The services of a screen test. */
import { TextInput, View } from 'react-native';

import { API_URL } from './mockApi';

/** Monday 18 January 2027, 18:41 in Paris. */
const NOW = new Date('2027-01-18T17:41:00Z');

/** Lets a test pick a time or a date with `fireEvent.changeText(screen.getByLabelText(label), value)`. */
function FakeDateTimeInput({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    </View>
  );
}

function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Returns a `PushGateway` of Jest mocks whose permission starts as `initialState`. `register` grants it. */
export function createMockPushGateway(initialState = 'undetermined') {
  const permissionState = jest.fn().mockResolvedValue(initialState);
  return {
    permissionState,
    register: jest.fn(async () => {
      permissionState.mockResolvedValue('granted');
      return 'push-token';
    }),
    onReceive: jest.fn(() => jest.fn()),
    onOpen: jest.fn(() => jest.fn()),
  };
}

/** Returns the last socket that the app opened through `services`. */
export const getLatestSocket = (services) => services.createWebSocket.mock.results.at(-1).value;

/** @returns {import('@/context/ServicesContext').Services} */
export function createFakeServices() {
  return {
    apiUrl: API_URL,
    clock: { now: () => NOW },
    createWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    secureStorage: createFakeSecureStorage(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    pushGateway: createMockPushGateway(),
    consentBrowser: { openConsentPage: jest.fn(async () => null) },
    files: { pickFiles: jest.fn(async () => []), shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() },
    location: { getCoordinates: jest.fn(async () => null) },
    DateTimeInput: FakeDateTimeInput,
  };
}
