import type { SessionModel } from './history-model';
import { PLANS, type PhaseKind, type PlanName } from './plans';

// The timing rules, stated a second time without the app's code. Each phase has a counter.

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
  status: 'running' | 'paused' | 'waiting' | 'over';
  /** The practice that completes the session at 90%. It is 0 when any length does. */
  plannedMs: number;
  workEndedAtMs?: number;
  interruptedAtMs?: number;
  phases: PhaseCounter[];
}

function sumMs(phases: PhaseCounter[], field: 'spentMs' | 'remainingMs') {
  return phases.reduce((totalMs, phase) => totalMs + phase[field], 0);
}

function listPractice(phases: PhaseCounter[]) {
  return phases.filter(({ kind }) => !['break', 'settle', 'leadIn', 'playback'].includes(kind));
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
  const plannedMs = sumMs(listPractice(phases), 'remainingMs');
  return {
    id,
    planName,
    startedAtMs: nowMs,
    utcOffsetMin,
    countedUntilMs: nowMs,
    status: 'running',
    plannedMs: plannedMs === Infinity ? 0 : plannedMs,
    phases,
  };
}

export function getCurrentPhase({ phases }: TimerModel) {
  return phases.find(({ remainingMs }) => remainingMs > 0);
}

/** Returns a copy of `timer` that has counted up to `nowMs`, a wait or its end. */
export function countTime(timer: TimerModel, nowMs: number): TimerModel {
  const nextTimer = { ...timer, phases: timer.phases.map((phase) => ({ ...phase })) };
  let uncountedMs = timer.status === 'running' ? Math.max(0, nowMs - timer.countedUntilMs) : 0;
  for (const phase of nextTimer.phases.filter(({ remainingMs }) => remainingMs > 0)) {
    const countedMs = Math.min(uncountedMs, phase.remainingMs);
    phase.spentMs += countedMs;
    phase.remainingMs -= countedMs;
    uncountedMs -= countedMs;
    if (phase.remainingMs > 0) break;
    if (phase.kind === 'work') nextTimer.workEndedAtMs = nowMs - uncountedMs;
    if (timer.planName === 'waitingRounds') {
      nextTimer.status = 'waiting';
      break;
    }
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
    workEndedAtMs: timer.workEndedAtMs && timer.workEndedAtMs - setbackMs,
    interruptedAtMs: timer.interruptedAtMs && timer.interruptedAtMs - setbackMs,
  };
}

export function sumPracticeMs({ phases }: TimerModel) {
  return sumMs(listPractice(phases), 'spentMs');
}

/** Returns the phase ends after `nowMs` that have an alert. */
export function listPhaseEnds(timer: TimerModel | undefined, nowMs: number) {
  const countedTimer = timer && countTime(timer, nowMs);
  if (countedTimer?.status !== 'running') return [];
  const phases = countedTimer.phases.filter(({ remainingMs }) => remainingMs > 0);
  return phases
    .slice(0, countedTimer.planName === 'waitingRounds' ? 1 : undefined)
    .map(({ kind }, index) => ({
      kind,
      timestampMs: nowMs + sumMs(phases.slice(0, index + 1), 'remainingMs'),
    }))
    .filter(
      ({ kind, timestampMs }) => !['leadIn', 'playback'].includes(kind) && timestampMs !== Infinity,
    );
}

/** Returns what a timer that is over adds to the history. */
export function buildSessionModel(timer: TimerModel): SessionModel | undefined {
  const { id, planName, startedAtMs, utcOffsetMin, countedUntilMs, phases } = timer;
  const practicedMs = sumPracticeMs(timer);
  if (practicedMs < 60_000) return undefined;

  const endedAtMs = Math.max(countedUntilMs, startedAtMs + sumMs(phases, 'spentMs'));
  return {
    id,
    mode: PLANS[planName].preset.mode,
    startedAtMs,
    endedAtMs,
    utcOffsetMin,
    actualSec: Math.floor(practicedMs / 1000),
    status: 10 * practicedMs >= 9 * timer.plannedMs ? 'completed' : 'abandoned',
    note: '',
    updatedAtMs: endedAtMs,
  };
}
