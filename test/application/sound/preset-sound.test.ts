import {
  createPresetDraft,
  createSetupDraft,
  saveAndSelectPreset,
  savePreset,
} from '../../../src/application/presets/presets';
import { getSetup, getStartPreset, selectPreset } from '../../../src/application/presets/setups';
import { editMix, selectSound } from '../../../src/application/sound/current-sound';
import { saveMix } from '../../../src/application/sound/mixes';
import { BUILT_IN_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { NO_MIX_ID } from '../../../src/domain/presets/preset';
import { getPresetLabel } from '../../../src/text/presets/preset-names';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { type FakeApplication } from '../../harness/launch-with-data';
import {
  FOCUS,
  getSoundText,
  launchWithMixes,
  LOUD_RAIN,
  POMODORO,
  RAINY,
  selectRainy,
  THUNDER,
  WINDY,
  WRITING,
} from './launch-with-mixes';

let application: FakeApplication;

beforeEach(async () => {
  application = await launchWithMixes();
});

function getPresetText() {
  return getPresetLabel(getStartPreset(application, getSetup(application, 'focus')));
}

describe('a preset', () => {
  test.each([
    ['a mix', WINDY.id, 'Windy'],
    ['off', NO_MIX_ID, 'Sound off'],
    ['no sound', undefined, 'Rainy'],
    ['a deleted mix', buildMix().id, 'Rainy'],
  ])('that names %s applies that when it is selected', async (_name, mixId, expectedText) => {
    await selectRainy(application);

    await selectPreset(application, buildFocusPreset({ mixId }));

    expect(getSoundText(application)).toBe(expectedText);
  });

  test('applies a sound that it is given while selected', async () => {
    await editMix(application, FOCUS, THUNDER);

    await savePreset(application, { ...POMODORO, mixId: RAINY.id });

    expect(getSoundText(application)).toBe('Rainy');
  });

  test('applies a sound that is chosen for it a second time', async () => {
    await savePreset(application, { ...POMODORO, mixId: RAINY.id });
    await editMix(application, FOCUS, THUNDER);
    await saveMix(application, FOCUS, 'Stormy');

    await savePreset(application, { ...POMODORO, mixId: RAINY.id }, true);

    expect(getSoundText(application)).toBe('Rainy');
  });

  test('keeps a different sound when it is renamed', async () => {
    await selectPreset(application, WRITING);
    await selectRainy(application);

    await savePreset(application, { ...WRITING, name: 'Editing' });

    expect(getSoundText(application)).toBe('Rainy');
  });

  test.each([
    [WRITING, 'Writing (edited)'],
    [POMODORO, 'Pomodoro'],
  ])('is edited by another sound only if it names one (case %#)', async (preset, expectedText) => {
    await selectPreset(application, preset);

    await selectRainy(application);

    expect(getPresetText()).toBe(expectedText);
  });

  test("keeps the mode's unsaved mix when it is created in Settings", async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    await savePreset(application, { ...createPresetDraft(application, 'focus'), name: 'Email' });

    expect(getSoundText(application)).toBe('Rainy (edited)');
  });

  test('named Drift Off plays rain', async () => {
    await selectPreset(
      application,
      BUILT_IN_PRESETS.find(({ name }) => name === 'Drift Off')!,
    );

    expect(getSoundText(application, 'meditate')).toBe('Rain');
  });
});

describe('"Save as preset"', () => {
  async function saveSetupAs(name: string) {
    const draft = { ...createSetupDraft(application, 'focus'), name };
    await saveAndSelectPreset(application, draft);
    return application.storage.getRecord('presets', draft.id)!;
  }

  test('names the selected mix', async () => {
    await selectRainy(application);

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

    expect(getSoundText(application)).toBe('Rainy (2)');
  });

  test('keeps playing an unsaved mix that exceeds the free limit', async () => {
    await editMix(application, FOCUS, THUNDER);
    await saveMix(application, FOCUS, 'Stormy');
    await editMix(application, FOCUS, LOUD_RAIN);

    await saveSetupAs('Email');

    expect(getSoundText(application)).toBe('Rainy (edited)');
  });
});
