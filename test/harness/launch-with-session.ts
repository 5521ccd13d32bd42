import { startSession } from '../../src/application/session/start-session';
import type { Preset } from '../../src/domain/presets/preset';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices } from './fake-services';
import { launchApplication } from './launch-application';

export async function launchWithSession(preset: Preset, services = createFakeServices()) {
  const application = await launchApplication(services);
  await startSession(application, { preset });
  await flushPromises();
  return { services, application };
}
