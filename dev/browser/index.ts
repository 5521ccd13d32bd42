import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { AppState, Linking, TextInput } from 'react-native';

import { createAbout } from '../../src/platform/device/about';
import { createAppState } from '../../src/platform/device/app-state';
import { createSystemClock } from '../../src/platform/device/system-clock';
import { registerApp } from '../../src/register-app';
import { FakeAds } from '../fakes/fake-ads';
import { FakeAnalytics } from '../fakes/fake-analytics';
import { FakeAppearance } from '../fakes/fake-appearance';
import { FakeBilling } from '../fakes/fake-billing';
import { FakeCommandQueue } from '../fakes/fake-command-queue';
import { FakeCrashHandler } from '../fakes/fake-crash-handler';
import { createFakeDateTimePicker } from '../fakes/fake-date-time-picker';
import { FakeDisplay } from '../fakes/fake-display';
import { FakeFeatureFlags } from '../fakes/fake-feature-flags';
import { FakeHaptics } from '../fakes/fake-haptics';
import { FakeNotifications } from '../fakes/fake-notifications';
import { FakeSessionNotification } from '../fakes/fake-session-notification';
import { FakeWatchLink } from '../fakes/fake-watch-link';
import { FakeWidgets } from '../fakes/fake-widgets';
import { SampleAdVideo } from '../fakes/sample-ad-video';
import { createBrowserAudio } from './browser-audio';
import { createBrowserCipher } from './browser-cipher';
import { createBrowserDatabase } from './browser-database';
import { createBrowserDevice } from './browser-device';
import { createBrowserFiles } from './browser-files';

const clock = createSystemClock();
const database = createBrowserDatabase();

registerApp({
  about: createAbout({ constants: Constants, linking: Linking }),
  ads: new FakeAds(clock, SampleAdVideo),
  analytics: new FakeAnalytics(),
  appearance: new FakeAppearance(),
  appState: createAppState(AppState),
  audio: createBrowserAudio(clock),
  billing: new FakeBilling(),
  cipher: createBrowserCipher(),
  clock,
  commandQueue: new FakeCommandQueue(),
  crashHandler: new FakeCrashHandler(),
  database,
  databaseFile: database,
  DateTimePicker: createFakeDateTimePicker(TextInput),
  device: createBrowserDevice(),
  display: new FakeDisplay(),
  featureFlags: new FakeFeatureFlags(),
  files: createBrowserFiles(),
  haptics: new FakeHaptics(),
  notifications: new FakeNotifications(clock),
  sessionNotification: new FakeSessionNotification(),
  widgets: new FakeWidgets(),
  watchLink: new FakeWatchLink(),
});
