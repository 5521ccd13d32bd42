import type { ExpoConfig } from 'expo/config';

import release from './release.json';

const config: ExpoConfig = {
  name: 'Focus Timer',
  slug: 'focus-interval-timer',
  version: '1.0.0',
  scheme: 'focustimer',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: release.bundleId,
    appleTeamId: release.appleTeamId,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: release.bundleId,
    permissions: ['android.permission.USE_EXACT_ALARM'],
  },
  plugins: [
    'expo-router',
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
    './plugins/with-exact-alarm-permission',
  ],
};

export default config;
