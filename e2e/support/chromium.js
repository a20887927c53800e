/** Locates the browser for the end-to-end tests. */
const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ENV_FILE = path.resolve(__dirname, '../../.env');

/** Returns CHROMIUM_PATH from the environment or .env, else the first Chromium on PATH. */
function findChromium() {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH in .env.');
  return executablePath;
}

module.exports = { findChromium };
