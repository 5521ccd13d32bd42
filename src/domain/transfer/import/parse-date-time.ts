import { DAY_MS, SECOND_MS } from '../../time/units';
import { convertToNumber, normalizeCell } from './parse-cell';
import { findTimeText, normalizeTime, parseClockTime, type ParsedTime } from './parse-clock-time';
import { parseDateMs, type DateOrder } from './parse-date';

const TEXT_BEFORE_CLOCK = /^[^:]+[T ]/;

// A spreadsheet's serial number counts days from this date.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

function parseSerialNumber(text: string): ParsedTime {
  const elapsedSec = Math.round((convertToNumber(text) * DAY_MS) / SECOND_MS);
  return { localMs: SERIAL_EPOCH_MS + elapsedSec * SECOND_MS, utcOffsetMin: undefined };
}

/** Reads a date and then a time with colons. Most exports have this form, which needs no search. */
export function parseCommonDateTime(text: string, dateOrder: DateOrder): ParsedTime | undefined {
  const dateText = TEXT_BEFORE_CLOCK.exec(text)?.[0];
  if (dateText === undefined) return undefined;
  return parseClockTime(text.slice(dateText.length), parseDateMs(dateText, dateOrder));
}

function searchDateTime(text: string, dateOrder: DateOrder): ParsedTime | undefined {
  const cell = normalizeTime(normalizeCell(text));
  if (SERIAL_NUMBER.test(cell)) return parseSerialNumber(cell);
  const timeText = findTimeText(cell);
  if (timeText === undefined) return undefined;
  return parseClockTime(timeText, parseDateMs(cell.replace(timeText, ' '), dateOrder));
}

/** Returns undefined unless `text` holds both a date and a time of day. */
export function parseDateTime(text: string, dateOrder: DateOrder): ParsedTime | undefined {
  return parseCommonDateTime(text, dateOrder) ?? searchDateTime(text, dateOrder);
}
