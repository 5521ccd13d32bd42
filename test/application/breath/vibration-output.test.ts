import { updateSettings } from '../../../src/application/settings/update-settings';
import type { MeditatePreset } from '../../../src/domain/presets/preset';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildBreathePreset, buildMeditatePreset } from '../../builders/records';
import type { FakeServices } from '../../harness/fake-services';
import { launchWithSession } from '../../harness/launch-with-session';

function launchMeditation(fields: Partial<MeditatePreset>) {
  const bells = { startBell: 'bowl', intervalBell: 'tingsha', endBell: 'bowl' } as const;
  return launchWithSession(
    buildMeditatePreset({
      ...bells,
      settleSec: 0,
      durationMin: 2,
      vibratesWithBells: true,
      ...fields,
    }),
  );
}

/** Advances the clock, and returns each second from now in which a pulse was played. */
async function listVibrationSeconds({ clock, haptics }: FakeServices, durationSec: number) {
  const seconds: number[] = [];
  for (let second = 0; second < durationSec; second++) {
    const pulseCount = haptics.pulses.length;
    await clock.advanceTime(second === 0 ? 999 : 1000);
    if (haptics.pulses.length > pulseCount) seconds.push(second);
  }
  return seconds;
}

test.each<[string, Partial<MeditatePreset>, number[]]>([
  ['a settle-in and a periodic bell', { settleSec: 10, intervalMin: 1 }, [10, 70, 130]],
  [
    'a timed bell',
    { usesTimedBells: true, timedBells: [{ offsetMin: 1, bell: 'gong' }] },
    [0, 60, 120],
  ],
  ['repeated bells', { startStrikeCount: 2, endStrikeCount: 3 }, [0, 5, 120, 125, 130]],
  ['no start or end sound', { startBell: 'none', endBell: 'none' }, [0, 120]],
  ['a drift-off', { fadeSec: 30 }, [0]],
  ['vibratesWithBells unset', { vibratesWithBells: undefined }, []],
])(
  'a meditation with %s vibrates at the expected seconds',
  async (_description, fields, expectedSeconds) => {
    const { services } = await launchMeditation(fields);

    expect(await listVibrationSeconds(services, 140)).toEqual(expectedSeconds);
  },
);

test('vibrates at bell volume 0', async () => {
  const { services, application } = await launchMeditation({ settleSec: 10 });

  await updateSettings(application, { bellVolume: 0 });

  expect(await listVibrationSeconds(services, 20)).toEqual([10]);
});

test('vibrates once for a bell although the output runs again', async () => {
  const { services, application } = await launchMeditation({});
  await services.clock.advanceTime(1000);

  await application.sessionController.refreshSession();

  expect(await listVibrationSeconds(services, 5)).toEqual([]);
});

test('stops vibrating at a pause', async () => {
  const { services, application } = await launchMeditation({ startStrikeCount: 3 });
  await services.clock.advanceTime(1000);

  await application.sessionController.dispatchAction({ type: 'pause' });

  expect(await listVibrationSeconds(services, 130)).toEqual([]);
});

test.each([
  ['open', [0]],
  ['countdown', []],
] as const)('End of the kind %s vibrates at %j', async (kind, expectedSeconds) => {
  const { services, application } = await launchMeditation({ kind });
  await services.clock.advanceTime(MINUTE_MS);

  await application.sessionController.dispatchAction({ type: 'end' });

  expect(await listVibrationSeconds(services, 5)).toEqual(expectedSeconds);
});

test('does not vibrate for bells that passed while the app was suspended', async () => {
  const { services } = await launchMeditation({ settleSec: 10, intervalMin: 1 });

  services.clock.jumpTime(3 * MINUTE_MS);

  expect(await listVibrationSeconds(services, 5)).toEqual([]);
});

test.each([
  ['haptic', 18],
  ['visual', 0],
] as const)('%s breathwork ends with %i strong pulses', async (guidance, expectedCount) => {
  const preset = buildBreathePreset({ guidance, durationMin: undefined, cycles: 1 });
  const { clock, haptics } = (await launchWithSession(preset)).services;
  await clock.advanceTime(20_999);
  const pulseCount = haptics.pulses.length;

  await clock.advanceTime(5000);

  expect(haptics.pulses.slice(pulseCount).map(({ intensity }) => intensity)).toEqual(
    Array(expectedCount).fill('strong'),
  );
});
