import type { ActiveSession } from '../../domain/session/active-session';
import type { Progress } from '../../domain/session/progress';
import { listBellOffsetsMin } from '../../domain/sound/meditation-bells';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import { useProgress } from './use-progress';

function listBellMarks({ preset }: ActiveSession, { phase, elapsedMs }: Progress): number[] {
  if (preset.mode !== 'meditate' || phase.kind !== 'meditate') return [];
  const listOffsetsMs = (endMs: number): number[] =>
    listBellOffsetsMin(preset, endMs / MINUTE_MS).map((offsetMin) => offsetMin * MINUTE_MS);
  if (phase.end !== 'open') {
    return listOffsetsMs(phase.durationMs).map((offsetMs) => 1 - offsetMs / phase.durationMs);
  }
  const hourStartMs = Math.floor((elapsedMs - phase.startMs) / HOUR_MS) * HOUR_MS;
  return listOffsetsMs(hourStartMs + HOUR_MS)
    .filter((offsetMs) => offsetMs >= hourStartMs)
    .map((offsetMs) => (offsetMs - hourStartMs) / HOUR_MS);
}

/** Returns where the end of the dial's arc is at each interval bell, as a fraction of a turn. */
export function useBellMarks(session: ActiveSession): number[] {
  return useProgress(
    session,
    (progress) => listBellMarks(session, progress),
    ({ phase, elapsedMs, remainingMs }) =>
      phase.end === 'open' ? HOUR_MS - ((elapsedMs - phase.startMs) % HOUR_MS) : remainingMs,
  );
}
