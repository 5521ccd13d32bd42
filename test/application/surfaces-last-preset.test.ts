import type { Application } from '../../src/application/create-application';
import { deletePreset } from '../../src/application/presets/delete-preset';
import { savePreset } from '../../src/application/presets/save-preset';
import { selectPreset } from '../../src/application/presets/select-preset';
import { startSetup } from '../../src/application/session/start-session';
import { updateSettings } from '../../src/application/settings/update-settings';
import { deleteMix } from '../../src/application/sound/mix-recipes';
import { setModeMix } from '../../src/application/sound/mode-mix';
import { DEFAULT_PRESETS } from '../../src/domain/presets/built-in-presets';
import { SILENT_MIX } from '../../src/domain/sound/built-in-mixes';
import { buildFocusPreset, buildMix, buildUuid } from '../builders/records';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices, type FakeServices } from '../harness/fake-services';
import { launchApplication, seedDatabase } from '../harness/launch-application';

const RAIN = buildMix({ name: 'Rain', ambience: { kind: 'rain', vol: 60 } });
const WIND = buildMix({ name: 'Wind', ambience: { kind: 'wind', vol: 30 } });
const WRITING = buildFocusPreset({ name: 'Writing', workMin: 40, mixId: RAIN.id });

let services: FakeServices;
let application: Application;

// The last session ran "Writing" with its mix.
beforeEach(async () => {
  services = createFakeServices();
  await seedDatabase(services, (transaction) => transaction.putRecords('mixes', [RAIN, WIND]));
  application = await launchApplication(services);
  await savePreset(application, WRITING);
  await startSetup(application, 'focus');
  await application.sessionController.dispatchAction({ type: 'end' });
});

async function startFromWidget() {
  await services.commandQueue.sendCommand({
    id: buildUuid(),
    type: 'start',
    sessionId: buildUuid(),
    timestampMs: services.clock.getNowMs(),
  });
  return application.store.getValue('activeSession');
}

describe("a widget's Start", () => {
  test('runs the last preset with its mix although another preset is selected', async () => {
    await selectPreset(application, DEFAULT_PRESETS.focus);

    expect(await startFromWidget()).toMatchObject({ preset: { name: 'Writing' }, mix: RAIN });
  });

  test('follows an edit of the preset', async () => {
    await savePreset(application, { ...WRITING, workMin: 45 });

    expect(await startFromWidget()).toMatchObject({ preset: { workMin: 45 } });
  });

  test('stays silent after the user turned the soundscape off', async () => {
    await setModeMix(application, 'focus', SILENT_MIX);

    expect(await startFromWidget()).toMatchObject({ mix: SILENT_MIX });
  });

  test("plays the default mix after the preset's mix was deleted", async () => {
    await updateSettings(application, { defaultMixId: WIND.id });

    await deleteMix(application, RAIN.id);

    expect(await startFromWidget()).toMatchObject({ mix: WIND });
  });

  test('offers the first preset of the mode after the last preset was deleted', async () => {
    await deletePreset(application, WRITING.id);
    await flushPromises();

    expect(services.surfaces.snapshot.lastPlan?.name).toBe('Pomodoro');
  });
});
