// The watch repeats these rules in Swift. targets/rules/Tests/Watch runs the same vectors.
import { buildActiveSession, buildFocusPreset, buildSession } from '../../../test/builders/records';
import breathVectors from '../../../test/vectors/watch-breath-patterns.json';
import commandVectors from '../../../test/vectors/watch-commands.json';
import outcomeVectors from '../../../test/vectors/watch-outcomes.json';
import streakVectors from '../../../test/vectors/watch-streaks.json';
import timelineVectors from '../../../test/vectors/watch-timelines.json';
import { getAlertText } from '../../text/notifications/alert-text';
import { buildBreathLoop, getBreatheDurationMs, getBreathStep } from '../breath/breath-steps';
import { sumDailySeconds } from '../history/daily-totals';
import { getSessionDay } from '../history/local-day';
import { getCurrentStreak, listStreaks } from '../history/streak';
import { BUILT_IN_PRESETS } from '../presets/built-in-presets';
import { getTimeline } from '../session/active-session';
import { applyCommand, type Command } from '../session/command';
import { getOutcome, getProgress } from '../session/progress';
import { getSessionResult } from '../session/session-result';

describe('a timeline', () => {
  test.each(timelineVectors)('$name', ({ plan, expected }) => {
    const session = buildActiveSession(buildFocusPreset(plan));

    const phases = getTimeline(session).map((phase) => {
      const { title, body } = getAlertText(session, phase);
      return { ...phase, alertTitle: title, alertBody: body };
    });

    expect(phases).toMatchObject(expected);
  });
});

describe('a session', () => {
  test.each(commandVectors)('$name', ({ plan, commands, nowMs, expected }) => {
    let session = buildActiveSession(buildFocusPreset(plan));

    for (const command of commands) session = applyCommand(session, command as Command)!;

    const { phase, remainingMs, actualSec, plannedSec, isOver } = getProgress(session, nowMs);
    const result = isOver ? getSessionResult(session, nowMs) : undefined;
    expect({
      phaseIndex: phase.index,
      remainingMs,
      actualSec,
      plannedSec,
      outcome: result?.outcome,
      endedAtMs: result?.endedAtMs,
    }).toEqual(expected);
  });

  test.each(outcomeVectors)(
    'is $expected after $actualSec of $plannedSec seconds',
    ({ actualSec, plannedSec, expected }) => {
      expect(getOutcome(actualSec, plannedSec)).toBe(expected);
    },
  );
});

describe.each(BUILT_IN_PRESETS.filter((preset) => preset.mode === 'breathe'))('$name', (preset) => {
  const { steps, durations } = breathVectors.find(({ name }) => name === preset.name)!;

  test.each(steps)('has the step $kind from $startMs ms', (step) => {
    expect(getBreathStep(buildBreathLoop(preset), step.startMs)).toMatchObject(step);
  });

  test.each(durations)(
    'rounds $durationMin min up to $expectedMs ms',
    ({ durationMin, expectedMs }) => {
      expect(getBreatheDurationMs({ ...preset, cycles: undefined, durationMin })).toBe(expectedMs);
    },
  );
});

describe.each(streakVectors)('a streak that $name', (vector) => {
  const { dayStartHour, phoneStarts, watchStarts, now } = vector;

  function buildVectorSession({ localTime, utcOffsetMin }: typeof now) {
    const startedAt = new Date(Date.parse(`${localTime}Z`) - utcOffsetMin * 60_000).toISOString();
    return buildSession({ startedAt, utcOffsetMin });
  }

  test('reaches the watch as ranges of days', () => {
    const dailySeconds = sumDailySeconds(phoneStarts.map(buildVectorSession), dayStartHour);

    expect(listStreaks(dailySeconds)).toEqual(vector.phoneStreaks);
  });

  test('has the same length on the phone after the sync', () => {
    const sessions = [...phoneStarts, ...watchStarts].map(buildVectorSession);
    const today = getSessionDay(buildVectorSession(now), dayStartHour);

    const dayCount = getCurrentStreak(sumDailySeconds(sessions, dayStartHour), today);

    expect(dayCount).toBe(vector.expectedDayCount);
  });
});
