/** Stand-ins for the phone services that a browser lacks. */
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';

const POPUP_POLL_INTERVAL_MS = 200;

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const consentBrowser = {
  /** A browser cannot follow the redirect to `voltine://`, so this resolves to null once the popup is closed. */
  openConsentPage(url) {
    const popup = window.open(url, 'consent', 'popup,width=420,height=720');
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        if (popup && !popup.closed) return;
        clearInterval(timer);
        resolve(null);
      }, POPUP_POLL_INTERVAL_MS);
    });
  },
};

export const browserServices = {
  secureStorage,
  consentBrowser,
  files: browserFiles,
  DateTimeInput: BrowserDateTimeInput,
};
