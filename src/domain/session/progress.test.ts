import { buildActiveSession, buildMeditatePreset } from '../../../test/builders/records';
import { MINUTE_MS } from '../time/units';
import { getClockSec, getEndOptions, getOutcome, getProgress } from './progress';

const openMeditation = buildActiveSession(buildMeditatePreset({ kind: 'open', settleSec: 60 }));

test.each([
  [59, 60, 'discarded'],
  [60, 60, 'completed'],
  [60, 1500, 'abandoned'],
  [1349, 1500, 'abandoned'],
  [1350, 1500, 'completed'],
  [59, undefined, 'discarded'],
  [60, undefined, 'completed'],
])('%i s of a plan of %s s is %s', (actualSec, plannedSec, expectedOutcome) => {
  expect(getOutcome(actualSec, plannedSec)).toBe(expectedOutcome);
});

test.each([
  [241, false],
  [242, true],
])(
  'at minute %i of an open-ended meditation with a settle-in, isTimerForgotten is %s',
  (minute, expected) => {
    const { isTimerForgotten } = getEndOptions(getProgress(openMeditation, minute * MINUTE_MS));

    expect(isTimerForgotten).toBe(expected);
  },
);

test('the clock counts up in playback, which is not practice', () => {
  const progress = getProgress({ ...openMeditation, kind: 'playback' }, 2 * MINUTE_MS);

  expect(getClockSec(progress)).toBe(120);
});
