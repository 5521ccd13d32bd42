import type { Session } from '../../../domain/session/session';
import { isBackupFile } from '../../../domain/transfer/backup/backup-file';
import {
  getSessionIdentity,
  indexStoredSessions,
} from '../../../domain/transfer/import/imported-session';
import { readCsvTable, type CsvTable } from '../../../domain/transfer/import/read-csv-table';
import {
  parseSessions,
  type ImportChoices,
  type ParsedCsv,
} from '../../../domain/transfer/import/session-parser';
import {
  assertSessionCountLimit,
  MAX_CSV_BYTE_COUNT,
  TransferError,
} from '../../../domain/transfer/transfer-error';
import { decodeUtf8 } from '../../../domain/transfer/utf-8';
import { filterItems, scaleProgress, type BatchedTask } from '../../../primitives/batched-task';
import type { Core } from '../../core';
import type { Transaction } from '../../storage/transaction';
import { pickFile } from '../files';
import { createStepRunner, type ProgressListener } from '../progress';

interface CsvFile {
  name: string;
  text: string;
}

interface PreviewOptions extends ImportChoices {
  onProgress?: ProgressListener;
}

// The share of a preview's time that `loadCsvTable` takes.
const TABLE_FRACTION = 0.3;

/** Resolves with undefined when the user closes the picker. */
export async function pickCsvFile(core: Core): Promise<CsvFile | undefined> {
  const file = await pickFile(core, MAX_CSV_BYTE_COUNT);
  if (!file) return undefined;
  if (isBackupFile(file.bytes)) {
    throw new TransferError({ code: 'not-a-csv', fileName: file.name });
  }
  try {
    return { name: file.name, text: await createStepRunner(core)(0, 1, decodeUtf8(file.bytes)) };
  } catch {
    throw new TransferError({ code: 'not-utf-8' });
  }
}

export function loadCsvTable(
  core: Core,
  csvText: string,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  return createStepRunner(core, onProgress)(0, TABLE_FRACTION, readCsvTable(csvText));
}

/** Previews a loaded file, so that a change of the user's choices does not split it again. */
export async function previewTable(
  core: Core,
  table: CsvTable,
  { onProgress, ...choices }: PreviewOptions,
): Promise<ParsedCsv> {
  const { storage, services } = core;
  await storage.loadHistory();
  const storedSessions = storage.getRecords('sessions');
  const task = parseSessions(table, {
    ...choices,
    storedSessions,
    nowMs: services.clock.getNowMs(),
    getUtcOffsetMin: (timestampMs) => services.clock.getUtcOffsetMin(timestampMs),
  });
  const preview = await createStepRunner(core, onProgress)(TABLE_FRACTION, 1, task);
  assertSessionCountLimit(storedSessions.length, preview.sessions.length);
  return preview;
}

/** Returns what an import would add and skip. It writes nothing. */
export async function previewImport(
  core: Core,
  csvText: string,
  options: PreviewOptions = {},
): Promise<ParsedCsv> {
  return previewTable(core, await loadCsvTable(core, csvText, options.onProgress), options);
}

function* filterNewSessions(
  sessions: readonly Session[],
  storedSessions: readonly Session[],
): BatchedTask<readonly Session[]> {
  if (storedSessions.length === 0) return sessions;
  const { hasDuplicate } = yield* scaleProgress(0, 0.5, indexStoredSessions(storedSessions));
  const isNew = (session: Session): boolean => !hasDuplicate(getSessionIdentity(session));
  return yield* scaleProgress(0.5, 1, filterItems(sessions, isNew));
}

/** Stores the previewed sessions that are still new, all or none, and resolves with their count. */
export async function importSessions(
  core: Core,
  sessions: readonly Session[],
  onProgress?: ProgressListener,
): Promise<number> {
  const { storage } = core;

  function* collectChanges(transaction: Transaction): BatchedTask<number> {
    const storedSessions = storage.getRecords('sessions');
    const newSessions = yield* filterNewSessions(sessions, storedSessions);
    assertSessionCountLimit(storedSessions.length, newSessions.length);
    transaction.putRecords('sessions', newSessions);
    return newSessions.length;
  }

  await storage.loadHistory();
  return storage.runBulkTransaction(collectChanges, createStepRunner(core, onProgress));
}
