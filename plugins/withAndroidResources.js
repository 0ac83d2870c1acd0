const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `res/`, beside this file, into the Android project.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      await fs.cp(path.join(__dirname, 'res'), resources, { recursive: true });
      return mod;
    },
  ]);
