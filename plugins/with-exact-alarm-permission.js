const { withAndroidManifest } = require('expo/config-plugins');

/** From API 33 the app holds USE_EXACT_ALARM, so it limits the permission that notify-kit declares. */
module.exports = function withExactAlarmPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-permission'].push({
      $: {
        'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
        'android:maxSdkVersion': '32',
        'tools:node': 'replace',
      },
    });
    return manifestConfig;
  });
};
