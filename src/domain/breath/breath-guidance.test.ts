import { buildActiveSession, buildBreathePreset } from '../../../test/builders/records';
import { activeSessionSchema, type ActiveSession } from '../session/active-session';
import { getProgress } from '../session/progress';
import { buildSchedule } from '../session/schedule';
import { getCurrentBreathStep } from './breath-guidance';
import { buildBreathLoop } from './breath-steps';

const TWO_BREATHS = buildBreathePreset({
  inhale: 4,
  hold1: 7,
  exhale: 8,
  hold2: 0,
  durationMin: undefined,
  cycles: 2,
});
const SESSION = buildActiveSession(TWO_BREATHS);

function getStepName(session: ActiveSession, nowMs: number) {
  const step = getCurrentBreathStep(buildBreathLoop(TWO_BREATHS), getProgress(session, nowMs));
  return step && `${step.kind} ${step.breathIndex + 1}`;
}

test.each([
  [4999, undefined],
  [5000, 'inhale 1'],
  [9000, 'hold 1'],
  [24_000, 'inhale 2'],
])('after %i ms the step is %s', (nowMs, expectedName) => {
  expect(getStepName(SESSION, nowMs)).toBe(expectedName);
});

test('stays on the last step once the session is over', () => {
  expect(getStepName(SESSION, 43_000)).toBe('exhale 2');
});

test('does not count the lead-in as practice', () => {
  expect(getProgress(SESSION, 43_000)).toMatchObject({
    actualSec: 38,
    plannedSec: 38,
    isOver: true,
  });
});

describe('a session that version 1 left running', () => {
  const session = activeSessionSchema.parse({ ...SESSION, kind: undefined, isFinalBreak: false });

  test('keeps the times of its steps', () => {
    expect([0, 4000].map((nowMs) => getStepName(session, nowMs))).toEqual(['inhale 1', 'hold 1']);
  });

  test('keeps its end, also after it is stored again', () => {
    const storedSession = activeSessionSchema.parse(JSON.parse(JSON.stringify(session)));

    expect(buildSchedule(storedSession)).toMatchObject([{ kind: 'breathe', endAtMs: 38_000 }]);
  });
});
