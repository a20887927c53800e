/** Playwright's global setup. */
import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY, SERVER_EXECUTABLE } from './paths';

/** Builds the dev server and the app. E2E_REUSE_BUNDLE=1 keeps the app's previous build. */
export default function buildPrograms() {
  const options = { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] };
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_EXECUTABLE, './dev'], options);
  if (!process.env.E2E_REUSE_BUNDLE) execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], options);
}
