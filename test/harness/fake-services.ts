import { FakeAppearance } from '../../dev/fakes/fake-appearance';
import { FakeCommandQueue } from '../../dev/fakes/fake-command-queue';
import { createFakeDateTimePicker } from '../../dev/fakes/fake-date-time-picker';
import { FakeDisplay } from '../../dev/fakes/fake-display';
import { FakeHaptics } from '../../dev/fakes/fake-haptics';
import { FakeNotifications } from '../../dev/fakes/fake-notifications';
import { FakeSessionNotification } from '../../dev/fakes/fake-session-notification';
import { FakeSurfaces } from '../../dev/fakes/fake-surfaces';
import { FakeWatchLink } from '../../dev/fakes/fake-watch-link';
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
  return {
    appearance: new FakeAppearance(),
    appState: new FakeAppState(),
    audio: new FakeAudio(clock),
    cipher: createFastCipher(),
    clock,
    commandQueue: new FakeCommandQueue(),
    database: new FakeDatabase(),
    DateTimePicker: createFakeDateTimePicker('TextInput'),
    device: new FakeDevice(),
    display: new FakeDisplay(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    notifications: new FakeNotifications(clock),
    sessionNotification: new FakeSessionNotification(),
    surfaces: new FakeSurfaces(),
    watchLink: new FakeWatchLink(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
