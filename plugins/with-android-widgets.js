const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android identifies a placed widget or tile by its class name, so the package of version 1 stays.
const PACKAGE_NAME = 'focustimer.surfaces';

function buildIntentFilter(...actionNames) {
  return [{ action: actionNames.map((name) => ({ $: { 'android:name': name } })) }];
}

const COMPONENTS_BY_TAG = {
  activity: [
    {
      $: {
        'android:name': `${PACKAGE_NAME}.OpenSessionActivity`,
        // The system starts it for a long press on the tile.
        'android:exported': 'true',
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
      },
      'intent-filter': buildIntentFilter(
        'android.service.quicksettings.action.QS_TILE_PREFERENCES',
      ),
    },
  ],
  receiver: [
    {
      $: { 'android:name': `${PACKAGE_NAME}.RefreshReceiver`, 'android:exported': 'false' },
      // A reboot and an app update both remove the session notification.
      // A change of the time zone moves the reminders, and one of the language changes all text.
      'intent-filter': buildIntentFilter(
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
        'android.intent.action.TIMEZONE_CHANGED',
        'android.intent.action.LOCALE_CHANGED',
      ),
    },
    {
      $: { 'android:name': `${PACKAGE_NAME}.TimerWidgetProvider`, 'android:exported': 'false' },
      'intent-filter': buildIntentFilter(
        'android.appwidget.action.APPWIDGET_UPDATE',
        'android.intent.action.TIME_SET',
      ),
      'meta-data': [
        {
          $: {
            'android:name': 'android.appwidget.provider',
            'android:resource': '@xml/timer_widget_info',
          },
        },
      ],
    },
  ],
  service: [
    {
      $: {
        'android:name': `${PACKAGE_NAME}.TimerTileService`,
        'android:exported': 'true',
        'android:icon': '@drawable/notification_icon',
        'android:label': '@string/timer_name',
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
      },
      'intent-filter': buildIntentFilter('android.service.quicksettings.action.QS_TILE'),
      'meta-data': [
        {
          $: {
            'android:name': 'android.service.quicksettings.TOGGLEABLE_TILE',
            'android:value': 'true',
          },
        },
      ],
    },
  ],
};

/** Declares the components of modules/timer-widgets in the app's manifest. */
module.exports = function withAndroidWidgets(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const [tag, components] of Object.entries(COMPONENTS_BY_TAG)) {
      const otherComponents = (application[tag] ?? []).filter(
        ({ $ }) => !$['android:name'].startsWith(PACKAGE_NAME),
      );
      application[tag] = [...otherComponents, ...components];
    }
    return manifestConfig;
  });
};
