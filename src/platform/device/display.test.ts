import { createDisplay } from './display';

function createScreen(os: 'ios' | 'android', userBrightness = 0.8) {
  const screen = {
    brightness: userBrightness,
    isReadable: true,
    isOverridden: false,
    keepAwakeTags: new Set<string | undefined>(),
  };
  const display = createDisplay({
    os,
    brightness: {
      getBrightnessAsync: async () => {
        if (!screen.isReadable) throw new Error('SettingNotFoundException');
        return screen.brightness;
      },
      setBrightnessAsync: async (brightness) =>
        void Object.assign(screen, { brightness, isOverridden: true }),
      restoreSystemBrightnessAsync: async () =>
        void Object.assign(screen, { brightness: userBrightness, isOverridden: false }),
    },
    keepAwake: {
      activateKeepAwakeAsync: async (tag) => void screen.keepAwakeTags.add(tag),
      deactivateKeepAwake: async (tag) => void screen.keepAwakeTags.delete(tag),
    },
  });
  return { screen, display };
}

test.each([
  [0.8, 0.05],
  [0.02, 0.02],
])('dims a brightness of %d to %d', async (userBrightness, expectedBrightness) => {
  const { screen, display } = createScreen('ios', userBrightness);

  await display.setDimmed(true);

  expect(screen.brightness).toBe(expectedBrightness);
});

test("restores the user's brightness on iOS after two requests to dim", async () => {
  const { screen, display } = createScreen('ios', 0.8);
  await display.setDimmed(true);
  await display.setDimmed(true);

  await display.setDimmed(false);

  expect(screen.brightness).toBe(0.8);
});

test('dims on Android when the adaptive brightness cannot be read', async () => {
  const { screen, display } = createScreen('android');
  screen.isReadable = false;

  await display.setDimmed(true);

  expect(screen.brightness).toBe(0.01);
});

test('returns control of the brightness to Android', async () => {
  const { screen, display } = createScreen('android');
  await display.setDimmed(true);

  await display.setDimmed(false);

  expect(screen.isOverridden).toBe(false);
});

test('keeps the screen awake', async () => {
  const { screen, display } = createScreen('ios');

  await display.setKeepAwake(true);

  expect(screen.keepAwakeTags.size).toBe(1);
});

test('lets the screen lock again', async () => {
  const { screen, display } = createScreen('ios');
  await display.setKeepAwake(true);

  await display.setKeepAwake(false);

  expect(screen.keepAwakeTags.size).toBe(0);
});
