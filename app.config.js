const path = require('node:path');

const asset = (name) => path.join(__dirname, 'assets', name);
const notifeeFolder = path.dirname(require.resolve('@notifee/react-native/package.json'));

const permissions = (...names) => names.map((name) => `android.permission.${name}`);

const APP_ID = 'app.loafclock';
const HONEY = '#FFC857';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Loafclock',
  slug: 'loafclock',
  scheme: 'loafclock',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    permissions: permissions(
      'CAMERA',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ),
    // Libraries ask for these, for features that we don't use. Writing to storage has to stay,
    // because the camera needs it on Android 9 and earlier.
    blockedPermissions: permissions(
      'FOREGROUND_SERVICE',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
    ),
    adaptiveIcon: {
      backgroundColor: HONEY,
      foregroundImage: asset('icon-foreground.png'),
      monochromeImage: asset('icon-monochrome.png'),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    './plugins/withAlarmsAfterUpdate',
    './plugins/withAndroidResources',
    './plugins/withBackupRules',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Loafclock uses the camera to photograph your bread.',
        photosPermission: 'Loafclock adds the photos that you choose to a bake.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: asset('icon-foreground.png'),
        imageWidth: 260,
        backgroundColor: HONEY,
        dark: { image: asset('icon-foreground.png'), backgroundColor: '#191310' },
      },
    ],
    [
      'expo-build-properties',
      {
        // Notifee ships its Android core inside its package, where Gradle doesn't look by itself.
        android: { extraMavenRepos: [path.join(notifeeFolder, 'android', 'libs')] },
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};
