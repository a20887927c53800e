/** Locations of the programs under test. */
import path from 'node:path';

/** The repository's root. */
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The compiled dev server. */
export const SERVER_EXECUTABLE = path.join(ROOT_DIRECTORY, 'server/bin/dev');

/** The browser build of the dev entry point. */
export const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** The output of `npm run screenshots`. */
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
