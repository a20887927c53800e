/** What the release checks share. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Creates a directory that is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'voltine-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the Expo CLI in `directory` with the additional environment `variables`. Throws if it fails. */
function runExpo(cliArguments, { directory = ROOT_DIRECTORY, variables }) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: directory,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = { ROOT_DIRECTORY, createTemporaryDirectory, runExpo };
