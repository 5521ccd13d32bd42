import type { ExpoConfig } from 'expo/config';

import release from './release.json';
import infoPlistStrings from './src/i18n/info-plist-strings.json';
import languages from './src/i18n/languages.json';

const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#11171F';

const appGroupId = `group.${release.bundleId}`;

/** The required-reason APIs that React Native and the libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

/** What the backend stores, in Apple's data types and purposes. See docs/release.md. */
const COLLECTED_DATA_PURPOSES = {
  AdvertisingData: ['AppFunctionality'],
  CrashData: ['Analytics', 'AppFunctionality'],
  DeviceID: ['Analytics'],
  OtherDiagnosticData: ['Analytics', 'AppFunctionality'],
  ProductInteraction: ['Analytics'],
  PurchaseHistory: ['Analytics'],
};

/** Matches a reserved `example` domain, also in a bundle id, and the placeholder team id. */
const PLACEHOLDER_PATTERN = /(^|[.@/])example([./]|$)|^X+$/;

export function listPlaceholderKeys(values: Record<string, string>): string[] {
  return Object.entries(values)
    .filter(([, value]) => value.trim() === '' || PLACEHOLDER_PATTERN.test(value))
    .map(([key]) => key);
}

const placeholderKeys = listPlaceholderKeys(release);
// The production profile in eas.json sets APP_VARIANT.
if (process.env.APP_VARIANT === 'production' && placeholderKeys.length > 0) {
  throw new Error(
    `A production build requires real values in release.json for: ${placeholderKeys.join(', ')}`,
  );
}

const config: ExpoConfig = {
  name: 'Focus Timer',
  slug: 'focus-interval-timer',
  version: '1.0.0',
  scheme: 'focustimer',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: infoPlistStrings,
  ios: {
    bundleIdentifier: release.bundleId,
    appleTeamId: release.appleTeamId,
    // EAS Build numbers only the phone app. The watch app and the extensions must match it.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    supportsTablet: true,
    // The first version with Control Center controls.
    deploymentTarget: '18.0',
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [appGroupId],
    },
    infoPlist: {
      AppGroupId: appGroupId,
      // react-native-worklets requests every frame, even when idle. This limits an iPhone to 60 Hz.
      CADisableMinimumFrameDurationOnPhone: false,
      NSSupportsLiveActivities: true,
      // react-native-audio-api links the microphone API, which requires a purpose string.
      NSMicrophoneUsageDescription: 'Focus Timer only plays sound. It never uses the microphone.',
      // react-native-blob-util links Photos, and App Store Connect then requires a purpose string.
      NSPhotoLibraryUsageDescription: 'Focus Timer does not read or change your photos.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA_PURPOSES).map(
        ([dataType, purposes]) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: purposes.map(
            (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
          ),
        }),
      ),
    },
  },
  android: {
    package: release.bundleId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: ['android.permission.USE_EXACT_ALARM'],
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['modules/timer-widgets/ios'] } },
  plugins: [
    // The sitemap is a development screen that a link could open in a release.
    ['expo-router', { sitemap: false }],
    'expo-iap',
    // No language of the app is written right to left, so the layout is never mirrored.
    ['expo-localization', { supportedLocales: languages, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        // The app runs react-native-notify-kit's service, which also keeps JavaScript timers running.
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['mediaPlayback'] } } }],
    '@bacons/apple-targets',
    ['./plugins/with-shared-swift', { appGroupId }],
    './plugins/with-srgb-colors',
    './plugins/with-android-widgets',
    './plugins/with-alert-sounds',
    'react-native-quick-crypto',
    './plugins/with-exact-alarm-permission',
  ],
};

export default config;
