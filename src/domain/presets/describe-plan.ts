import { formatMinuteOfDay } from '../history/format-day';
import { getMinuteOfDay } from '../history/local-day';
import { buildTimeline } from '../session/timeline';
import { formatCount } from '../text/format-text';
import type { TimeZone } from '../time/utc-offset';
import type { Preset } from './preset';

interface LocalClock {
  nowMs: number;
  timeZone: TimeZone;
  uses24HourClock: boolean;
}

/** Says what starting `preset` at `nowMs` commits to, such as "4 rounds · ends 10:55". */
export function describePlan(
  preset: Preset,
  { nowMs, timeZone, uses24HourClock }: LocalClock,
): string {
  const endAtMs = nowMs + buildTimeline(preset).at(-1)!.endMs;
  if (endAtMs === Infinity) return 'Ends when you are ready';

  const endMinute = getMinuteOfDay(endAtMs, timeZone.getUtcOffsetMin(endAtMs));
  const endTime = formatMinuteOfDay(endMinute, uses24HourClock);
  if (preset.mode !== 'focus') return `Ends ${endTime}`;

  const rounds = formatCount(preset.cycles, 'round');
  const hasWaits = preset.waitsBetweenPhases && preset.cycles > 1;
  return hasWaits ? `${rounds} · ends ≈ ${endTime}` : `${rounds} · ends ${endTime}`;
}
