import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BELLS } from '../../src/domain/sound/bell';
import { getAndroidOptions } from '../../src/platform/notifications/notification-options';
import { listLibraryManifestPaths } from './android-libraries';
import { setUpPrebuild } from './prebuild';
import { readText } from './read-text';
import { PROJECT_DIRECTORY } from './run-command';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/timer-widgets/android/src/main');

const directory = setUpPrebuild('android');
const appDirectory = path.join(directory, 'android/app/src/main');
const manifestPath = path.join(appDirectory, 'AndroidManifest.xml');

async function readComponent(tag: 'activity' | 'receiver' | 'service', className: string) {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  return application[tag]?.find(({ $ }) => $['android:name'] === className);
}

// `readAndroidManifestAsync` rejects the empty manifest that some libraries have.
async function readPermissions(file: string) {
  const document = await XML.readXMLAsync({ path: file });
  return (document as AndroidConfig.Manifest.AndroidManifest).manifest['uses-permission'] ?? [];
}

function buildNamedElements(...names: string[]) {
  return names.map((name) => ({ $: { 'android:name': name } }));
}

test('links the module of the widget and the tile', () => {
  expect(listLibraryManifestPaths()).toContain(path.join(MODULE_DIRECTORY, 'AndroidManifest.xml'));
});

test('names only classes that the module has', async () => {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  const { activity = [], receiver = [], service = [] } = application;
  const sourcePaths = [...activity, ...receiver, ...service]
    .map(({ $ }) => $['android:name'])
    .filter((className) => className.startsWith('focustimer.surfaces.'))
    .map((className) => path.join(MODULE_DIRECTORY, 'java', ...className.split('.')) + '.kt');

  expect(sourcePaths.map(existsSync)).toEqual([true, true, true, true]);
});

test.each(BELLS)('has the notification sound of the %s', (bell) => {
  expect(existsSync(path.join(appDirectory, `res/raw/alert_${bell}.wav`))).toBe(true);
});

test('declares the widget', async () => {
  const actions = ['android.appwidget.action.APPWIDGET_UPDATE', 'android.intent.action.TIME_SET'];

  expect(await readComponent('receiver', 'focustimer.surfaces.TimerWidgetProvider')).toMatchObject({
    'intent-filter': [{ action: buildNamedElements(...actions) }],
    'meta-data': buildNamedElements('android.appwidget.provider'),
  });
});

test('declares the tile, to which only the system may bind', async () => {
  expect(await readComponent('service', 'focustimer.surfaces.TimerTileService')).toMatchObject({
    $: { 'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE' },
    'intent-filter': [
      { action: buildNamedElements('android.service.quicksettings.action.QS_TILE') },
    ],
  });
});

test('accepts commands from no other app', async () => {
  const receiver = await readComponent('receiver', 'focustimer.surfaces.RefreshReceiver');

  expect(receiver?.$['android:exported']).toBe('false');
});

test('refreshes the notifications after a reboot, an app update, travel or a new language', async () => {
  const actions = [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.LOCALE_CHANGED',
  ];

  expect(await readComponent('receiver', 'focustimer.surfaces.RefreshReceiver')).toMatchObject({
    'intent-filter': [{ action: buildNamedElements(...actions) }],
  });
});

test('has one foreground service, for media playback', async () => {
  const { service = [] } = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));

  expect(service.filter(({ $ }) => 'android:foregroundServiceType' in $)).toMatchObject([
    {
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    },
  ]);
});

test("replaces notify-kit's exact-alarm permission with one that ends at API 32", async () => {
  expect(await readPermissions(manifestPath)).toContainEqual({
    $: {
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
      'tools:node': 'replace',
    },
  });
});

test('declares the activity that a tap on a notification opens', async () => {
  const className = getAndroidOptions('session').pressAction!.launchActivity!;

  expect(await readComponent('activity', className)).toBeDefined();
});

test('declares only the permissions that it uses, those of its libraries included', async () => {
  const manifestPaths = [manifestPath, ...listLibraryManifestPaths().filter(existsSync)];
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test.each(['en', 'de', 'es', 'ja'])('offers %s as a per-app language', (language) => {
  const localeConfig = readFileSync(path.join(appDirectory, 'res/xml/locales_config.xml'), 'utf8');

  expect(localeConfig).toContain(`android:name="${language}"`);
});

test('keeps the layout left to right', () => {
  const strings = readFileSync(path.join(appDirectory, 'res/values/strings.xml'), 'utf8');

  expect(strings).toMatch(/name="ExpoLocalization_supportsRTL"[^>]*>false</);
});

describe('audio', () => {
  test.each(['RECORD_AUDIO', 'CentralizedForegroundService'])('declares no %s', (name) => {
    expect(readText(directory, 'android/app/src/main/AndroidManifest.xml')).not.toContain(name);
  });

  test.each(['FFmpeg', 'StaticExternalLibs'])('builds without %s', (libraryName) => {
    expect(readText(directory, 'android/gradle.properties')).toContain(
      `disableAudioapi${libraryName}=true`,
    );
  });
});
