import { getBreatheDurationMs } from '../breath/breath-steps';
import type { FocusPreset, MeditatePreset, Preset } from '../presets/preset';
import { MINUTE_MS, SECOND_MS } from '../time/units';

const ROUNDS_PER_LONG_BREAK = 4;
const LEAD_IN_MS = 5 * SECOND_MS;

export type PhaseKind =
  'work' | 'break' | 'longBreak' | 'settle' | 'meditate' | 'leadIn' | 'breathe' | 'playback';

/**
 * After a `timed` phase the next one starts by itself, and after a `hold` it waits for a command.
 * An `open` phase counts up until a command ends it, and is always the last of its timeline.
 */
type PhaseEnd = 'timed' | 'hold' | 'open';

interface PlannedPhase {
  kind: PhaseKind;
  end: PhaseEnd;
  /** The one-based focus round. A break has the round of the work block before it. */
  round?: number;
  /** `Infinity` when `end` is `open`. */
  durationMs: number;
}

/** `startMs` and `endMs` are offsets from the start of the session, without paused time. */
export interface Phase extends PlannedPhase {
  index: number;
  startMs: number;
  endMs: number;
}

/** The durations of the phases that were skipped or extended, by phase index. */
export type DurationOverrides = Partial<Record<number, number>>;

export function getRoundCount({ isOpenEnded, cycles }: FocusPreset): number {
  return isOpenEnded ? 1 : cycles;
}

export function isBreak({ kind }: Phase): boolean {
  return kind === 'break' || kind === 'longBreak';
}

export function isPractice({ kind }: Phase): boolean {
  return kind === 'work' || kind === 'meditate' || kind === 'breathe';
}

function planTimedPhase(kind: PhaseKind, durationMs: number, round?: number): PlannedPhase {
  return { kind, end: 'timed', round, durationMs };
}

function planOpenPhase(kind: PhaseKind, round?: number): PlannedPhase {
  return { kind, end: 'open', round, durationMs: Infinity };
}

function planBreak({ breakMin, longBreakMin }: FocusPreset, round: number): PlannedPhase {
  if (longBreakMin !== undefined && round % ROUNDS_PER_LONG_BREAK === 0) {
    return planTimedPhase('longBreak', longBreakMin * MINUTE_MS, round);
  }
  return planTimedPhase('break', breakMin * MINUTE_MS, round);
}

function planFocusPhases(preset: FocusPreset): PlannedPhase[] {
  if (preset.isOpenEnded) return [planOpenPhase('work', 1)];

  const workMs = preset.workMin * MINUTE_MS;
  const end = preset.waitsBetweenPhases ? 'hold' : 'timed';
  const phases: PlannedPhase[] = [];
  for (let round = 1; round < preset.cycles; round++) {
    phases.push({ ...planTimedPhase('work', workMs, round), end });
    phases.push({ ...planBreak(preset, round), end });
  }
  return [...phases, planTimedPhase('work', workMs, preset.cycles)];
}

function planMeditatePhases({ kind, durationMin = 0, settleSec }: MeditatePreset): PlannedPhase[] {
  const meditation =
    kind === 'open'
      ? planOpenPhase('meditate')
      : planTimedPhase('meditate', durationMin * MINUTE_MS);
  if (settleSec === 0) return [meditation];
  return [planTimedPhase('settle', settleSec * SECOND_MS), meditation];
}

function planPhases(preset: Preset): PlannedPhase[] {
  switch (preset.mode) {
    case 'focus':
      return planFocusPhases(preset);
    case 'meditate':
      return planMeditatePhases(preset);
    case 'breathe':
      return [
        planTimedPhase('leadIn', LEAD_IN_MS),
        planTimedPhase('breathe', getBreatheDurationMs(preset)),
      ];
  }
}

function assignOffsets(phases: PlannedPhase[], overrides: DurationOverrides): Phase[] {
  const timeline: Phase[] = [];
  let startMs = 0;
  for (const [index, phase] of phases.entries()) {
    const durationMs = overrides[index] ?? phase.durationMs;
    timeline.push({ ...phase, index, durationMs, startMs, endMs: startMs + durationMs });
    startMs += durationMs;
  }
  return timeline;
}

export function buildTimeline(preset: Preset, overrides: DurationOverrides = {}): Phase[] {
  return assignOffsets(planPhases(preset), overrides);
}

/** Makes the phase at `openIndex` count up. The phases after it have no offsets until it ends. */
export function openPhase(timeline: Phase[], openIndex: number): Phase[] {
  return timeline
    .slice(0, openIndex + 1)
    .map((phase) =>
      phase.index === openIndex
        ? { ...phase, end: 'open', durationMs: Infinity, endMs: Infinity }
        : phase,
    );
}

/** The break after the last work block, which the summary offers as a countdown of its own. */
export function planFinalBreak(preset: FocusPreset): PlannedPhase {
  return planBreak(preset, getRoundCount(preset));
}

export function buildFinalBreakTimeline(
  preset: FocusPreset,
  overrides: DurationOverrides,
): Phase[] {
  return assignOffsets([planFinalBreak(preset)], overrides);
}

export function buildPlaybackTimeline(durationMin: number | undefined): Phase[] {
  const phase =
    durationMin === undefined
      ? planOpenPhase('playback')
      : planTimedPhase('playback', durationMin * MINUTE_MS);
  return assignOffsets([phase], {});
}
