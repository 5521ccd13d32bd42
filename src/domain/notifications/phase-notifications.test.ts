import fc from 'fast-check';

import {
  buildActiveSession,
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { BELLS } from '../sound/bell';
import { listBellCues } from '../sound/session-cues';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { listStaleAlertIds, planNotifications } from './phase-notifications';

const bellChoiceArbitrary = fc.constantFrom(...BELLS, 'none' as const);
const meditatePresetArbitrary = fc
  .record({
    startBell: bellChoiceArbitrary,
    endBell: bellChoiceArbitrary,
    settleSec: fc.constantFrom(0, 30),
    fadeSec: fc.constantFrom(0, 60),
    kind: fc.constantFrom('countdown' as const, 'open' as const),
  })
  .map(buildMeditatePreset);
const presetArbitrary = fc.oneof(
  meditatePresetArbitrary,
  fc.integer({ min: 1, max: 6 }).map((cycles) => buildFocusPreset({ cycles })),
  fc.constant(buildBreathePreset()),
);

test('the notifications play the bells that the app itself would ring', () => {
  const property = fc.property(presetArbitrary, bellChoiceArbitrary, (preset, phaseBell) => {
    const session = buildActiveSession(preset, 0);
    const expectedBells = listBellCues(session, { phaseBell, bellVolume: 80 }, 0).map(
      ({ startMs, bell }) => [startMs, bell],
    );

    const bells = planNotifications(session, { phaseBell, bellVolume: 80 }, 0)
      .filter(({ sound }) => sound !== 'silent' && sound !== 'vibration')
      .map(({ timestampMs, sound }) => [timestampMs, sound]);

    expect(bells).toEqual(expectedBells);
  });

  fc.assert(property, { seed: 7, numRuns: 500 });
});

describe('an alert from before the clock was set back', () => {
  const nowMs = 30 * MINUTE_MS;
  const earlierAlertId = `phase-end_${HOUR_MS}_session_0_bowl`;

  test('is replaced by a new alert', () => {
    const displayedIds = [earlierAlertId, `phase-end_${nowMs}_session_1_bowl`];

    expect(listStaleAlertIds(displayedIds, nowMs, false)).toEqual([earlierAlertId]);
  });

  test('is dismissed when the app is opened', () => {
    expect(listStaleAlertIds([earlierAlertId], nowMs, true)).toEqual([earlierAlertId]);
  });
});
