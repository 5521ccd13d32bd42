import { memoizeFunction } from '../../../primitives/memoize';
import { DAY_MS, SECOND_MS } from '../../time/units';
import { convertToNumber, normalizeCell } from './parse-cell';
import {
  createClockTimeParser,
  findTimeText,
  normalizeTime,
  type ClockTimeParser,
  type ParsedTime,
  type TimeParser,
} from './parse-clock-time';
import { parseDateMs, type DateOrder } from './parse-date';

const TEXT_BEFORE_CLOCK = /^[^:]+[T ]/;

// A spreadsheet's serial number counts days from this date.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

/** The parsers of a cell's date and of its time. They cache, because a log repeats dates and zones. */
export interface PartParsers {
  /** Returns midnight UTC. */
  parseDate: (text: string) => number | undefined;
  parseClockTime: ClockTimeParser;
}

export function createPartParsers(dateOrder: DateOrder): PartParsers {
  return {
    parseDate: memoizeFunction((text) => parseDateMs(text, dateOrder)),
    parseClockTime: createClockTimeParser(),
  };
}

function parseSerialNumber(text: string): ParsedTime {
  const elapsedSec = Math.round((convertToNumber(text) * DAY_MS) / SECOND_MS);
  return { localMs: SERIAL_EPOCH_MS + elapsedSec * SECOND_MS, utcOffsetMin: undefined };
}

/** Reads a date and then a time with colons. Most exports have this form, which needs no search. */
export function parseCommonDateTime(
  text: string,
  { parseDate, parseClockTime }: PartParsers,
): ParsedTime | undefined {
  const dateText = TEXT_BEFORE_CLOCK.exec(text)?.[0];
  if (dateText === undefined) return undefined;
  return parseClockTime(text.slice(dateText.length), parseDate(dateText));
}

function searchDateTime(
  text: string,
  { parseDate, parseClockTime }: PartParsers,
): ParsedTime | undefined {
  const cell = normalizeTime(normalizeCell(text));
  if (SERIAL_NUMBER.test(cell)) return parseSerialNumber(cell);
  const timeText = findTimeText(cell);
  if (timeText === undefined) return undefined;
  return parseClockTime(timeText, parseDate(cell.replace(timeText, ' ')));
}

/** Returns undefined unless `text` holds both a date and a time of day. */
export function parseDateTime(text: string, parsers: PartParsers): ParsedTime | undefined {
  return parseCommonDateTime(text, parsers) ?? searchDateTime(text, parsers);
}

/** Returns `parseDateTime` for the cells of one file. */
export function createDateTimeParser(dateOrder: DateOrder): TimeParser {
  const parsers = createPartParsers(dateOrder);
  return (text) => parseDateTime(text, parsers);
}
