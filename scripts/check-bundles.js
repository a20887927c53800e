/** Exports the iOS and Android release bundles and checks their content and size. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory, runExpo } = require('./expoProject');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_SIZE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing|node_modules\/(react-native-web|react-dom|msw))\//;

const outputDirectory = createTemporaryDirectory();
const readOutputJson = (filePath) => JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'));

runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
  variables: { EXPO_PUBLIC_API_URL: 'https://api.voltine.invalid' },
});

for (const platform of PLATFORMS) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson(`${bundlePath}.map`);
  const sizeBytes = fs.statSync(path.join(outputDirectory, bundlePath)).size;
  console.log(`${platform}: ${sources.length} modules, ${sizeBytes} bytes`);

  assert.equal(path.extname(bundlePath), '.hbc', `The ${platform} bundle is not Hermes bytecode`);
  assert.ok(sources.includes('/src/App.jsx'), `/src/App.jsx is missing from the ${platform} source map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, []);
  assert.ok(sizeBytes < MAX_BUNDLE_SIZE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`);
}
