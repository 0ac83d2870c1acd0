const path = require('node:path');

const asset = (name) => path.join(__dirname, 'assets', name);
const notifeeFolder = path.dirname(require.resolve('@notifee/react-native/package.json'));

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
  },
  android: {
    package: APP_ID,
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
