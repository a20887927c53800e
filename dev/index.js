/** Development entry point: starts the same app with stand-ins for Firebase, push and what a browser lacks. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { nativeServices } from '@/services/nativeServices';

import { browserServices } from './browser/browserServices';
import { fakeCrashReporter } from './fakes/crashReporter';
import { createFakePushGateway } from './fakes/pushGateway';

const API_PORT = 8080;
const isBrowser = Platform.OS === 'web';

/** Returns the address of the dev server, which runs on the computer that serves the bundle. */
function getDefaultApiUrl() {
  const hostname = isBrowser ? window.location.hostname : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
  return `http://${hostname}:${API_PORT}`;
}

const services = {
  ...nativeServices,
  ...(isBrowser && browserServices),
  // Each end-to-end test starts its own server and sets `testApiUrl`.
  apiUrl: globalThis.testApiUrl ?? (process.env.EXPO_PUBLIC_API_URL || getDefaultApiUrl()),
  crashReporter: fakeCrashReporter,
  pushGateway: createFakePushGateway(),
};

// End-to-end tests and the debugger's console drive the fake through this global.
globalThis.fakePushGateway = services.pushGateway;

registerRootComponent(function Root() {
  return <App services={services} />;
});
