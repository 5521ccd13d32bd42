import fc from 'fast-check';

import type { BreathStepKind } from './breath-steps';
import { listPulses } from './haptic-pulses';

function listStepPulses(kind: BreathStepKind, endMs: number) {
  return listPulses({ kind, startMs: 0, endMs, breathIndex: 0, startFullness: 0, endFullness: 1 });
}

test.each([
  ['inhale', ['weak', 'weak', 'medium', 'strong', 'strong']],
  ['exhale', ['strong', 'strong', 'medium', 'weak', 'weak']],
] as const)('a two-second %s has the intensities %j', (kind, expectedIntensities) => {
  expect(listStepPulses(kind, 2000).map(({ intensity }) => intensity)).toEqual(expectedIntensities);
});

test('gives the second inhale a rising train of its own', () => {
  expect(listStepPulses('secondInhale', 1000).map(({ intensity }) => intensity)).toEqual([
    'weak',
    'medium',
    'strong',
  ]);
});

test('ticks lightly once a second on a hold', () => {
  expect(listStepPulses('hold', 2500)).toEqual([
    { elapsedMs: 0, intensity: 'weak' },
    { elapsedMs: 1000, intensity: 'weak' },
    { elapsedMs: 2000, intensity: 'weak' },
  ]);
});

test.each([
  ['inhale', 'closer together', -1],
  ['exhale', 'further apart', 1],
] as const)('the pulses of any %s get %s', (kind, _description, expectedSign) => {
  fc.assert(
    fc.property(fc.integer({ min: 350, max: 20_000 }), (durationMs) => {
      const timesMs = listStepPulses(kind, durationMs).map(({ elapsedMs }) => elapsedMs);
      const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
      const signs = intervalsMs
        .slice(1)
        .map((intervalMs, index) => Math.sign(intervalMs - intervalsMs[index]!));

      expect(new Set(signs)).toEqual(new Set([expectedSign]));
    }),
    { seed: 4 },
  );
});
