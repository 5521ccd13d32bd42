import { screen } from 'expo-router/testing-library';

import { startSession, startSetup } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { buildFocusPreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { moveSlider, pressControl, submitName, typeText } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';
import { DRIZZLE, openMixerWithDrizzle } from './open-mixer';

async function openMixerInSession(services = createFakeServices()) {
  const { application } = await openMixerWithDrizzle(services);
  await runAndFlush(() => startSetup(application, 'focus'));
  return services;
}

test('a saved mix appears and plays with the same volumes after the app is reopened', async () => {
  const services = createFakeServices();
  await renderApp(services, '/mixer?mode=focus');
  await pressControl('switch', 'Ambience');
  await moveSlider('Ambience volume', 'slidingComplete', 72);
  await pressControl('switch', 'Beat');
  await pressButton('Band');
  await pressControl('radio', 'Theta 6 Hz');
  await pressButton('Close');
  await moveSlider('Beat volume', 'slidingComplete', 18);
  await pressButton('Save mix');
  await submitName('Rain Theta');
  screen.unmount();

  const application = await renderApp(services, '/meditate');
  await runAndFlush(() => updateSettings(application, { checkinsOn: false }));
  await pressButton(/^Mixer/);
  await pressControl('radio', 'Rain Theta');
  await pressButton('Done');
  await pressButton('Start');

  expect(services.audio.audibleMix).toMatchObject({
    ambience: { kind: 'rain', vol: 72 },
    beat: { kind: 'binaural', band: 'theta', vol: 18 },
    accent: { kind: 'off' },
  });
});

test("rain plays two taps from a mode's screen", async () => {
  const services = createFakeServices();
  await renderApp(services);

  await pressButton('Mixer: Sound off');
  await pressControl('radio', 'Rain');

  expect(services.audio.audibleMix?.ambience.kind).toBe('rain');
});

describe('the preview', () => {
  test('stops when its mix is deleted', async () => {
    const { services } = await openMixerWithDrizzle();
    await pressButton('Play preview');
    await pressButton('Edit mixes');
    await pressButton('Delete Drizzle');

    await pressButton('Delete');

    expect(services.audio.audibleMix).toBeUndefined();
  });

  test('follows a slider while it moves', async () => {
    const { services } = await openMixerWithDrizzle();

    await moveSlider('Ambience volume', 'valueChange', 55);

    expect(services.audio.audibleMix?.ambience.vol).toBe(55);
  });

  test('stays off through changes once the user has stopped it', async () => {
    const { services } = await openMixerWithDrizzle();
    await pressButton('Play preview');
    await pressButton('Stop preview');

    await pressControl('switch', 'Accent');

    expect(services.audio.audibleMix).toBeUndefined();
  });

  test('stops when the user leaves the mixer', async () => {
    const { services } = await openMixerWithDrizzle();
    await pressButton('Play preview');

    await pressButton('Back');

    expect(services.audio.audibleMix).toBeUndefined();
  });

  test('returns to the stored mix when a change cannot be saved', async () => {
    const { services } = await openMixerWithDrizzle();
    services.database.isDiskFull = true;

    await moveSlider('Ambience volume', 'slidingComplete', 90);

    expect(services.audio.audibleMix?.ambience.vol).toBe(30);
  });
});

test.each([
  ['Binaural', 1],
  ['Solfeggio', 0],
])('%s shows %i headphone hints', async (beatType, expectedCount) => {
  await openMixerWithDrizzle();
  await pressControl('switch', 'Beat');

  await pressControl('radio', beatType);

  expect(screen.queryAllByText(/Use headphones/)).toHaveLength(expectedCount);
});

describe('recipes', () => {
  test('an empty name blocks saving', async () => {
    await openMixerWithDrizzle();
    await pressButton('Save mix');

    await submitName(' ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed name', async () => {
    const { services } = await openMixerWithDrizzle();
    services.database.isDiskFull = true;
    await pressButton('Save mix');

    await submitName('Evening');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
  });

  test('Save mix reopens without a cancelled name', async () => {
    await openMixerWithDrizzle();
    await pressButton('Save mix');
    await typeText('Name', 'Evening');
    await pressButton('Cancel');

    await pressButton('Save mix');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drizzle');
  });

  test('Rename reopens without a cancelled name', async () => {
    await openMixerWithDrizzle();
    await pressButton('Edit mixes');
    await pressButton('Rename Drizzle');
    await typeText('Name', 'Evening');
    await pressButton('Cancel');

    await pressButton('Rename Drizzle');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drizzle');
  });

  test('a recipe can be renamed', async () => {
    await openMixerWithDrizzle();
    await pressButton('Edit mixes');
    await pressButton('Rename Drizzle');

    await submitName('Mist');

    expect(screen.getByRole('button', { name: 'Rename Mist' })).toBeOnTheScreen();
  });

  test('a recipe can be deleted', async () => {
    await openMixerWithDrizzle();
    await pressButton('Edit mixes');
    await pressButton('Delete Drizzle');

    await pressButton('Delete');

    expect(screen.getByText('No saved mixes')).toBeOnTheScreen();
  });

  test('unsaved changes can be selected again after trying a recipe', async () => {
    const { services } = await openMixerWithDrizzle();
    await moveSlider('Ambience volume', 'slidingComplete', 90);
    await pressControl('radio', 'Low Tide');

    await pressControl('radio', 'Drizzle (edited)');

    expect(services.audio.audibleMix?.ambience).toEqual({ kind: 'rain', vol: 90 });
  });
});

describe('during a session', () => {
  test('"Off" for another mode does not silence it', async () => {
    const services = createFakeServices();
    const application = await renderApp(services, '/mixer?mode=meditate');
    await runAndFlush(() =>
      startSession(application, { preset: buildFocusPreset(), mix: DRIZZLE }),
    );
    await pressControl('radio', 'Brown noise');

    await pressControl('radio', 'Off');

    expect(services.audio.audibleMix?.ambience.kind).toBe('rain');
  });

  test('a change keeps playing after the mixer closes', async () => {
    const services = await openMixerInSession();
    await pressControl('switch', 'Accent');

    await pressButton('Back');

    expect(services.audio.audibleMix?.accent.kind).toBe('bowl');
  });

  describe.each([
    ['stored', false],
    ['not stored', true],
  ])('after a mute that was %s', (_name, isDiskFull) => {
    async function openMutedMixer() {
      const services = await openMixerInSession();
      services.database.isDiskFull = isDiskFull;
      await runAndFlush(() => services.audio.disconnectHeadphones());
      return services;
    }

    test('Unmute restores the soundscape', async () => {
      const services = await openMutedMixer();

      await pressButton('Unmute');

      expect(services.audio.audibleMix?.ambience.kind).toBe('rain');
    });

    test('a slider starts no preview on the speaker', async () => {
      const services = await openMutedMixer();

      await moveSlider('Ambience volume', 'valueChange', 90);

      expect(services.audio.audibleMix).toBeUndefined();
    });
  });

  test('the screen says that audio failed to start', async () => {
    const services = createFakeServices();
    services.audio.shouldFailToStart = true;

    await openMixerInSession(services);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Sound could not start. The timer is running, and notifications alert you instead.',
    );
  });
});
