import type { SessionModel } from './history-model';
import { PLANS, type PhaseKind, type PlanName } from './plans';

// The timing rules, stated a second time without the app's code. Each phase has a counter.

export const TIMER_ACTIONS = [
  'pause',
  'resume',
  'skipBreak',
  'extend',
  'end',
  'endAndKeep',
] as const;
export type TimerAction = (typeof TIMER_ACTIONS)[number] | 'beginInterruption' | 'endInterruption';

export const AUTO_RESUME_WINDOW_MS = 120_000;

interface PhaseCounter {
  kind: PhaseKind;
  spentMs: number;
  remainingMs: number;
}

export interface TimerModel {
  id: string;
  planName: PlanName;
  startedAtMs: number;
  utcOffsetMin: number;
  /** The counters include the time up to this instant. */
  countedUntilMs: number;
  status: 'running' | 'paused' | 'over';
  interruptedAtMs?: number;
  phases: PhaseCounter[];
}

function sumMs(phases: PhaseCounter[], field: 'spentMs' | 'remainingMs') {
  return phases.reduce((totalMs, phase) => totalMs + phase[field], 0);
}

export function createTimer(
  id: string,
  planName: PlanName,
  nowMs: number,
  utcOffsetMin: number,
): TimerModel {
  const phases = PLANS[planName].phases.map(([kind, durationSec]) => ({
    kind,
    spentMs: 0,
    remainingMs: durationSec * 1000,
  }));
  return {
    id,
    planName,
    startedAtMs: nowMs,
    utcOffsetMin,
    countedUntilMs: nowMs,
    status: 'running',
    phases,
  };
}

export function getCurrentPhase({ phases }: TimerModel) {
  return phases.find(({ remainingMs }) => remainingMs > 0);
}

/** Returns a copy of `timer` that has counted up to `nowMs`, or up to its end. */
export function countTime(timer: TimerModel, nowMs: number): TimerModel {
  const nextTimer = { ...timer, phases: timer.phases.map((phase) => ({ ...phase })) };
  let uncountedMs = timer.status === 'running' ? Math.max(0, nowMs - timer.countedUntilMs) : 0;
  for (const phase of nextTimer.phases) {
    const countedMs = Math.min(uncountedMs, phase.remainingMs);
    phase.spentMs += countedMs;
    phase.remainingMs -= countedMs;
    uncountedMs -= countedMs;
  }
  nextTimer.countedUntilMs = nowMs - uncountedMs;
  if (!getCurrentPhase(nextTimer)) nextTimer.status = 'over';
  return nextTimer;
}

/** Moves the instants of the timer's last commands back with the clock. */
export function moveTimerBack(timer: TimerModel, setbackMs: number): TimerModel {
  return {
    ...timer,
    countedUntilMs: timer.countedUntilMs - setbackMs,
    interruptedAtMs: timer.interruptedAtMs && timer.interruptedAtMs - setbackMs,
  };
}

function keepFinishedRounds(timer: TimerModel): TimerModel {
  const keptCount =
    timer.phases.findLastIndex(({ kind, remainingMs }) => kind === 'work' && remainingMs === 0) + 1;
  if (keptCount === 0) return timer;
  return {
    ...timer,
    phases: timer.phases.slice(0, keptCount),
    countedUntilMs: timer.countedUntilMs - sumMs(timer.phases.slice(keptCount), 'spentMs'),
  };
}

/** `timer` must not be over at `nowMs`. */
export function applyTimerAction(
  timer: TimerModel,
  action: TimerAction,
  nowMs: number,
): TimerModel {
  const nextTimer = countTime(timer, nowMs);
  const phase = getCurrentPhase(nextTimer)!;
  switch (action) {
    case 'pause':
      if (timer.status !== 'running') return { ...timer, interruptedAtMs: undefined };
      return { ...nextTimer, status: 'paused' };
    case 'resume':
      if (timer.status !== 'paused') return timer;
      return { ...nextTimer, status: 'running', interruptedAtMs: undefined };
    case 'beginInterruption':
      if (timer.status !== 'running') return timer;
      return { ...nextTimer, status: 'paused', interruptedAtMs: nowMs };
    case 'endInterruption':
      if (nowMs >= (timer.interruptedAtMs ?? -Infinity) + AUTO_RESUME_WINDOW_MS) return timer;
      return applyTimerAction(timer, 'resume', nowMs);
    case 'skipBreak':
      if (phase.kind !== 'break') return timer;
      phase.remainingMs = 0;
      return nextTimer;
    case 'extend':
      if (!['work', 'meditate'].includes(phase.kind) || phase.remainingMs === Infinity)
        return timer;
      phase.remainingMs += 300_000;
      return nextTimer;
    case 'end':
      return { ...nextTimer, status: 'over' };
    case 'endAndKeep':
      return { ...keepFinishedRounds(nextTimer), status: 'over' };
  }
}

export function listPhaseEnds(timer: TimerModel | undefined, nowMs: number) {
  if (timer?.status !== 'running') return [];
  const phases = countTime(timer, nowMs).phases.filter(({ remainingMs }) => remainingMs > 0);
  return phases
    .map(({ kind }, index) => ({
      kind,
      timestampMs: nowMs + sumMs(phases.slice(0, index + 1), 'remainingMs'),
    }))
    .filter(({ timestampMs }) => timestampMs !== Infinity);
}

/** Returns what a timer that is over adds to the history. */
export function buildSessionModel(timer: TimerModel): SessionModel | undefined {
  const { id, planName, startedAtMs, utcOffsetMin, countedUntilMs, phases } = timer;
  const practice = phases.filter(({ kind }) => !['break', 'settle', 'leadIn'].includes(kind));
  const practicedMs = sumMs(practice, 'spentMs');
  const missedMs = planName === 'openMeditation' ? 0 : sumMs(practice, 'remainingMs');
  if (practicedMs < 60_000) return undefined;

  const endedAtMs = Math.max(countedUntilMs, startedAtMs + sumMs(phases, 'spentMs'));
  return {
    id,
    mode: PLANS[planName].preset.mode,
    startedAtMs,
    endedAtMs,
    utcOffsetMin,
    actualSec: Math.floor(practicedMs / 1000),
    status: practicedMs >= 9 * missedMs ? 'completed' : 'abandoned',
    note: '',
    updatedAtMs: endedAtMs,
  };
}
