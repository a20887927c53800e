/** The release configuration. dev/app.config.js derives the development one from it. */
const { version } = require('./package.json');

const APPLICATION_ID = 'app.voltine';
const BRAND_COLOR = '#FFDE1A';

const LOCATION_PURPOSES = {
  en: 'Voltine uses your location once to suggest your postcode. It never leaves your phone.',
  fr: 'Voltine utilise votre position une fois pour proposer votre code postal. Elle ne quitte pas votre téléphone.',
};

// Declared by the project template or by a library, for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Voltine',
  slug: 'voltine',
  scheme: 'voltine',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSES.en } },
    fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSES.fr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy the cached readings off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // React Native Firebase installs through Swift Package Manager, which needs dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PURPOSES) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSES.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00795C' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: BRAND_COLOR }],
    'expo-web-browser',
  ],
};
