import {
  createSessionParser,
  type ParsedCsv,
  type ParseOptions,
} from '../../src/domain/transfer/import/session-parser';
import { createSystemClock } from '../../src/platform/device/system-clock';

const { getUtcOffsetMin } = createSystemClock();

/** Parses every row at once. A time without an offset is in the process's time zone by default. */
export function parseSessionCsv(csvText: string, options: Partial<ParseOptions> = {}): ParsedCsv {
  const { rows, parseRow, result } = createSessionParser(csvText, { getUtcOffsetMin, ...options });
  rows.forEach(parseRow);
  return result;
}
