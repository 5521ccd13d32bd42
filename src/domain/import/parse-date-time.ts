import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { convertTo24Hour, normalizeCell } from './parse-cell';
import { parseDateMs, type DateOrder } from './parse-date';

export interface WrittenTime {
  /** The date and time on the wall clock, counted as if that clock were in UTC. */
  localMs: number;
  /** Undefined when the text states no offset. */
  utcOffsetMin: number | undefined;
}

const CLOCK = /(?<!\d)(\d{1,2}):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?(?!\d)/;
const MERIDIEM = /(?: ?([ap])\.? ?m\b\.?)?/;
const ZONE_NAME = /(?: ?(z|utc|[a-z]{2,4}t)\b)?/;
const OFFSET = /(?: ?([+-])(1[0-7]|0?\d)(?::?([0-5]\d))?(?!\d))?/;
const TIME = new RegExp(CLOCK.source + MERIDIEM.source + ZONE_NAME.source + OFFSET.source);

// Java's date text, which Forest writes on Android, names some zones instead of their offset.
const ZONE_NAMES_BY_OFFSET_HOURS: [number, string[]][] = [
  [-8, ['pst']],
  [-7, ['pdt', 'mst']],
  [-6, ['mdt', 'cst']],
  [-5, ['cdt', 'est']],
  [-4, ['edt']],
  [0, ['z', 'utc', 'gmt', 'wet']],
  [1, ['bst', 'west', 'cet']],
  [2, ['cest', 'eet']],
  [3, ['eest']],
  [9, ['jst', 'kst']],
  [10, ['aest']],
  [11, ['aedt']],
];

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

function parseOffsetMin(groups: (string | undefined)[]): number | undefined {
  const [zoneName, sign, hours, minutes = '0'] = groups;
  if (sign !== undefined) {
    const absoluteMin = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? 0 - absoluteMin : absoluteMin;
  }
  if (zoneName === undefined) return undefined;
  const zone = ZONE_NAMES_BY_OFFSET_HOURS.find(([, names]) => names.includes(zoneName));
  return zone && zone[0] * 60;
}

/** Returns undefined unless `text` holds both a date and a time of day. */
export function parseDateTime(text: string, dateOrder: DateOrder): WrittenTime | undefined {
  const cell = normalizeCell(text);
  if (SERIAL_NUMBER.test(cell)) return parseSerialNumber(cell);

  const match = TIME.exec(cell);
  if (!match) return undefined;
  const [timeText, hours, minutes, seconds = '0', meridiem, ...offsetGroups] = match;
  const midnightMs = parseDateMs(cell.replace(timeText, ' '), dateOrder);
  const hour = convertTo24Hour(Number(hours), meridiem);
  if (midnightMs === undefined || hour > 23) return undefined;

  const secondsMs = Math.round(parseDecimal(seconds) * SECOND_MS);
  return {
    localMs: midnightMs + hour * HOUR_MS + Number(minutes) * MINUTE_MS + secondsMs,
    utcOffsetMin: parseOffsetMin(offsetGroups),
  };
}
