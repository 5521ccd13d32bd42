import type { Cue } from '../../domain/sound/sound-plan';

export interface Occurrence<CueType extends Cue> {
  cue: CueType;
  /** Zero-based, counted from the cue's `startMs`. */
  index: number;
  timeMs: number;
}

/** Returns the first `maxCount` occurrences of `cue` at or after `fromMs`. */
export function listOccurrences<CueType extends Cue>(
  cue: CueType,
  fromMs: number,
  maxCount: number,
): Occurrence<CueType>[] {
  const { startMs, repeat } = cue;
  if (!repeat) return startMs >= fromMs ? [{ cue, index: 0, timeMs: startMs }] : [];
  const firstIndex = Math.max(0, Math.ceil((fromMs - startMs) / repeat.periodMs));
  return Array.from({ length: maxCount }, (_, offset) => {
    const index = firstIndex + offset;
    return { cue, index, timeMs: startMs + index * repeat.periodMs };
  }).filter(({ timeMs }) => timeMs < repeat.endMs);
}

export function isSameOccurrence(left: Occurrence<Cue>, right: Occurrence<Cue>): boolean {
  return left.cue.id === right.cue.id && left.index === right.index;
}
