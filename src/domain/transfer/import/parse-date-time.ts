import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { normalizeTime } from './normalize-time';
import { convertTo24Hour, normalizeCell } from './parse-cell';
import { getMidnightMs, parseDateMs, type DateOrder } from './parse-date';

export interface WrittenTime {
  /** The date and time on the wall clock, counted as if that clock were in UTC. */
  localMs: number;
  /** Undefined when the text states no offset. */
  utcOffsetMin: number | undefined;
  /** In lowercase, such as "cet". */
  zoneName?: string;
}

const CLOCK = /(?<!\d)(\d{1,2}):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?(?!\d)/;
const MERIDIEM = /(?: ?([ap])\.? ?m\b\.?)?/;
const ZONE_NAME = /(?: ?(z|utc|msk|wib|wita|[a-z]{2,4}t)\b)?/;
const OFFSET = /(?: ?([+-])(1[0-7]|0?\d)(?::?([0-5]\d))?(?!\d))?/;
const TIME = new RegExp(CLOCK.source + MERIDIEM.source + ZONE_NAME.source + OFFSET.source);
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)T/;
const ISO_DATE_TIME = new RegExp(`${ISO_DATE.source}${TIME.source}$`);

// A spreadsheet's serial number counts days from this date.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseSerialNumber(text: string): WrittenTime {
  const elapsedSec = Math.round((parseDecimal(text) * DAY_MS) / SECOND_MS);
  return { localMs: SERIAL_EPOCH_MS + elapsedSec * SECOND_MS, utcOffsetMin: undefined };
}

function parseOffsetMin(sign: string, hours: string | undefined, minutes = '0'): number {
  const absoluteMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - absoluteMin : absoluteMin;
}

/** `timeGroups` holds the capture groups of `TIME`. */
function addTimeOfDay(
  midnightMs: number | undefined,
  timeGroups: (string | undefined)[],
): WrittenTime | undefined {
  const [hours, minutes, seconds = '0', meridiem, zoneName, sign, offsetHours, offsetMinutes] =
    timeGroups;
  const hour = convertTo24Hour(Number(hours), meridiem);
  if (midnightMs === undefined || hour > 23) return undefined;

  const secondsMs = Math.round(parseDecimal(seconds) * SECOND_MS);
  return {
    localMs: midnightMs + hour * HOUR_MS + Number(minutes) * MINUTE_MS + secondsMs,
    utcOffsetMin: sign === undefined ? undefined : parseOffsetMin(sign, offsetHours, offsetMinutes),
    zoneName,
  };
}

/** Returns undefined unless `text` holds both a date and a time of day. */
export function parseDateTime(text: string, dateOrder: DateOrder): WrittenTime | undefined {
  // Most exports use ISO 8601, which needs neither normalization nor a search for its parts.
  const isoMatch = ISO_DATE_TIME.exec(text);
  if (isoMatch) {
    const midnightMs = getMidnightMs(Number(isoMatch[1]), Number(isoMatch[2]), Number(isoMatch[3]));
    return addTimeOfDay(midnightMs, isoMatch.slice(4));
  }

  const cell = normalizeTime(normalizeCell(text));
  if (SERIAL_NUMBER.test(cell)) return parseSerialNumber(cell);
  const timeMatch = TIME.exec(cell);
  if (!timeMatch) return undefined;
  return addTimeOfDay(parseDateMs(cell.replace(timeMatch[0], ' '), dateOrder), timeMatch.slice(1));
}
