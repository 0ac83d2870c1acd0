const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RECEIVER = 'app.notifee.core.RebootBroadcastReceiver';

/**
 * Some phones drop an app's alarms when it is updated. Notifee sets them again after a reboot, and
 * this has the same receiver do so after an update.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER);
    const action = { $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } };
    application.receiver = [
      ...others,
      {
        $: { 'android:name': RECEIVER, 'android:exported': 'false' },
        'intent-filter': [{ action: [action] }],
      },
    ];
    return mod;
  });
