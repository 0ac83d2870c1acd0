const shipped = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...shipped,
  platforms: [...shipped.platforms, 'web'],
  web: { output: 'single' },
  // This project only serves JavaScript. Native builds and route types come from the root's.
  plugins: [],
  experiments: {},
};
