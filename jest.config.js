const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship code which Node can't run as it is. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  'standard-navigation',
  'lucide-react-native',
];

/** Tests that need a phone end in .tsx, and run once as each platform. */
const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/(src|test)/**/*.test.tsx'],
  moduleNameMapper,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/(src|test)/**/*.test.ts'],
      moduleNameMapper,
    },
    onPlatform('ios'),
    onPlatform('android'),
  ],
};
