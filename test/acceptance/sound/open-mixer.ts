import { buildFocusPreset, buildMix } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { renderApp } from '../../harness/render-app';

export const DRIZZLE = buildMix({ name: 'Drizzle', ambience: { kind: 'rain', vol: 30 } });

export async function openMixerWithDrizzle(services = createFakeServices()) {
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('mixes', [DRIZZLE]);
    transaction.putRecords('setups', [{ id: 'focus', preset: buildFocusPreset(), mix: DRIZZLE }]);
  });
  return { services, application: await renderApp(services, '/mixer?mode=focus') };
}
