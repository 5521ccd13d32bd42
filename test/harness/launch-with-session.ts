import type { Application } from '../../src/application/create-application';
import { startSession } from '../../src/application/session/start-session';
import type { Preset } from '../../src/domain/presets/preset';
import { MINUTE_MS } from '../../src/domain/time/units';
import { buildFocusPreset } from '../builders/records';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices, type FakeServices } from './fake-services';
import { launchApplication } from './launch-application';

export async function launchWithSession(preset: Preset, services = createFakeServices()) {
  const application = await launchApplication(services);
  await startSession(application, { preset });
  await flushPromises();
  return { services, application };
}

export const ONE_MINUTE_PRESET = buildFocusPreset({ workMin: 1, breakMin: 1, cycles: 1 });

/** Runs a session of one minute to its end, and leaves its summary open. */
export async function completeSession(
  application: Application,
  { clock }: Pick<FakeServices, 'clock'>,
  preset: Preset = ONE_MINUTE_PRESET,
) {
  await startSession(application, { preset });
  await clock.advanceTime(MINUTE_MS);
}
