import { DAY_MS, HOUR_MS, SECOND_MS } from '../domain/time/units';
import type { GetUtcOffsetMin } from '../domain/time/utc-offset';
import type { Clock } from '../services/clock';

// Hermes' `Date` keeps the time zone that the process started with. Its `Intl` is the system's own
// formatter, and each new instance has the system's current zone.

const ZONE_CHECK_INTERVAL_MS = SECOND_MS;
const MINUTES_PER_DAY = 24 * 60;
// A span with the same offset at both ends holds no clock change.
const SAMPLE_SPANS_MS = [7 * DAY_MS, DAY_MS, HOUR_MS];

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

// On iOS, Hermes splits the offset of `timeZoneName` into mislabeled parts, so this compares clocks.
function readUtcOffsetMin(formatter: Intl.DateTimeFormat, timestampMs: number): number {
  const date = new Date(timestampMs);
  const parts = formatter.formatToParts(date);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // Midnight is hour 24 in some engines.
  const differenceMin =
    ((getPart('hour') % 24) - date.getUTCHours()) * 60 + getPart('minute') - date.getUTCMinutes();
  const isSameDate = getPart('day') === date.getUTCDate();
  return isSameDate ? differenceMin : differenceMin - Math.sign(differenceMin) * MINUTES_PER_DAY;
}

/** Caches sampled offsets, because formatting is slow and an import asks several times a row. */
export function createUtcOffsetReader(formatter: Intl.DateTimeFormat): GetUtcOffsetMin {
  const sampledOffsetsMin = new Map<number, number>();

  function sampleOffsetMin(timestampMs: number): number {
    let offsetMin = sampledOffsetsMin.get(timestampMs);
    if (offsetMin === undefined) {
      offsetMin = readUtcOffsetMin(formatter, timestampMs);
      sampledOffsetsMin.set(timestampMs, offsetMin);
    }
    return offsetMin;
  }

  return (timestampMs) => {
    for (const spanMs of SAMPLE_SPANS_MS) {
      const spanStartMs = Math.floor(timestampMs / spanMs) * spanMs;
      const offsetMin = sampleOffsetMin(spanStartMs);
      if (offsetMin === sampleOffsetMin(spanStartMs + spanMs)) return offsetMin;
    }
    return readUtcOffsetMin(formatter, timestampMs);
  };
}

export function createSystemClock(
  createSystemFormatter: () => Intl.DateTimeFormat = createZoneFormatter,
): Clock {
  let zone: { name: string; getUtcOffsetMin: GetUtcOffsetMin } | undefined;
  let zoneCheckedAtMs = 0;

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

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getUtcOffsetMin,
    startTimer: (delayMs, onTimeout) => {
      const timerId = setTimeout(onTimeout, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
