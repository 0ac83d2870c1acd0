const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android's own cloud backup stops altogether above 25 MB, so the rules in res/xml leave photos out.
 * They also leave out the `database` folder, where Notifee lists alarms that another phone wouldn't
 * have. Our database isn't there: expo-sqlite keeps it under `files`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
