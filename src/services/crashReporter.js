/** Firebase Crashlytics. Only the production entry point imports this module. */
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

// Creating the instance also installs the handlers for uncaught exceptions and unhandled rejections.
const crashlytics = getCrashlytics();

export const crashReporter = {
  /** @param {string | null} userId The only tag on a report. Null clears it. */
  setUserId: (userId) => setUserId(crashlytics, userId ?? ''),
  /** @param {Error} error Reported as non-fatal. */
  recordError: (error) => recordError(crashlytics, error),
};
