import { MINUTE_MS } from '../time/units';
import { findOccurrences, type GetUtcOffsetMin, type ZonedTime } from '../time/utc-offset';
import type { WrittenTime } from './parse-date-time';

// Java's date text, which Forest writes on Android, names some zones instead of their offset.
// Some names have several meanings: CST is also in China, PST in Manila and BST in Bangladesh.
const OFFSET_HOURS_BY_ZONE_NAME: Partial<Record<string, number[]>> = {
  pst: [-8, 8],
  pdt: [-7],
  mst: [-7],
  mdt: [-6],
  cst: [-6, 8],
  cdt: [-5],
  est: [-5],
  edt: [-4],
  z: [0],
  utc: [0],
  gmt: [0],
  wet: [0],
  west: [1],
  bst: [1, 6],
  cet: [1],
  cest: [2],
  eet: [2],
  eest: [3],
  jst: [9],
  kst: [9],
  aest: [10],
  aedt: [11],
};

function applyOffset(localMs: number, utcOffsetMin: number): ZonedTime {
  return { timestampMs: localMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** A time with neither an offset nor a known zone name is in the zone of `getUtcOffsetMin`. */
export function resolveTime(
  { localMs, utcOffsetMin, zoneName = '' }: WrittenTime,
  getUtcOffsetMin: GetUtcOffsetMin,
): ZonedTime {
  if (utcOffsetMin !== undefined) return applyOffset(localMs, utcOffsetMin);
  const offsetsMin = OFFSET_HOURS_BY_ZONE_NAME[zoneName]?.map((hours) => hours * 60) ?? [];
  const namedOffsetMin =
    offsetsMin.find((offsetMin) => offsetMin === getUtcOffsetMin(localMs)) ?? offsetsMin[0];
  return namedOffsetMin === undefined
    ? findOccurrences(localMs, { getUtcOffsetMin }).first
    : applyOffset(localMs, namedOffsetMin);
}
