import {
  createPresetDraft,
  createSetupDraft,
  saveAndSelectPreset,
  savePreset,
} from '../../../src/application/presets/presets';
import { getSetup, getStartPreset, selectPreset } from '../../../src/application/presets/setups';
import { startSession, startSetup } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import {
  editMix,
  getCurrentSound,
  selectSound,
} from '../../../src/application/sound/current-sound';
import { deleteMix, saveMix } from '../../../src/application/sound/mixes';
import { BUILT_IN_PRESETS, DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { NO_MIX_ID } from '../../../src/domain/presets/preset';
import type { Mode } from '../../../src/domain/session/session';
import { SILENT_MIX } from '../../../src/domain/sound/built-in-mixes';
import { switchStem, updateStem } from '../../../src/domain/sound/mix-recipe';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { getPresetLabel } from '../../../src/text/presets/preset-names';
import { getSoundLabel } from '../../../src/text/sound/sound-names';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const FOCUS = { mode: 'focus' } as const;
const FOCUS_SESSION = { ...FOCUS, isSession: true };
const POMODORO = DEFAULT_PRESETS.focus;
const RAINY = buildMix({ name: 'Rainy', ambience: { kind: 'rain', vol: 60 } });
const WINDY = buildMix({ name: 'Windy', ambience: { kind: 'wind', vol: 30 } });
const LOUD_RAIN = updateStem(RAINY, 'ambience', { vol: 90 });
const THUNDER = updateStem(SILENT_MIX, 'ambience', { kind: 'thunder' });
const WRITING = buildFocusPreset({ name: 'Writing', mixId: WINDY.id });

let application: FakeApplication;

beforeEach(async () => {
  application = await launchWithData({ presets: [WRITING], mixes: [RAINY, WINDY] });
});

function getSoundText(mode: Mode = 'focus') {
  const { mix } = getCurrentSound(application, { mode });
  return getSoundLabel(mix, application.storage.getRecords('mixes'));
}

function getPresetText() {
  return getPresetLabel(getStartPreset(application, getSetup(application, 'focus')));
}

function selectRainy() {
  return selectSound(application, FOCUS, { type: 'mix', mixId: RAINY.id });
}

describe('the default mix', () => {
  test('plays in a mode whose sound was never chosen', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText()).toBe('Rainy');
  });

  test('does not override a mode that was set to off', async () => {
    await selectSound(application, FOCUS, { type: 'off' });

    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText()).toBe('Sound off');
  });

  test('plays in a mode in which a stem was switched on and off', async () => {
    await editMix(application, FOCUS, THUNDER);
    await editMix(application, FOCUS, switchStem(THUNDER, 'ambience', false));

    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText()).toBe('Rainy');
  });

  test('stops when its last stem is switched off', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });

    await editMix(application, FOCUS, switchStem(RAINY, 'ambience', false));

    expect(getSoundText()).toBe('Sound off');
  });

  test('does not change a mode that chose the same mix by name', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });
    await selectRainy();

    await updateSettings(application, { defaultMixId: WINDY.id });

    expect(getSoundText()).toBe('Rainy');
  });
});

describe('a preset', () => {
  test.each([
    ['a mix', WINDY.id, 'Windy'],
    ['off', NO_MIX_ID, 'Sound off'],
    ['no sound', undefined, 'Rainy'],
    ['a deleted mix', buildMix().id, 'Rainy'],
  ])('that names %s applies that when it is selected', async (_name, mixId, expectedText) => {
    await selectRainy();

    await selectPreset(application, buildFocusPreset({ mixId }));

    expect(getSoundText()).toBe(expectedText);
  });

  test('applies a sound that it is given while selected', async () => {
    await editMix(application, FOCUS, THUNDER);

    await savePreset(application, { ...POMODORO, mixId: RAINY.id });

    expect(getSoundText()).toBe('Rainy');
  });

  test('applies a sound that is chosen for it a second time', async () => {
    await savePreset(application, { ...POMODORO, mixId: RAINY.id });
    await editMix(application, FOCUS, THUNDER);
    await saveMix(application, FOCUS, 'Stormy');

    await savePreset(application, { ...POMODORO, mixId: RAINY.id }, true);

    expect(getSoundText()).toBe('Rainy');
  });

  test('keeps a different sound when it is renamed', async () => {
    await selectPreset(application, WRITING);
    await selectRainy();

    await savePreset(application, { ...WRITING, name: 'Editing' });

    expect(getSoundText()).toBe('Rainy');
  });

  test.each([
    [WRITING, 'Writing (edited)'],
    [POMODORO, 'Pomodoro'],
  ])('is edited by another sound only if it names one (case %#)', async (preset, expectedText) => {
    await selectPreset(application, preset);

    await selectRainy();

    expect(getPresetText()).toBe(expectedText);
  });

  test("keeps the mode's unsaved mix when it is created in Settings", async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    await savePreset(application, { ...createPresetDraft(application, 'focus'), name: 'Email' });

    expect(getSoundText()).toBe('Rainy (edited)');
  });

  test('named Drift Off plays rain', async () => {
    await selectPreset(
      application,
      BUILT_IN_PRESETS.find(({ name }) => name === 'Drift Off')!,
    );

    expect(getSoundText('meditate')).toBe('Rain');
  });
});

