import { MINUTE_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';

/** Returns `time`, moved to the first minute that no earlier row with this `rowKey` has. */
export type StartMinuteAssigner = (time: ZonedTime, rowKey: string) => ZonedTime;

/**
 * Returns the first free minute from `statedMinute`, and adds it to `nextMinutes`. That maps each
 * assigned minute to a later one with no free minute in between, so that no search is long.
 */
function assignFreeMinute(nextMinutes: Map<number, number>, statedMinute: number): number {
  const visitedMinutes = [statedMinute];
  let minute = statedMinute;
  while (nextMinutes.has(minute)) {
    minute = nextMinutes.get(minute)!;
    visitedMinutes.push(minute);
  }
  for (const visitedMinute of visitedMinutes) nextMinutes.set(visitedMinute, minute + 1);
  return minute;
}

/**
 * Equal rows that state no start, such as two of one date or two entered in one minute, are
 * separate sessions. Each gets a minute of its own, so that it is no duplicate.
 */
export function createStartMinuteAssigner(): StartMinuteAssigner {
  const nextMinutesByRowKey = new Map<string, Map<number, number>>();
  return (time, rowKey) => {
    const nextMinutes = nextMinutesByRowKey.get(rowKey) ?? new Map<number, number>();
    nextMinutesByRowKey.set(rowKey, nextMinutes);
    const statedMinute = Math.floor(time.timestampMs / MINUTE_MS);
    const offsetMin = assignFreeMinute(nextMinutes, statedMinute) - statedMinute;
    return { ...time, timestampMs: time.timestampMs + offsetMin * MINUTE_MS };
  };
}
