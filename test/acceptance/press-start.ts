import type { Preset } from '../../src/domain/presets/preset';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { createFakeServices } from '../harness/fake-services';
import { seedDatabase } from '../harness/launch-application';
import { pressButton, renderApp } from '../harness/render-app';

/** Opens the screen of the preset's mode and presses Start. */
export async function pressStart(
  preset: Preset,
  { checkinsOn = false, services = createFakeServices() } = {},
) {
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('setups', [{ id: preset.mode, preset }]);
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, checkinsOn });
  });
  const { store } = await renderApp(services, `/${preset.mode}`);
  await pressButton('Start');
  return { services, store };
}