describe('"Save as preset"', () => {
  async function saveSetupAs(name: string) {
    const draft = { ...createSetupDraft(application, 'focus'), name };
    await saveAndSelectPreset(application, draft);
    return application.storage.getRecord('presets', draft.id)!;
  }

  test('names the selected mix', async () => {
    await selectRainy();

    expect((await saveSetupAs('Email')).mixId).toBe(RAINY.id);
  });

  test('names off', async () => {
    await selectSound(application, FOCUS, { type: 'off' });

    expect((await saveSetupAs('Email')).mixId).toBe(NO_MIX_ID);
  });

  test('saves an edited mix with the preset', async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    const { mixId } = await saveSetupAs('Email');

    expect(application.storage.getRecord('mixes', mixId!)).toMatchObject({
      name: 'Email',
      ambience: { vol: 90 },
    });
  });

  test("does not replace a mix that has the preset's name", async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    await saveSetupAs('Rainy');

    expect(getSoundText()).toBe('Rainy (2)');
  });

  test('keeps playing an unsaved mix that exceeds the free limit', async () => {
    await editMix(application, FOCUS, THUNDER);
    await saveMix(application, FOCUS, 'Stormy');
    await editMix(application, FOCUS, LOUD_RAIN);

    await saveSetupAs('Email');

    expect(getSoundText()).toBe('Rainy (edited)');
  });
});

describe('an unsaved mix', () => {
  beforeEach(() => editMix(application, FOCUS, LOUD_RAIN));

  test.each([
    ['another mix', selectRainy],
    ['off', () => selectSound(application, FOCUS, { type: 'off' })],
    ['a preset with a mix', () => selectPreset(application, WRITING)],
  ])('stays in the list after %s is selected', async (_name, changeSound) => {
    await changeSound();

    expect(getCurrentSound(application, FOCUS).unsavedMix).toMatchObject(LOUD_RAIN);
  });

  test('leaves the list once it is saved', async () => {
    await saveMix(application, FOCUS, 'Downpour');

    expect(getCurrentSound(application, FOCUS).unsavedMix).toBeUndefined();
  });

  test('keeps playing after its original is deleted', async () => {
    await deleteMix(application, RAINY.id);

    expect(getSoundText()).toBe('Unsaved mix');
  });
});

test('a mode returns to the default mix when its mix is deleted', async () => {
  await updateSettings(application, { defaultMixId: WINDY.id });
  await selectRainy();

  await deleteMix(application, RAINY.id);

  expect(getSoundText()).toBe('Windy');
});

describe('a running session', () => {
  beforeEach(async () => {
    await selectRainy();
    await startSetup(application, 'focus');
  });

  async function getAudibleAmbience() {
    await flushPromises();
    return application.services.audio.audibleMix?.ambience;
  }

  test("passes a change on to its mode's screen", async () => {
    await editMix(application, FOCUS_SESSION, LOUD_RAIN);

    expect(getSoundText()).toBe('Rainy (edited)');
  });

  test("plays a change made on its mode's screen", async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    expect(await getAudibleAmbience()).toEqual({ kind: 'rain', vol: 90 });
  });

  test('does not change the sound of a preset that was selected meanwhile', async () => {
    await selectPreset(application, WRITING);

    await editMix(application, FOCUS_SESSION, LOUD_RAIN);

    expect(getSoundText()).toBe('Windy');
  });

  test('does not play a change to a preset that was selected meanwhile', async () => {
    await selectPreset(application, WRITING);

    await editMix(application, FOCUS, THUNDER);

    expect(await getAudibleAmbience()).toEqual({ kind: 'rain', vol: 60 });
  });

  describe.each([
    [false, undefined],
    [true, RAINY.ambience],
  ])('with playsInBreaks %s', (playsInBreaks, expectedAmbience) => {
    beforeEach(() => updateSettings(application, { playsInBreaks }));

    test('follows that setting in a break', async () => {
      await application.services.clock.advanceTime(27 * MINUTE_MS);

      expect(await getAudibleAmbience()).toEqual(expectedAmbience);
    });

    test('follows that setting in the final break', async () => {
      await application.sessionController.dispatchAction({ type: 'end' });

      await startSession(application, { preset: POMODORO, isFinalBreak: true });

      expect(await getAudibleAmbience()).toEqual(expectedAmbience);
    });
  });

  test('stops playing a deleted mix', async () => {
    await deleteMix(application, RAINY.id);

    expect(await getAudibleAmbience()).toBeUndefined();
  });
});
