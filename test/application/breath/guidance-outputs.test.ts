import { updateSettings } from '../../../src/application/settings/update-settings';
import type { Preset } from '../../../src/domain/presets/preset';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildBreathePreset, buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithSession } from '../../harness/launch-with-session';

const LEAD_IN_MS = 5000;
const HAPTIC_PRESET = buildBreathePreset({
  inhale: 1,
  hold1: 2,
  exhale: 1,
  hold2: 0,
  durationMin: 1,
  guidance: 'haptic',
});

type Launch = Awaited<ReturnType<typeof launchWithSession>>;

async function launchOnSessionScreen(preset: Preset) {
  const launch = await launchWithSession(preset);
  launch.application.isSessionScreenFocused.set(true);
  await flushPromises();
  return launch;
}

const INTERRUPTIONS: [string, (launch: Launch) => unknown][] = [
  ['a pause', ({ application }) => application.sessionController.dispatchAction({ type: 'pause' })],
  ['End', ({ application }) => application.sessionController.dispatchAction({ type: 'end' })],
  ['the last breath', ({ services }) => services.clock.advanceTime(2 * MINUTE_MS)],
  ['leaving the app', ({ services }) => services.appState.setForeground(false)],
];

test('plays a rising train, hold ticks and a falling train in one breath', async () => {
  const { services } = await launchWithSession(HAPTIC_PRESET);

  await services.clock.advanceTime(LEAD_IN_MS + 3999);

  expect(services.haptics.pulses.map(({ intensity }) => intensity).join(' ')).toBe(
    'weak medium strong weak weak strong medium weak',
  );
});

test('plays no pulse during the lead-in', async () => {
  const { services } = await launchWithSession(HAPTIC_PRESET);

  await services.clock.advanceTime(LEAD_IN_MS - 1);

  expect(services.haptics.pulses).toEqual([]);
});

test('plays pulses at the strength in the settings', async () => {
  const { services, application } = await launchWithSession(HAPTIC_PRESET);

  await updateSettings(application, { haptics: 3 });
  await services.clock.advanceTime(LEAD_IN_MS + 1000);

  expect(services.haptics.pulses.at(-1)?.strength).toBe(3);
});

test('skips the pulses that a stall made late', async () => {
  const { services } = await launchWithSession(HAPTIC_PRESET);
  await services.clock.advanceTime(LEAD_IN_MS);

  services.clock.jumpTime(9500);
  await services.clock.advanceTime(0);

  expect(services.haptics.pulses).toHaveLength(1);
});

test('plays no pulse in visual mode', async () => {
  const { services } = await launchWithSession(buildBreathePreset({ guidance: 'visual' }));

  await services.clock.advanceTime(LEAD_IN_MS + 4000);

  expect(services.haptics.pulses).toEqual([]);
});

test.each([
  ['haptic breathwork', { isKeptAwake: true, isDimmed: true }, HAPTIC_PRESET],
  [
    'visual breathwork',
    { isKeptAwake: true, isDimmed: false },
    buildBreathePreset({ guidance: 'visual' }),
  ],
  ['a meditation', { isKeptAwake: false, isDimmed: false }, buildMeditatePreset()],
  [
    'a meditation that vibrates',
    { isKeptAwake: true, isDimmed: true },
    buildMeditatePreset({ vibratesWithBells: true }),
  ],
  ['focus', { isKeptAwake: false, isDimmed: false }, buildFocusPreset()],
])('during %s the display is %j', async (_description, expectedDisplay, preset) => {
  const { services } = await launchOnSessionScreen(preset);

  expect(services.display).toMatchObject(expectedDisplay);
});

test.each(INTERRUPTIONS)(
  'restores the display after %s',
  async (_description, interruptSession) => {
    const launch = await launchOnSessionScreen(HAPTIC_PRESET);

    await interruptSession(launch);
    await flushPromises();

    expect(launch.services.display).toMatchObject({ isKeptAwake: false, isDimmed: false });
  },
);

test('restores the brightness while the app is inactive', async () => {
  const { services } = await launchOnSessionScreen(HAPTIC_PRESET);

  services.appState.setInactive(true);
  await flushPromises();

  expect(services.display.isDimmed).toBe(false);
});

test.each(INTERRUPTIONS)('plays no pulse after %s', async (_description, interruptSession) => {
  const launch = await launchWithSession(HAPTIC_PRESET);
  const { clock, haptics } = launch.services;
  await interruptSession(launch);
  const pulseCount = haptics.pulses.length;

  await clock.advanceTime(LEAD_IN_MS + 4000);

  expect(haptics.pulses).toHaveLength(pulseCount);
});
