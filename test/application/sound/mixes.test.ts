import type { Application } from '../../../src/application/create-application';
import { startSession } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { editMix } from '../../../src/application/sound/current-sound';
import { deleteMix, renameMix, saveMix } from '../../../src/application/sound/mixes';
import { unmuteSoundscape } from '../../../src/application/sound/sound-actions';
import { BUILT_IN_MIXES } from '../../../src/domain/sound/built-in-mixes';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import type { FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const RAIN = buildMix({ name: 'Rain', ambience: { kind: 'rain', vol: 60 } });
const WIND = buildMix({ name: 'Wind', ambience: { kind: 'wind', vol: 30 } });

const FOCUS = { mode: 'focus' } as const;

function launchWithRainRecipe() {
  return launchWithData({ mixes: [RAIN] });
}

async function launchWithRainSession() {
  const application = await launchWithRainRecipe();
  await startSession(application, { preset: buildFocusPreset(), mix: RAIN });
  await flushPromises();
  return application;
}

async function getAudibleAmbience({ services }: FakeApplication) {
  await flushPromises();
  return services.audio.audibleMix?.ambience.kind;
}

function listCustomMixes({ storage }: Application) {
  return storage.getRecords('mixes').filter(({ builtIn }) => !builtIn);
}

describe('recipes', () => {
  test('saving a changed recipe under a new name keeps the original', async () => {
    const application = await launchWithRainRecipe();
    await editMix(application, FOCUS, { ...RAIN, ambience: WIND.ambience });

    await saveMix(application, FOCUS, ' Breeze ');

    expect(listCustomMixes(application)).toMatchObject([
      RAIN,
      { name: 'Breeze', ambience: WIND.ambience },
    ]);
  });

  test('saving under an existing name replaces that recipe', async () => {
    const application = await launchWithRainRecipe();
    await editMix(application, FOCUS, WIND);

    await saveMix(application, FOCUS, 'rain');

    expect(listCustomMixes(application)).toMatchObject([{ id: RAIN.id, ambience: WIND.ambience }]);
  });

  test('saving the second of two recipes with one name keeps the first', async () => {
    const secondRain = { ...WIND, name: 'Rain' };
    const application = await launchWithData({ mixes: [RAIN, secondRain] });
    await editMix(application, FOCUS, { ...secondRain, ambience: { kind: 'surf', vol: 10 } });

    await saveMix(application, FOCUS, 'Rain');

    expect(listCustomMixes(application)).toMatchObject([
      RAIN,
      { id: secondRain.id, ambience: { kind: 'surf' } },
    ]);
  });

  test.each([
    ['two other recipes', 'Rain'],
    ['a built-in recipe', 'Low Tide'],
  ])('saving under the name of %s is rejected', async (_description, name) => {
    const application = await launchWithData({ mixes: [RAIN, { ...WIND, name: 'Rain' }] });

    await expect(saveMix(application, FOCUS, name)).rejects.toThrow('name must be unique');
  });

  test("renaming to another recipe's name is rejected", async () => {
    const application = await launchWithData({ mixes: [RAIN, WIND] });

    await expect(renameMix(application, WIND.id, 'rain')).rejects.toThrow('name must be unique');
  });

  test('renaming sets updatedAt', async () => {
    const application = await launchWithRainRecipe();

    await renameMix(application, RAIN.id, 'Drizzle');

    expect(listCustomMixes(application)).toEqual([
      { ...RAIN, name: 'Drizzle', updatedAt: '2026-06-15T13:00:00.000Z' },
    ]);
  });

  test('deleting the default mix clears the setting', async () => {
    const application = await launchWithRainRecipe();
    await updateSettings(application, { defaultMixId: RAIN.id });

    await deleteMix(application, RAIN.id);

    expect(application.storage.getValue('settings').defaultMixId).toBeUndefined();
  });

  test.each(BUILT_IN_MIXES)('$name cannot be deleted', async ({ id }) => {
    const application = await launchWithRainRecipe();

    await expect(deleteMix(application, id)).rejects.toThrow('is not a custom mix');
  });
});

describe('disconnected headphones', () => {
  test('keep the soundscape muted across a relaunch', async () => {
    const application = await launchWithRainSession();
    application.services.audio.disconnectHeadphones();
    await flushPromises();

    await launchApplication(application.services);

    expect(await getAudibleAmbience(application)).toBeUndefined();
  });

  test('mute the soundscape only until the user turns it on', async () => {
    const application = await launchWithRainSession();
    application.services.audio.disconnectHeadphones();

    await unmuteSoundscape(application);

    expect(await getAudibleAmbience(application)).toBe('rain');
  });
});

describe('a mix preview', () => {
  test('plays while the session is paused', async () => {
    const application = await launchWithRainSession();
    await application.sessionController.dispatchAction({ type: 'pause' });

    application.sound.previewMix.set(WIND);

    expect(await getAudibleAmbience(application)).toBe('wind');
  });

  test('keeps playing under Control Center', async () => {
    const application = await launchWithRainRecipe();
    application.sound.previewMix.set(WIND);

    application.services.appState.setInactive(true);

    expect(await getAudibleAmbience(application)).toBe('wind');
  });

  test.each<[string, (services: FakeServices) => void]>([
    ['the app enters the background', ({ appState }) => appState.setForeground(false)],
    ['a call arrives', ({ audio }) => audio.receiveCall()],
    ['headphones disconnect', ({ audio }) => audio.disconnectHeadphones()],
  ])('stops when %s', async (_description, triggerEvent) => {
    const application = await launchWithRainRecipe();
    application.sound.previewMix.set(WIND);
    await flushPromises();

    triggerEvent(application.services);

    expect(await getAudibleAmbience(application)).toBeUndefined();
  });
});
