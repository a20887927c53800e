/**
 * Generates the iOS and Android projects in a temporary copy of the app. Checks the release projects' permissions, and
 * that the development projects need no Firebase.
 */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./expoProject');

const PROJECT_FILES = ['package.json', 'app.config.js', 'assets', 'dev/package.json', 'dev/app.config.js'];
// Libraries add POST_NOTIFICATIONS and the network-state permissions later, when Gradle merges their manifests.
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'];
const EXPECTED_IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription'];
// The local-network key is expo-dev-client's, and its build phase removes it from a release build.
const IOS_PERMISSION_PATTERN = /(NS(?!LocalNetwork)\w+UsageDescription)/g;

const directory = createTemporaryDirectory();

/** Returns the sorted first groups of the matches of `pattern` in the generated file at `filePath`. */
function listMatches(filePath, pattern) {
  const content = fs.readFileSync(path.join(directory, filePath), 'utf8');
  return [...content.matchAll(pattern)].map((match) => match[1]).sort();
}

for (const name of PROJECT_FILES)
  fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));

// Prebuild needs Firebase's files to exist, and none of their keys.
const variables = { GOOGLE_SERVICES_JSON: 'google-services.json', GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist' };
fs.writeFileSync(path.join(directory, variables.GOOGLE_SERVICES_JSON), '{}');
fs.writeFileSync(path.join(directory, variables.GOOGLE_SERVICES_PLIST), '<plist version="1.0"><dict/></plist>');

runExpo(['prebuild', '--no-install'], { directory, variables });

const androidPermissions = listMatches(
  'android/app/src/main/AndroidManifest.xml',
  /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
);
assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);

for (const fileName of [
  'Info.plist',
  'Supporting/en.lproj/InfoPlist.strings',
  'Supporting/fr.lproj/InfoPlist.strings',
]) {
  assert.deepEqual(listMatches(`ios/Voltine/${fileName}`, IOS_PERMISSION_PATTERN), EXPECTED_IOS_PERMISSIONS);
}

runExpo(['prebuild', 'dev', '--no-install'], { directory });
for (const filePath of ['dev/android/app/build.gradle', 'dev/ios/Voltine/AppDelegate.swift']) {
  assert.deepEqual(listMatches(filePath, /(firebase)/gi), []);
}

console.log('Generated the release and development projects for iOS and Android');
