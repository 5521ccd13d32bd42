import type { Application } from '../../../src/application/create-application';
import { startSession } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import {
  deleteMix,
  getModeMix,
  renameMix,
  saveMix,
  setModeMix,
} from '../../../src/application/sound/mixes';
import { unmuteSoundscape } from '../../../src/application/sound/sound-actions';
import { BUILT_IN_MIXES, SILENT_MIX } from '../../../src/domain/sound/built-in-mixes';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import type { FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const RAIN = buildMix({ name: 'Rain', ambience: { kind: 'rain', vol: 60 } });
const WIND = buildMix({ name: 'Wind', ambience: { kind: 'wind', vol: 30 } });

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

describe("a mode's mix", () => {
  test('can be silence although a default mix is set', async () => {
    const application = await launchWithRainRecipe();
    await updateSettings(application, { defaultMixId: RAIN.id });

    await setModeMix(application, 'focus', SILENT_MIX);

    expect(getModeMix(application, 'focus').ambience.kind).toBe('off');
  });

  test('follows the default mix again once the user selects that mix', async () => {
    const application = await launchWithRainRecipe();
    await setModeMix(application, 'focus', WIND);
    await setModeMix(application, 'focus', SILENT_MIX);

    await updateSettings(application, { defaultMixId: RAIN.id });

    expect(getModeMix(application, 'focus').name).toBe('Rain');
  });

  test.each([
    ['focus', 'wind'],
    ['meditate', 'rain'],
  ] as const)(
    'set to wind for %s leaves a focus session playing %s',
    async (mode, expectedKind) => {
      const application = await launchWithRainSession();

      await setModeMix(application, mode, WIND);

      expect(await getAudibleAmbience(application)).toBe(expectedKind);
    },
  );
});

describe('recipes', () => {
  test('saving a changed recipe under a new name keeps the original', async () => {
    const application = await launchWithRainRecipe();
    await setModeMix(application, 'focus', { ...RAIN, ambience: WIND.ambience });

    await saveMix(application, 'focus', ' Breeze ');

    expect(listCustomMixes(application)).toMatchObject([
      RAIN,
      { name: 'Breeze', ambience: WIND.ambience },
    ]);
  });

  test('saving under an existing name replaces that recipe', async () => {
    const application = await launchWithRainRecipe();
    await setModeMix(application, 'focus', WIND);

    await saveMix(application, 'focus', 'rain');

    expect(listCustomMixes(application)).toMatchObject([{ id: RAIN.id, ambience: WIND.ambience }]);
  });

  test('saving the second of two recipes with one name keeps the first', async () => {
    const secondRain = { ...WIND, name: 'Rain' };
    const application = await launchWithData({ mixes: [RAIN, secondRain] });
    await setModeMix(application, 'focus', { ...secondRain, ambience: { kind: 'surf', vol: 10 } });

    await saveMix(application, 'focus', 'Rain');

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

    await expect(saveMix(application, 'focus', name)).rejects.toThrow('name must be unique');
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

  test('deleting a recipe leaves the active session playing it', async () => {
    const application = await launchWithRainSession();

    await deleteMix(application, RAIN.id);

    expect(await getAudibleAmbience(application)).toBe('rain');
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
