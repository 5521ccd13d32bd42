import { buildMeditatePreset, buildTimedBellFields } from '../../../test/builders/records';
import type { MeditatePreset } from '../../domain/presets/preset';
import { describeBells } from './describe-bells';

const PRESET = buildMeditatePreset({
  durationMin: 45,
  startBell: 'bowl',
  intervalBell: 'tingsha',
  endBell: 'bowl',
});

test.each<[string, Partial<MeditatePreset>]>([
  [
    'Bowl × 3, at 10 and 35 min',
    { startStrikeCount: 3, endStrikeCount: 3, ...buildTimedBellFields(35, 10) },
  ],
  ['Bowl to start, gong × 2 to end', { endBell: 'gong', endStrikeCount: 2 }],
  ['Bowl to start', { fadeSec: 60 }],
  ['Bowl, every 5 min, vibration', { intervalMin: 5, vibratesWithBells: true }],
  ['Bowl', { intervalMin: 45 }],
  ['Bowl, every 45 min', { intervalMin: 45, kind: 'open' }],
  ['Bowl, at 10 min', buildTimedBellFields(10, 10, 45)],
  ['Bowl, at 5 set times', buildTimedBellFields(1, 2, 3, 4, 5)],
  ['None', { startBell: 'none', endBell: 'none' }],
])('describes the bells of a 45-minute meditation as "%s"', (expectedText, fields) => {
  expect(describeBells({ ...PRESET, ...fields })).toBe(expectedText);
});
