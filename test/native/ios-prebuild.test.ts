import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import release from '../../release.json';
import { BELLS } from '../../src/domain/sound/bell';
import { listFiles } from './list-files';
import { setUpPrebuild } from './prebuild';
import { readText } from './read-text';
import { readXcodeTarget, readXcodeTargets } from './xcode-targets';

interface ColorSet {
  colors: { color: { 'color-space': string } }[];
}

const APP_GROUP_ID = `group.${release.bundleId}`;

const directory = setUpPrebuild('ios');

function listSwiftDirectories(targetName: string) {
  const { swiftFiles } = readXcodeTarget(directory, targetName);
  return [...new Set(swiftFiles.map((file) => path.dirname(file)))].sort();
}

describe('the app', () => {
  const readApp = () => readXcodeTarget(directory, 'FocusTimer');

  test('embeds the widgets', () => {
    expect(readApp().embeddedTargetNames).toContain('FocusTimerWidgets');
  });

  test('offers its languages in Settings', () => {
    expect(readApp().infoPlist.CFBundleLocalizations).toEqual(['en', 'de', 'es', 'ja']);
  });

  test('keeps the layout left to right', () => {
    expect(readApp().infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('supports Live Activities', () => {
    expect(readApp().infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test('draws at no more than 60 Hz on an iPhone', () => {
    expect(readApp().infoPlist.CADisableMinimumFrameDurationOnPhone).toBe(false);
  });

  test('has no background mode but audio', () => {
    expect(readApp().infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('may send time-sensitive notifications', () => {
    expect(readApp().entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(
      true,
    );
  });

  test.each([...BELLS, 'vibration'])('bundles the notification sound "%s"', (sound) => {
    expect(readApp().resourcePaths).toContain(`../assets/alert-sounds/alert_${sound}.wav`);
  });

  function readPrivacyManifest() {
    const manifestPath = path.join(directory, 'ios/FocusTimer/PrivacyInfo.xcprivacy');
    return plist.parse(readFileSync(manifestPath, 'utf8')) as Record<string, unknown>;
  }

  test('has a privacy manifest that declares no tracking', () => {
    expect(readPrivacyManifest()).toMatchObject({ NSPrivacyTracking: false });
  });

  test('has a privacy manifest that declares ad reports', () => {
    expect(readPrivacyManifest().NSPrivacyCollectedDataTypes).toContainEqual({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeAdvertisingData',
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    });
  });

  test('opens the links of the widgets', () => {
    expect(readApp().infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['focustimer', release.bundleId],
    });
  });

  test('has only the purpose strings that the development client and the libraries need', () => {
    const usageKeys = Object.keys(readApp().infoPlist).filter((key) =>
      /UsageDescription/.test(key),
    );

    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('compiles the bridge module, the rules and the intents', () => {
    expect(listSwiftDirectories('FocusTimer')).toEqual([
      'modules/timer-widgets/ios',
      'targets/rules/Sources/Common',
      'targets/rules/Sources/Watch',
      'targets/rules/Sources/Widgets',
      'targets/widgets/_shared',
    ]);
  });
});

describe('the widgets', () => {
  const readWidgets = () => readXcodeTarget(directory, 'FocusTimerWidgets');

  test('are a WidgetKit extension', () => {
    expect(readWidgets().infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('derive their bundle id from release.json', () => {
    expect(readWidgets().buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${release.bundleId}.widgets`,
    );
  });

  test('compile the rules, the views and the intents', () => {
    expect(listSwiftDirectories('FocusTimerWidgets')).toEqual([
      'targets/rules/Sources/Common',
      'targets/rules/Sources/Watch',
      'targets/rules/Sources/Widgets',
      'targets/widgets',
      'targets/widgets/_shared',
    ]);
  });
});

test.each(['FocusTimer', 'FocusTimerWidgets'])(
  '%s builds for iOS 18, which has controls',
  (name) => {
    expect(readXcodeTarget(directory, name).buildSettings.IPHONEOS_DEPLOYMENT_TARGET).toBe('18.0');
  },
);

test.each(['widgets', 'watch', 'watch-complications'])(
  'targets/%s has only sRGB colors',
  (name) => {
    const colorSpaces = listFiles(path.join(directory, 'targets', name), '.colorset')
      .map((colorSet) => readFileSync(path.join(colorSet, 'Contents.json'), 'utf8'))
      .flatMap((json) => (JSON.parse(json) as ColorSet).colors)
      .map(({ color }) => color['color-space']);

    expect(new Set(colorSpaces)).toEqual(new Set(['srgb']));
  },
);

describe('every target', () => {
  test('has the app group', () => {
    for (const { entitlements } of readXcodeTargets(directory)) {
      expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP_ID]);
    }
  });

  test('can read the app group id from its Info.plist', () => {
    for (const { infoPlist, buildSettings } of readXcodeTargets(directory)) {
      const value = String(infoPlist.AppGroupId);

      expect(value.replace('$(APP_GROUP_ID)', buildSettings.APP_GROUP_ID!)).toBe(APP_GROUP_ID);
    }
  });

  test('is signed by the team in release.json', () => {
    for (const { buildSettings } of readXcodeTargets(directory)) {
      expect(buildSettings.DEVELOPMENT_TEAM).toBe(release.appleTeamId);
    }
  });

  test('has no two Swift files with one name, which the compiler rejects', () => {
    for (const { swiftFiles } of readXcodeTargets(directory)) {
      const fileNames = swiftFiles.map((file) => path.basename(file));

      expect(fileNames).toEqual([...new Set(fileNames)]);
    }
  });
});

describe('audio', () => {
  const readInfoPlist = () => readText(directory, 'ios/FocusTimer/Info.plist');

  test('may play audio in the background', () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  });

  test('has a purpose string for the microphone API that the audio library links', () => {
    expect(readInfoPlist()).toMatch(/NSMicrophoneUsageDescription<\/key>\s*<string>Focus Timer/);
  });

  test.each(['FFMPEG', 'STATIC_EXTERNAL_LIBS'])('builds without %s', (libraryName) => {
    expect(readText(directory, 'ios/Podfile')).toContain(
      `ENV['DISABLE_AUDIOAPI_${libraryName}'] = '1'`,
    );
  });
});
