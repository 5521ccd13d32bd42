import '@expo/metro-runtime';

import * as ExpoDevice from 'expo-device';
import * as Localization from 'expo-localization';
import { AppState, TextInput } from 'react-native';

import { createAppState } from '../../src/platform/app-state';
import { createDevice } from '../../src/platform/device';
import { createSystemClock } from '../../src/platform/system-clock';
import { registerApp } from '../../src/register-app';
import { FakeAppearance } from '../fakes/fake-appearance';
import { FakeCommandQueue } from '../fakes/fake-command-queue';
import { createFakeDateTimePicker } from '../fakes/fake-date-time-picker';
import { FakeDisplay } from '../fakes/fake-display';
import { FakeHaptics } from '../fakes/fake-haptics';
import { FakeNotifications } from '../fakes/fake-notifications';
import { FakeSessionNotification } from '../fakes/fake-session-notification';
import { FakeSurfaces } from '../fakes/fake-surfaces';
import { FakeWatchLink } from '../fakes/fake-watch-link';
import { createBrowserAudio } from './browser-audio';
import { createBrowserCipher } from './browser-cipher';
import { createBrowserDatabase } from './browser-database';
import { createBrowserFiles } from './browser-files';

const clock = createSystemClock();

registerApp({
  appearance: new FakeAppearance(),
  appState: createAppState(AppState),
  audio: createBrowserAudio(clock),
  cipher: createBrowserCipher(),
  clock,
  commandQueue: new FakeCommandQueue(),
  database: createBrowserDatabase(),
  DateTimePicker: createFakeDateTimePicker(TextInput),
  device: createDevice({
    expoDevice: ExpoDevice,
    localization: Localization,
    // react-native-web always reports a screen reader.
    accessibilityInfo: { isScreenReaderEnabled: async () => false },
  }),
  display: new FakeDisplay(),
  files: createBrowserFiles(),
  haptics: new FakeHaptics(),
  notifications: new FakeNotifications(clock),
  sessionNotification: new FakeSessionNotification(),
  surfaces: new FakeSurfaces(),
  watchLink: new FakeWatchLink(),
});
