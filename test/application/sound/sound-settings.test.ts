import { startSession } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { unmuteSoundscape } from '../../../src/application/sound/sound-actions';
import type { Settings } from '../../../src/domain/settings/settings';
import { buildBreathePreset, buildFocusPreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithSound } from '../../harness/launch-with-sound';

const TWO_ROUNDS = buildFocusPreset({ workMin: 1, breakMin: 1, cycles: 2 });
const TWO_BOX_BREATHS = buildBreathePreset({ durationMin: undefined, cycles: 2 });

async function launchWithSettings(changes: Partial<Settings>) {
  const app = await launchWithSound();
  await updateSettings(app.application, changes);
  return app;
}

test.each([
  ['focus', { preset: TWO_ROUNDS }, [60, 120, 180]],
  ['breathwork', { preset: TWO_BOX_BREATHS }, [37]],
  ['the final break', { preset: TWO_ROUNDS, isFinalBreak: true }, [60]],
])('with ringsWhenSilenced, locked %s rings its own bells', async (_name, options, bells) => {
  const app = await launchWithSettings({ ringsWhenSilenced: true });
  await startSession(app.application, options);
  await app.setForeground(false);

  await app.advanceToSecond(190);

  expect(app.listAlerts()).toEqual({ bells, notifications: [] });
});

describe('breath tones', () => {
  test('stop when headphones disconnect', async () => {
    const app = await launchWithSettings({ breathTonesOn: true, phaseBell: 'none' });
    await app.startSession(TWO_BOX_BREATHS);
    await app.advanceToSecond(6);

    await app.device.emitEvent('headphonesDisconnected');
    await app.advanceToSecond(35);

    expect(app.device.listStrikeSeconds()).toEqual([5]);
  });

  test('return when the user unmutes them', async () => {
    const app = await launchWithSettings({ breathTonesOn: true, phaseBell: 'none' });
    await app.startSession(TWO_BOX_BREATHS);
    await app.advanceToSecond(2);
    await app.device.emitEvent('headphonesDisconnected');
    await app.advanceToSecond(23);

    await unmuteSoundscape(app.application);
    await flushPromises();
    await app.advanceToSecond(35);

    expect(app.device.listStrikeSeconds()).toEqual([25, 29, 33]);
  });

  test('play at bell volume 0, without the end bell', async () => {
    const app = await launchWithSettings({ breathTonesOn: true, bellVolume: 0 });
    await app.startSession(TWO_BOX_BREATHS);

    await app.advanceToSecond(40);

    expect(app.device.listStrikeSeconds()).toEqual([5, 9, 13, 17, 21, 25, 29, 33]);
  });
});
