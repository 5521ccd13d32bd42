/* eslint-disable translation/no-literal-text -- SQL */
import { getStorageFault } from '../../domain/storage/storage-fault';
import type { StoredRow } from '../../services/database';

// SQLite fails a whole query at its first unreadable page, and cannot step over one. The rows behind
// it are reached by probing for a later id that can be read, and scanning back from there.

type Direction = 'forward' | 'backward';
type QueryRows = (sql: string, parameters: (string | number)[]) => Promise<StoredRow[]>;

export const SCAN_SQL: Record<Direction, string> = {
  forward: 'SELECT id, json FROM records WHERE table_name = ? AND id > ? ORDER BY id LIMIT ?',
  backward: 'SELECT id, json FROM records WHERE table_name = ? AND id < ? ORDER BY id DESC LIMIT ?',
};
const MAX_BATCH_ROW_COUNT = 256;

// In sort order. The last one follows every id.
const PROBE_CHARACTERS = [...'0123456789abcdefghijklmnopqrstuvwxyz~'];
// Six digits tell pages apart, also of imported sessions, whose ids start with their minute.
const PROBE_PREFIX_LENGTHS = [5, 4, 3, 2, 1, 0];

/** Returns ids after `afterId`, in order and at growing distances. */
function listProbeIds(afterId: string): string[] {
  const probeIds = PROBE_PREFIX_LENGTHS.flatMap((length) =>
    PROBE_CHARACTERS.map((character) => afterId.padEnd(length, '0').slice(0, length) + character),
  );
  return probeIds.filter((probeId) => probeId > afterId).sort();
}

/** A damaged cell can hold any SQLite type. */
function isTextRow({ id, json }: StoredRow): boolean {
  return typeof id === 'string' && typeof json === 'string';
}

export async function salvageTable(queryRows: QueryRows, tableName: string): Promise<StoredRow[]> {
  const rowsById = new Map<string, StoredRow>();

  /** Resolves with the id before an unreadable page, or with undefined when no new row is left. */
  async function scanRows(direction: Direction, startId: string): Promise<string | undefined> {
    let lastId = startId;
    let limit = 1;
    for (;;) {
      try {
        const rows = await queryRows(SCAN_SQL[direction], [tableName, lastId, limit]);
        const newRows = rows.filter((row) => isTextRow(row) && !rowsById.has(row.id));
        for (const row of newRows) rowsById.set(row.id, row);
        if (rows.length < limit) return undefined;
        const lastRow = newRows.at(-1);
        if (!lastRow) return lastId;
        lastId = lastRow.id;
        limit = Math.min(limit * 2, MAX_BATCH_ROW_COUNT);
      } catch (error) {
        if (getStorageFault(error) !== 'corrupt') throw error;
        if (limit === 1) return lastId;
        limit = 1;
      }
    }
  }

  let probeIds = ['', ...listProbeIds('')];
  for (let probeId = probeIds.shift(); probeId !== undefined; probeId = probeIds.shift()) {
    await scanRows('backward', probeId);
    const lastId = await scanRows('forward', probeId);
    if (lastId === undefined) break;
    if (lastId > probeId) probeIds = listProbeIds(lastId);
  }
  return [...rowsById.values()];
}
