import { selectPreset } from '../../../src/application/presets/setups';
import { startSession, startSetup } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import {
  editMix,
  getCurrentSound,
  selectSound,
} from '../../../src/application/sound/current-sound';
import { deleteMix, saveMix } from '../../../src/application/sound/mixes';
import { switchStem } from '../../../src/domain/sound/mix-recipe';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { flushPromises } from '../../fakes/flush-promises';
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

const FOCUS_SESSION = { ...FOCUS, isSession: true };

let application: FakeApplication;

beforeEach(async () => {
  application = await launchWithMixes();
});

describe('the default mix', () => {
  test('plays in a mode whose sound was never chosen', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText(application)).toBe('Rainy');
  });

  test('does not override a mode that was set to off', async () => {
    await selectSound(application, FOCUS, { type: 'off' });

    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText(application)).toBe('Sound off');
  });

  test('plays in a mode in which a stem was switched on and off', async () => {
    await editMix(application, FOCUS, THUNDER);
    await editMix(application, FOCUS, switchStem(THUNDER, 'ambience', false));

    await updateSettings(application, { defaultMixId: RAINY.id });

    expect(getSoundText(application)).toBe('Rainy');
  });

  test('stops when its last stem is switched off', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });

    await editMix(application, FOCUS, switchStem(RAINY, 'ambience', false));

    expect(getSoundText(application)).toBe('Sound off');
  });

  test('does not change a mode that chose the same mix by name', async () => {
    await updateSettings(application, { defaultMixId: RAINY.id });
    await selectRainy(application);

    await updateSettings(application, { defaultMixId: WINDY.id });

    expect(getSoundText(application)).toBe('Rainy');
  });
});

describe('an unsaved mix', () => {
  beforeEach(() => editMix(application, FOCUS, LOUD_RAIN));

  test.each([
    ['another mix', () => selectRainy(application)],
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

    expect(getSoundText(application)).toBe('Unsaved mix');
  });
});

test('a mode returns to the default mix when its mix is deleted', async () => {
  await updateSettings(application, { defaultMixId: WINDY.id });
  await selectRainy(application);

  await deleteMix(application, RAINY.id);

  expect(getSoundText(application)).toBe('Windy');
});

describe('a running session', () => {
  beforeEach(async () => {
    await selectRainy(application);
    await startSetup(application, 'focus');
  });

  async function getAudibleAmbience() {
    await flushPromises();
    return application.services.audio.audibleMix?.ambience;
  }

  test("passes a change on to its mode's screen", async () => {
    await editMix(application, FOCUS_SESSION, LOUD_RAIN);

    expect(getSoundText(application)).toBe('Rainy (edited)');
  });

  test("plays a change made on its mode's screen", async () => {
    await editMix(application, FOCUS, LOUD_RAIN);

    expect(await getAudibleAmbience()).toEqual({ kind: 'rain', vol: 90 });
  });

  test('does not change the sound of a preset that was selected meanwhile', async () => {
    await selectPreset(application, WRITING);

    await editMix(application, FOCUS_SESSION, LOUD_RAIN);

    expect(getSoundText(application)).toBe('Windy');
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
