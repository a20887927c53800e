/** Runs the dev server for one test. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';

import { createHttpClient } from './httpClient';
import { ROOT_DIRECTORY, SERVER_EXECUTABLE } from './paths';

/** The time at which the server's and the browser's clocks start, a Sunday evening. */
export const START_TIME = '2027-01-17T18:41:00+01:00';

const READY_LINE_PATTERN = /^API on (?<apiUrl>\S+), control routes on (?<controlUrl>\S+)$/;

function waitForUrls(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The dev server exited with code ${exitCode}`)));
    readline.createInterface({ input: child.stdout }).on('line', (line) => {
      const match = READY_LINE_PATTERN.exec(line);
      if (match) resolve(match.groups);
    });
  });
}

/** Starts a dev server on free loopback ports, with its own database and demo home. */
export async function startDevServer() {
  const flags = ['-temporary-database', '-address=127.0.0.1:0', '-control-port=0', `-start-time=${START_TIME}`];
  const child = spawn(SERVER_EXECUTABLE, flags, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  const { apiUrl, controlUrl } = await waitForUrls(child);

  async function stop() {
    child.kill();
    await exit;
  }

  return { apiUrl, api: createHttpClient(apiUrl), control: createHttpClient(controlUrl), stop };
}
