import { FakeAds } from '../../dev/fakes/fake-ads';
import { FakeAnalytics } from '../../dev/fakes/fake-analytics';
import { FakeAppearance } from '../../dev/fakes/fake-appearance';
import { FakeBilling } from '../../dev/fakes/fake-billing';
import { FakeCommandQueue } from '../../dev/fakes/fake-command-queue';
import { FakeCrashHandler } from '../../dev/fakes/fake-crash-handler';
import { createFakeDateTimePicker } from '../../dev/fakes/fake-date-time-picker';
import { FakeDisplay } from '../../dev/fakes/fake-display';
import { FakeFeatureFlags } from '../../dev/fakes/fake-feature-flags';
import { FakeHaptics } from '../../dev/fakes/fake-haptics';
import { FakeNotifications } from '../../dev/fakes/fake-notifications';
import { FakeSessionNotification } from '../../dev/fakes/fake-session-notification';
import { FakeWatchLink } from '../../dev/fakes/fake-watch-link';
import { FakeWidgets } from '../../dev/fakes/fake-widgets';
import { createAbout } from '../../src/platform/device/about';
import type { Services } from '../../src/services/services';
import { FakeAppState } from '../fakes/fake-app-state';
import { FakeAudio } from '../fakes/fake-audio';
import { FakeClock } from '../fakes/fake-clock';
import { FakeDatabase } from '../fakes/fake-database';
import { FakeDevice } from '../fakes/fake-device';
import { FakeFiles } from '../fakes/fake-files';
import { createFastCipher } from '../fakes/node-cipher';

/** One simulated phone. It outlives each application that is launched on it. */
export function createFakeServices() {
  const clock = new FakeClock();
  const database = new FakeDatabase();
  return {
    about: createAbout({
      constants: { expoConfig: { version: '1.2.3' } },
      linking: { openURL: () => Promise.resolve() },
    }),
    ads: new FakeAds(clock),
    analytics: new FakeAnalytics(),
    appearance: new FakeAppearance(),
    appState: new FakeAppState(),
    audio: new FakeAudio(clock),
    billing: new FakeBilling(),
    cipher: createFastCipher(),
    clock,
    commandQueue: new FakeCommandQueue(),
    crashHandler: new FakeCrashHandler(),
    database,
    databaseFile: database,
    DateTimePicker: createFakeDateTimePicker('TextInput'),
    device: new FakeDevice(),
    display: new FakeDisplay(),
    featureFlags: new FakeFeatureFlags(),
    files: new FakeFiles(clock),
    haptics: new FakeHaptics(),
    notifications: new FakeNotifications(clock),
    sessionNotification: new FakeSessionNotification(),
    widgets: new FakeWidgets(),
    watchLink: new FakeWatchLink(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
