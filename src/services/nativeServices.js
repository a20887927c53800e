/** The services that the phone provides in every build. The entry points add the rest. */
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';

import { files } from './files';
import { location } from './location';
import { NativeDateTimeInput } from './NativeDateTimeInput';

const CONSENT_RETURN_URL = 'voltine://meter-link';

const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

const consentBrowser = {
  /** Opens `url` in the system browser. Resolves to the return URL, or to null if the user closes the page. */
  async openConsentPage(url) {
    const result = await WebBrowser.openAuthSessionAsync(url, CONSENT_RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};

export const nativeServices = {
  clock: { now: () => new Date() },
  createWebSocket: (url) => new WebSocket(url),
  secureStorage,
  consentBrowser,
  files,
  location,
  DateTimeInput: NativeDateTimeInput,
};
