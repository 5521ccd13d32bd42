import { startSession } from '../../../src/application/session/start-session';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const SINGLE_BLOCK = buildFocusPreset({ workMin: 25, cycles: 1 });

test('logs the start fields, also after a kill', async () => {
  const services = createFakeServices();
  await startSession(await launchApplication(services), { preset: SINGLE_BLOCK, preClarity: 4 });
  services.clock.jumpTime(25 * MINUTE_MS);

  const { storage } = await launchApplication(services);

  expect(storage.getRecords('sessions')).toMatchObject([
    { preClarity: 4, device: 'phone', utcOffsetMin: -240 },
  ]);
});

test('rejects a start field that could not be logged', async () => {
  const application = await launchApplication(createFakeServices());

  await expect(startSession(application, { preset: SINGLE_BLOCK, preClarity: 11 })).rejects.toThrow(
    'preClarity',
  );
});
