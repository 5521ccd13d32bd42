import { convertToLocalMs, type ZonedTime } from '../../time/utc-offset';
import type { ParsedTime, TimeParser } from './parse-clock-time';
import { buildNoon, getMidnightMs } from './parse-log-time';
import { resolveTime } from './resolve-time';
import type { RowReader } from './row-reader';

// A form's timestamp is when its row was entered. It supplies only what the row does not state.

function getLocalMidnightMs(row: RowReader, { localMs, isUtcInstant }: ParsedTime): number {
  return getMidnightMs(isUtcInstant ? convertToLocalMs(localMs, row.context) : localMs);
}

/** Returns the day on which `row` was entered, as a date without a time. */
export function readEntryDate(
  row: RowReader,
  columnName: string,
  parseEntryTime: TimeParser,
): ParsedTime {
  const entryTime = row.readValue(columnName, parseEntryTime, 'invalid-date');
  const { utcOffsetMin, zoneName } = entryTime;
  return { ...buildNoon(getLocalMidnightMs(row, entryTime)), utcOffsetMin, zoneName };
}

/** Returns when `row` was entered, if that was on `date`. Beside a UTC instant, `date` can be UTC too. */
export function findEntryTimeOnDate(
  row: RowReader,
  columnName: string | undefined,
  parseEntryTime: TimeParser,
  date: ParsedTime,
): ZonedTime | undefined {
  const entryTime = parseEntryTime(row.getOptionalText(columnName));
  if (!entryTime || entryTime.isDateOnly) return undefined;
  const entryMidnightsMs = [getLocalMidnightMs(row, entryTime), getMidnightMs(entryTime.localMs)];
  if (!entryMidnightsMs.includes(getMidnightMs(date.localMs))) return undefined;
  return resolveTime(entryTime, row.context.getUtcOffsetMin);
}
