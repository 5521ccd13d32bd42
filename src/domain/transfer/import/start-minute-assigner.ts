import { MINUTE_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';

/** Returns `time`, moved to the first minute that no earlier row with this `rowKey` has. */
export type StartMinuteAssigner = (time: ZonedTime, rowKey: string) => ZonedTime;

/**
 * Equal rows that state no start, such as two of one date or two entered in one minute, are
 * separate sessions. Each gets a minute of its own, so that it is no duplicate.
 */
export function createStartMinuteAssigner(): StartMinuteAssigner {
  // Each assigned minute points past its run of assigned minutes, so that no search is long.
  const nextMinuteByKey = new Map<string, number>();
  return (time, rowKey) => {
    const statedMinute = Math.floor(time.timestampMs / MINUTE_MS);
    const visitedKeys: string[] = [];
    let minute = statedMinute;
    let nextMinute: number | undefined = statedMinute;
    while (nextMinute !== undefined) {
      minute = nextMinute;
      const key: string = `${minute}:${rowKey}`;
      visitedKeys.push(key);
      nextMinute = nextMinuteByKey.get(key);
    }
    visitedKeys.forEach((key) => nextMinuteByKey.set(key, minute + 1));
    if (minute === statedMinute) return time;
    return { ...time, timestampMs: time.timestampMs + (minute - statedMinute) * MINUTE_MS };
  };
}
