import {
  applyOffset,
  convertToLocalMs,
  findOccurrences,
  type GetUtcOffsetMin,
  type ZonedTime,
} from '../../time/utc-offset';
import type { ParsedTime } from './parse-clock-time';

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

function findNamedOffsetMin(
  { localMs, zoneName }: ParsedTime,
  getUtcOffsetMin: GetUtcOffsetMin,
): number | undefined {
  if (zoneName === undefined) return undefined;
  const offsetsMin = OFFSET_HOURS_BY_ZONE_NAME[zoneName]?.map((hours) => hours * 60);
  return offsetsMin?.find((offsetMin) => offsetMin === getUtcOffsetMin(localMs)) ?? offsetsMin?.[0];
}

/** A time with neither an offset nor a known zone name is in the zone of `getUtcOffsetMin`. */
export function resolveTime(time: ParsedTime, getUtcOffsetMin: GetUtcOffsetMin): ZonedTime {
  const { localMs } = time;
  if (time.isUtcInstant) return { timestampMs: localMs, utcOffsetMin: getUtcOffsetMin(localMs) };
  const utcOffsetMin = time.utcOffsetMin ?? findNamedOffsetMin(time, getUtcOffsetMin);
  return utcOffsetMin === undefined
    ? findOccurrences(localMs, { getUtcOffsetMin }).first
    : applyOffset(localMs, utcOffsetMin);
}

function hasZone({ utcOffsetMin, zoneName }: ParsedTime): boolean {
  return utcOffsetMin !== undefined || zoneName !== undefined;
}

/** In the hour that repeats when the clocks go back, an `end` before `start` is its second occurrence. */
export function resolveEndMs(
  end: ParsedTime,
  start: ZonedTime,
  getUtcOffsetMin: GetUtcOffsetMin,
): number {
  const { timestampMs } = resolveTime(end, getUtcOffsetMin);
  if (timestampMs >= start.timestampMs || end.isUtcInstant || hasZone(end)) return timestampMs;
  return findOccurrences(end.localMs, { getUtcOffsetMin }).last.timestampMs;
}

/** Converts a UTC `date` to the device's zone if `timeOfDay` is in that zone, so that they combine. */
export function alignDateZone(
  date: ParsedTime,
  timeOfDay: ParsedTime,
  getUtcOffsetMin: GetUtcOffsetMin,
): ParsedTime {
  if (!date.isUtcInstant || hasZone(timeOfDay)) return date;
  return { localMs: convertToLocalMs(date.localMs, { getUtcOffsetMin }), utcOffsetMin: undefined };
}

/** Returns the time `durationMs` before `time`. The device's offset can change in between. */
export function resolveTimeBefore(
  time: ParsedTime,
  durationMs: number,
  getUtcOffsetMin: GetUtcOffsetMin,
): ZonedTime {
  const end = resolveTime(time, getUtcOffsetMin);
  const timestampMs = end.timestampMs - durationMs;
  const isInDeviceZone = !hasZone(time) && end.utcOffsetMin === getUtcOffsetMin(end.timestampMs);
  return {
    timestampMs,
    utcOffsetMin: isInDeviceZone ? getUtcOffsetMin(timestampMs) : end.utcOffsetMin,
  };
}
