import { readCsvTable } from '../../src/domain/transfer/import/read-csv-table';
import {
  parseSessions,
  type ParsedCsv,
  type ParseOptions,
} from '../../src/domain/transfer/import/session-parser';
import { createSystemClock } from '../../src/platform/device/system-clock';
import { runSynchronously } from '../../src/primitives/batched-task';

const { getUtcOffsetMin } = createSystemClock();

/** Parses every row at once. A time without an offset is in the process's time zone by default. */
export function parseSessionCsv(csvText: string, options: Partial<ParseOptions> = {}): ParsedCsv {
  const table = runSynchronously(readCsvTable(csvText));
  return runSynchronously(parseSessions(table, { getUtcOffsetMin, ...options }));
}
