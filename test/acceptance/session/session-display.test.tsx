import { router } from 'expo-router';

import { buildBreathePreset } from '../../builders/records';
import { pressStart } from '../../harness/operate-controls';
import { pressButton, runAndFlush } from '../../harness/render-app';

const HAPTIC_PRESET = buildBreathePreset({ guidance: 'haptic' });

describe('haptic guidance', () => {
  test.each(['Back', /^Mixer/])('keeps the screen after %s awake and undimmed', async (button) => {
    const { services } = await pressStart(HAPTIC_PRESET);

    await pressButton(button);

    expect(services.display).toMatchObject({ isKeptAwake: true, isDimmed: false });
  });

  test('dims the session screen when the user returns to it', async () => {
    const { services } = await pressStart(HAPTIC_PRESET);
    await pressButton('Back');

    await pressButton('Return to session');

    expect(services.display.isDimmed).toBe(true);
  });

  test('dims a session screen that a link opens over the mixer', async () => {
    const { services } = await pressStart(HAPTIC_PRESET);
    await pressButton(/^Mixer/);

    await runAndFlush(() => router.push('/session'));

    expect(services.display.isDimmed).toBe(true);
  });
});
