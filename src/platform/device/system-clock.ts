import { DAY_MS, HOUR_MS, MINUTES_PER_DAY, SECOND_MS } from '../../domain/time/units';
import type { GetUtcOffsetMin } from '../../domain/time/utc-offset';
import type { Clock } from '../../services/clock';

// Hermes' `Date` keeps the time zone that the process started with. Its `Intl` is the system's own
// formatter, and each new instance has the system's current zone.

const ZONE_CHECK_INTERVAL_MS = SECOND_MS;
// A timer waits for the next frame, so a yield after every short batch would mostly be idle time.
const YIELD_INTERVAL_MS = 40;
// The day, hour and minute of "6/15/2026, 21:05".
const LOCAL_TIME_PATTERN = /\/(\d+)\/\d+\D+(\d+):(\d+)/;
// A span with the same offset at both ends holds no clock change.
const SAMPLE_SPANS_MS = [7 * DAY_MS, DAY_MS, HOUR_MS];

interface ZoneFormatter {
  format: (date: Date) => string;
}

/** Without `timeZone`, the formatter has the zone that the system has now. */
export function createZoneFormatter(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

// Hermes formats `timeZoneName` differently on each platform, so this compares local time with UTC.
function readUtcOffsetMin(formatter: ZoneFormatter, timestampMs: number): number {
  const date = new Date(timestampMs);
  const text = formatter.format(date);
  const [, day, hour, minute] = LOCAL_TIME_PATTERN.exec(text) ?? [];
  if (!day) throw new Error(`text must match ${LOCAL_TIME_PATTERN}, received "${text}"`);
  // Midnight is hour 24 in some engines.
  const localMinuteOfDay = (Number(hour) % 24) * 60 + Number(minute);
  const differenceMin = localMinuteOfDay - (date.getUTCHours() * 60 + date.getUTCMinutes());
  const isSameDate = Number(day) === date.getUTCDate();
  return isSameDate ? differenceMin : differenceMin - Math.sign(differenceMin) * MINUTES_PER_DAY;
}

/** Caches sampled offsets, because formatting is slow and an import reads several per row. */
export function createUtcOffsetReader(formatter: ZoneFormatter): GetUtcOffsetMin {
  const sampledOffsetsMin = new Map<number, number>();
  let lastSpan = { startMs: 0, endMs: 0, offsetMin: 0 };

  function sampleOffsetMin(timestampMs: number): number {
    let offsetMin = sampledOffsetsMin.get(timestampMs);
    if (offsetMin === undefined) {
      offsetMin = readUtcOffsetMin(formatter, timestampMs);
      sampledOffsetsMin.set(timestampMs, offsetMin);
    }
    return offsetMin;
  }

  return (timestampMs) => {
    if (timestampMs >= lastSpan.startMs && timestampMs < lastSpan.endMs) return lastSpan.offsetMin;
    for (const spanMs of SAMPLE_SPANS_MS) {
      const startMs = Math.floor(timestampMs / spanMs) * spanMs;
      const span = { startMs, endMs: startMs + spanMs, offsetMin: sampleOffsetMin(startMs) };
      if (span.offsetMin === sampleOffsetMin(span.endMs)) {
        lastSpan = span;
        return span.offsetMin;
      }
    }
    return readUtcOffsetMin(formatter, timestampMs);
  };
}

export function createSystemClock(
  createSystemFormatter: () => Intl.DateTimeFormat = createZoneFormatter,
): Clock {
  let zone: { name: string; getUtcOffsetMin: GetUtcOffsetMin } | undefined;
  let zoneCheckedAtMs = 0;
  let resumedAtMs = 0;

  function getUtcOffsetMin(timestampMs: number): number {
    // The monotonic clock would miss a flight during which the phone slept.
    const nowMs = Date.now();
    if (!zone || Math.abs(nowMs - zoneCheckedAtMs) >= ZONE_CHECK_INTERVAL_MS) {
      const formatter = createSystemFormatter();
      const name = formatter.resolvedOptions().timeZone;
      if (!zone || zone.name !== name) {
        zone = { name, getUtcOffsetMin: createUtcOffsetReader(formatter) };
      }
      zoneCheckedAtMs = nowMs;
    }
    return zone.getUtcOffsetMin(timestampMs);
  }

  async function yieldThread(): Promise<void> {
    if (performance.now() - resumedAtMs < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAtMs = performance.now();
  }

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getUtcOffsetMin,
    startTimer: (delayMs, onTimeout) => {
      const timerId = setTimeout(onTimeout, delayMs);
      return () => clearTimeout(timerId);
    },
    yieldThread,
  };
}
