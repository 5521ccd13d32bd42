import { existsSync } from 'node:fs';
import path from 'node:path';

import release from '../../release.json';
import { setUpPrebuild } from './prebuild';
import { runAutolinking } from './run-command';
import { readXcodeTarget } from './xcode-targets';

const PHONE_APP = 'FocusTimer';
const WATCH_APP = 'FocusTimerWatch';
const COMPLICATIONS = 'FocusTimerComplications';

process.env.EAS_BUILD_IOS_BUILD_NUMBER = '42';
const directory = setUpPrebuild('ios');
const readTarget = (targetName: string) => readXcodeTarget(directory, targetName);

describe('the phone app', () => {
  test('embeds the watch app', () => {
    expect(readTarget(PHONE_APP).embeddedTargetNames).toContain(WATCH_APP);
  });

  test('does not embed the complications', () => {
    expect(readTarget(PHONE_APP).embeddedTargetNames).not.toContain(COMPLICATIONS);
  });

  test('links the module that activates the connection at launch', () => {
    const { modules } = runAutolinking('resolve', 'apple') as {
      modules: { packageName: string }[];
    };

    expect(modules.find(({ packageName }) => packageName === 'watch-link')).toMatchObject({
      pods: [{ podName: 'WatchLink' }],
      modules: [{ class: 'WatchLinkModule' }],
      appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
    });
  });
});

describe('the watch app', () => {
  test('embeds the complications', () => {
    expect(readTarget(WATCH_APP).embeddedTargetNames).toEqual([COMPLICATIONS]);
  });

  test('names the phone app as its companion', () => {
    const { buildSettings } = readTarget(WATCH_APP);

    expect(buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(release.bundleId);
  });

  test('runs without the phone app', () => {
    expect(readTarget(WATCH_APP).infoPlist).toMatchObject({
      WKApplication: true,
      WKRunsIndependentlyOfCompanionApp: true,
    });
  });

  test('may run a mindfulness session with the wrist down', () => {
    expect(readTarget(WATCH_APP).infoPlist.WKBackgroundModes).toEqual(['mindfulness']);
  });

  test('may send time-sensitive notifications', () => {
    const { entitlements } = readTarget(WATCH_APP);

    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('has an icon', () => {
    const iconFile = 'targets/watch/Assets.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';

    expect(existsSync(path.join(directory, iconFile))).toBe(true);
  });
});

test('the complications are a WidgetKit extension', () => {
  expect(readTarget(COMPLICATIONS).infoPlist.NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

describe.each([
  { name: WATCH_APP, idSuffix: '.watchkitapp', sourceDirectory: 'watch' },
  { name: COMPLICATIONS, idSuffix: '.watchkitapp.widgets', sourceDirectory: 'watch-complications' },
])('$name', ({ name, idSuffix, sourceDirectory }) => {
  test('derives its bundle id from release.json', () => {
    const { buildSettings } = readTarget(name);

    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(release.bundleId + idSuffix);
  });

  // App Store Connect rejects a watch app whose build number differs from the phone app's.
  test('has the build number that EAS Build gives the phone app', () => {
    expect(readTarget(name).buildSettings.CURRENT_PROJECT_VERSION).toBe('42');
  });

  test('builds for watchOS 10', () => {
    expect(readTarget(name).buildSettings).toMatchObject({
      SDKROOT: 'watchos',
      TARGETED_DEVICE_FAMILY: '4',
      WATCHOS_DEPLOYMENT_TARGET: '10.0',
    });
  });

  test('compiles its own Swift and the rules, and no iOS code', () => {
    const directories = readTarget(name).swiftFiles.map((file) => file.split(path.sep)[1]);

    expect(new Set(directories)).toEqual(new Set([sourceDirectory, 'rules']));
  });

  test.each(['focus', 'breathe'])('has the color %s', (mode) => {
    const colorSet = `targets/${sourceDirectory}/Assets.xcassets/${mode}.colorset`;

    expect(existsSync(path.join(directory, colorSet))).toBe(true);
  });
});
