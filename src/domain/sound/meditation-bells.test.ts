import fc from 'fast-check';

import {
  buildActiveSession,
  buildMeditatePreset,
  buildTimedBellFields,
} from '../../../test/builders/records';
import type { MeditatePreset } from '../presets/preset';
import { applyCommand } from '../session/command';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import { createTimedBell, listBellOffsetsMin } from './meditation-bells';
import { findNextMeditationBell, listBellCues } from './session-cues';

function buildPreset(fields: Partial<MeditatePreset>) {
  const bells = { startBell: 'bowl', intervalBell: 'tingsha', endBell: 'bowl' } as const;
  return buildMeditatePreset({ ...bells, durationMin: 45, settleSec: 0, ...fields });
}

test.each([
  [[], 5],
  [[20, 10], 25],
  [[44], 43],
  [[10, 60], 15],
])('adds to the timed bells at %j one at minute %i', (offsetsMin, expectedMin) => {
  expect(createTimedBell(buildPreset(buildTimedBellFields(...offsetsMin))).offsetMin).toBe(
    expectedMin,
  );
});

test('rings each timed bell with its own sound, and no periodic bell', () => {
  const timedBells: MeditatePreset['timedBells'] = [
    { offsetMin: 35, bell: 'woodblock' },
    { offsetMin: 10, bell: 'gong' },
  ];
  const session = buildActiveSession(
    buildPreset({ intervalMin: 5, usesTimedBells: true, timedBells }),
  );

  const cues = listBellCues(session, DEFAULT_SETTINGS, -Infinity);

  expect(cues.map(({ bell, startMs }) => `${bell}@${startMs / MINUTE_MS}`)).toEqual([
    'bowl@0',
    'gong@10',
    'woodblock@35',
    'bowl@45',
  ]);
});

test('rings a timed bell that an extension brings inside the meditation', () => {
  const session = buildActiveSession(buildPreset(buildTimedBellFields(47)));

  const extendedSession = applyCommand(session, { type: 'extend', timestampMs: MINUTE_MS })!;

  expect(findNextMeditationBell(extendedSession, MINUTE_MS)?.startMs).toBe(47 * MINUTE_MS);
});

test('lists an offset for exactly the interval bells that ring', () => {
  const minuteArbitrary = fc.integer({ min: 1, max: 60 });
  const fieldsArbitrary = fc.oneof(
    fc.record({ intervalMin: minuteArbitrary }),
    fc
      .array(minuteArbitrary, { maxLength: 12 })
      .map((offsetsMin) => buildTimedBellFields(...offsetsMin)),
  );
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const preset = buildPreset(fields);
      const session = buildActiveSession(preset);
      const rungMinutes: number[] = [];

      for (
        let bell = findNextMeditationBell(session, 0);
        bell;
        bell = findNextMeditationBell(session, bell.startMs)
      ) {
        rungMinutes.push(bell.startMs / MINUTE_MS);
      }

      expect(listBellOffsetsMin(preset, 45)).toEqual(rungMinutes);
    }),
    { seed: 7 },
  );
});
