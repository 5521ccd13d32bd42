import { startSession } from '../../src/application/session/start-session';
import type { Preset } from '../../src/domain/presets/preset';
import type { SessionAction } from '../../src/domain/session/command';
import type { MixRecipe } from '../../src/domain/sound/mix-recipe';
import type { AudioSession } from '../../src/platform/audio/audio-session';
import { createSimulatedDevice } from '../audio/simulated-device';
import { START_MS } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices } from './fake-services';
import { launchApplication } from './launch-application';

/** Launches on the real audio service and player. Times are seconds after `START_MS`. */
export async function launchWithSound(
  services = createFakeServices(),
  audioSession?: AudioSession,
) {
  const device = createSimulatedDevice(services.clock, audioSession);
  const application = await launchApplication({ ...services, audio: device.audio });
  return {
    services,
    device,
    application,
    startSession: async (preset: Preset, mix?: MixRecipe) => {
      await startSession(application, { preset, mix });
      await flushPromises();
    },
    dispatchAction: async (action: SessionAction) => {
      await application.sessionController.dispatchAction(action);
      await flushPromises();
    },
    setForeground: async (isForeground: boolean) => {
      services.appState.setForeground(isForeground);
      await flushPromises();
    },
    advanceToSecond: (second: number) =>
      device.advanceTime(START_MS + second * 1000 - services.clock.getNowMs()),
    listAlerts: () => ({
      bells: device.listStrikeSeconds(),
      notifications: services.notifications.delivered
        .filter(({ sound }) => sound !== 'silent')
        .map(({ timestampMs }) => (timestampMs - START_MS) / 1000),
    }),
  };
}
