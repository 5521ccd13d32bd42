import type { BreathStepKind } from '../breath/breath-steps';
import type { Bell } from './bell';
import { isMixSilent, type Mix } from './mix-recipe';

export interface TimeSpan {
  startMs: number;
  /** `Infinity` for a span without an end. */
  endMs: number;
}

/** A sound that plays at `startMs`, once or periodically. */
export interface Cue {
  /**
   * Unique among the cues of all sessions, and unchanged when a pause or an extension moves the
   * cue. Each occurrence of an id plays at most once.
   */
  id: string;
  /** The time of the first occurrence, which can be in the past. */
  startMs: number;
  /** Occurrences are strictly before `endMs`, which is `Infinity` in an open-ended meditation. */
  repeat?: { periodMs: number; endMs: number };
}

export interface BellCue extends Cue {
  bell: Bell;
  /** The default is 1. Once the first strike has sounded, the others outlive the plan. */
  strikeCount?: number;
}

export interface BreathToneCue extends Cue {
  kind: BreathStepKind;
  /** The length of the breath step. */
  durationMs: number;
}

/** Everything that is to be heard. All times are wall-clock milliseconds since the epoch. */
export interface SoundPlan {
  mix?: Mix;
  /** Sorted and disjoint. The mix fades in from each `startMs` and fades out from each `endMs`. */
  audibleSpans: TimeSpan[];
  /** All sound fades out over this span, and nothing is heard after it. */
  driftOff?: TimeSpan;
  bellCues: BellCue[];
  breathToneCues: BreathToneCue[];
  /** Both volumes are from 0 to 100. */
  bellVolume: number;
  breathToneVolume: number;
}

/** The plan while no session runs, or while it is paused. */
export const SILENT_PLAN: SoundPlan = {
  audibleSpans: [],
  bellCues: [],
  breathToneCues: [],
  bellVolume: 0,
  breathToneVolume: 0,
};

export function isPlanSilent({ mix, audibleSpans, bellCues, breathToneCues }: SoundPlan): boolean {
  const hasSoundscape = !isMixSilent(mix) && audibleSpans.length > 0;
  return !hasSoundscape && bellCues.length === 0 && breathToneCues.length === 0;
}

export function isInAudibleSpan({ audibleSpans }: SoundPlan, nowMs: number): boolean {
  return audibleSpans.some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
}

/** Returns `plan` with `mix` as its soundscape, audible at `nowMs`. The bells stay. */
export function applyMixPreview(plan: SoundPlan, mix: Mix, nowMs: number): SoundPlan {
  if (isInAudibleSpan(plan, nowMs)) return { ...plan, mix };
  return { ...plan, mix, audibleSpans: [{ startMs: 0, endMs: Infinity }] };
}
