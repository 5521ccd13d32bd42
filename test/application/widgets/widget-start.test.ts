import {
  deletePreset,
  saveAndSelectPreset,
  savePreset,
} from '../../../src/application/presets/presets';
import { selectPreset } from '../../../src/application/presets/setups';
import { startSetup } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { selectSound } from '../../../src/application/sound/current-sound';
import { deleteMix } from '../../../src/application/sound/mixes';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { DAY_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMix, buildQueuedCommand } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const RAIN = buildMix({ name: 'Rain', ambience: { kind: 'rain', vol: 60 } });
const WIND = buildMix({ name: 'Wind', ambience: { kind: 'wind', vol: 30 } });
const WRITING = buildFocusPreset({ name: 'Writing', workMin: 40, mixId: RAIN.id });

let application: FakeApplication;

// The last session ran "Writing" with its mix.
beforeEach(async () => {
  application = await launchWithData({ mixes: [RAIN, WIND] });
  await saveAndSelectPreset(application, WRITING);
  await startSetup(application, 'focus');
  await application.sessionController.dispatchAction({ type: 'end' });
});

async function startFromWidget() {
  const { services, storage } = application;
  await services.commandQueue.sendCommand(buildQueuedCommand('start', services.clock.getNowMs()));
  return storage.getValue('activeSession');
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

  test('keeps an edit from a long pause of the last session', async () => {
    const { sessionController, services } = application;
    await startSetup(application, 'focus');
    await sessionController.dispatchAction({ type: 'pause' });
    await savePreset(application, { ...WRITING, workMin: 45 });
    services.clock.jumpTime(DAY_MS);

    await sessionController.dispatchAction({ type: 'resume' });
    await sessionController.dispatchAction({ type: 'end' });

    expect(await startFromWidget()).toMatchObject({ preset: { workMin: 45 } });
  });

  test('stays silent after the user turned the soundscape off', async () => {
    await selectSound(application, { mode: 'focus' }, { type: 'off' });

    expect(await startFromWidget()).not.toHaveProperty('mix');
  });

  test("plays the default mix after the preset's mix was deleted", async () => {
    await updateSettings(application, { defaultMixId: WIND.id });

    await deleteMix(application, RAIN.id);

    expect(await startFromWidget()).toMatchObject({ mix: WIND });
  });

  test('offers the first preset of the mode after the last preset was deleted', async () => {
    await deletePreset(application, WRITING.id);
    await flushPromises();

    expect(application.services.widgets.snapshot.lastPlan?.name).toBe('Pomodoro');
  });
});
