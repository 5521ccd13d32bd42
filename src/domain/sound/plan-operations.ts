import type { Mix, SoundPlan } from './sound-plan';
import { isMixSilent } from './stems';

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

/** Returns `plan` with its bell at `timeMs`, if it has one, moved by `delayMs`. */
export function delayBell(plan: SoundPlan, timeMs: number, delayMs: number): SoundPlan {
  const bellCues = plan.bellCues.map((cue) =>
    cue.startMs === timeMs ? { ...cue, startMs: timeMs + delayMs } : cue,
  );
  return { ...plan, bellCues };
}
