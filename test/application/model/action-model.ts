import { countTime, getCurrentPhase, sumPracticeMs, type TimerModel } from './timer-model';

// The commands, stated a second time without the app's code.

export const TIMER_ACTIONS = [
  'pause',
  'resume',
  'skipBreak',
  'extend',
  'keepWorking',
  'takeBreak',
  'discard',
  'end',
  'endAndKeep',
  'stopPlayback',
] as const;
export type TimerAction = (typeof TIMER_ACTIONS)[number] | 'beginInterruption' | 'endInterruption';

export const AUTO_RESUME_WINDOW_MS = 120_000;
const LONG_STOP_MS = 6 * 3_600_000;
const FORGOTTEN_TIMER_MS = 4 * 3_600_000;

/** Returns when the timer stopped, if it has been paused or waiting for over six hours. */
export function findLongStopMs(timer: TimerModel, nowMs: number) {
  const { countedUntilMs } = timer.status === 'paused' ? timer : countTime(timer, nowMs);
  return nowMs - countedUntilMs > LONG_STOP_MS ? countedUntilMs : undefined;
}

function isTimerForgotten(timer: TimerModel) {
  const phase = getCurrentPhase(timer)!;
  return phase.remainingMs === Infinity && phase.spentMs > FORGOTTEN_TIMER_MS;
}

/** Returns the new session that continues `timer` after a long stop. */
export function restartTimer(timer: TimerModel, nowMs: number, utcOffsetMin: number): TimerModel {
  return {
    ...timer,
    startedAtMs: nowMs,
    utcOffsetMin,
    plannedMs: Math.max(0, timer.plannedMs - sumPracticeMs(timer)),
    phases: timer.phases.map((phase) => ({ ...phase, spentMs: 0 })),
  };
}

/** `timer` must not be over at `nowMs`. */
export function applyTimerAction(
  timer: TimerModel,
  action: TimerAction,
  nowMs: number,
): TimerModel {
  const countedTimer = countTime(timer, nowMs);
  const { status, phases, workEndedAtMs = -Infinity } = countedTimer;
  const phase = getCurrentPhase(countedTimer)!;
  const runningTimer: TimerModel = {
    ...countedTimer,
    status: 'running',
    countedUntilMs: nowMs,
    interruptedAtMs: undefined,
  };
  const editedTimer = status === 'paused' ? { ...timer, phases } : runningTimer;
  const endedAtMs = findLongStopMs(timer, nowMs) ?? nowMs;
  const endedTimer: TimerModel = { ...countedTimer, status: 'over', countedUntilMs: endedAtMs };

  switch (action) {
    case 'pause':
      if (status !== 'running') return { ...timer, interruptedAtMs: undefined };
      return { ...runningTimer, status: 'paused' };
    case 'resume':
      return status === 'running' ? timer : runningTimer;
    case 'beginInterruption':
      if (status !== 'running') return timer;
      return { ...runningTimer, status: 'paused', interruptedAtMs: nowMs };
    case 'endInterruption':
      if (nowMs >= (timer.interruptedAtMs ?? -Infinity) + AUTO_RESUME_WINDOW_MS) return timer;
      return runningTimer;
    case 'skipBreak':
      if (phase.kind !== 'break') return timer;
      phase.remainingMs = 0;
      return editedTimer;
    case 'extend':
      if (status === 'waiting' || phase.remainingMs === Infinity) return timer;
      if (!['work', 'meditate'].includes(phase.kind)) return timer;
      phase.remainingMs += 300_000;
      return editedTimer;
    case 'keepWorking': {
      if (phase.kind !== 'break' || nowMs - workEndedAtMs > LONG_STOP_MS) return timer;
      const workPhase = phases[phases.indexOf(phase) - 1]!;
      workPhase.spentMs += nowMs - workEndedAtMs;
      workPhase.remainingMs = Infinity;
      phase.remainingMs += phase.spentMs;
      phase.spentMs = 0;
      return runningTimer;
    }
    case 'takeBreak':
      if (phase.remainingMs !== Infinity || phase === phases.at(-1)) return timer;
      if (isTimerForgotten(countedTimer)) return applyTimerAction(timer, 'pause', nowMs);
      phase.remainingMs = 0;
      return { ...runningTimer, workEndedAtMs: nowMs };
    case 'stopPlayback':
      return timer.planName === 'playback' ? endedTimer : timer;
    case 'end':
      return endedTimer;
    case 'endAndKeep':
      return { ...endedTimer, plannedMs: 0 };
    case 'discard':
      return { ...endedTimer, phases: [] };
  }
}
