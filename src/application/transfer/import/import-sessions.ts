import type { Session } from '../../../domain/session/session';
import { isBackupFile } from '../../../domain/transfer/backup/backup-file';
import {
  createDuplicateIndex,
  deriveSessionId,
  type ImportedSession,
} from '../../../domain/transfer/import/imported-session';
import type { DateOrder } from '../../../domain/transfer/import/parse-date-time';
import {
  createSessionParser,
  type ParsedCsv,
} from '../../../domain/transfer/import/session-parser';
import {
  assertSessionCountLimit,
  MAX_CSV_BYTE_COUNT,
  TransferError,
} from '../../../domain/transfer/transfer-error';
import type { Core } from '../../core';
import { pickFile } from '../files';

const BATCH_ROW_COUNT = 1000;

export interface CsvFile {
  name: string;
  text: string;
}

export interface ImportPreview extends ParsedCsv {
  sessions: Session[];
}

interface PreviewOptions {
  /** The user's response to an `ambiguous-date-order` error. */
  dateOrder?: DateOrder;
  /** Awaited between two batches of rows, with the parsed fraction from 0 to 1. */
  onProgress?: (fraction: number) => Promise<void>;
}

/** Resolves with undefined when the user closes the picker. */
export async function pickCsvFile(core: Core): Promise<CsvFile | undefined> {
  const file = await pickFile(core, MAX_CSV_BYTE_COUNT);
  if (!file) return undefined;
  if (isBackupFile(file.bytes)) {
    throw new TransferError(
      'unknown-format',
      `“${file.name}” is a backup, not a CSV file. Use Restore, under Your data in Settings.`,
    );
  }
  try {
    return { name: file.name, text: new TextDecoder('utf-8', { fatal: true }).decode(file.bytes) };
  } catch {
    throw new TransferError(
      'not-utf-8',
      'This file is not UTF-8 text. Save it as UTF-8 (“CSV UTF-8” in a spreadsheet), then try again.',
    );
  }
}

function buildStoredSession(session: ImportedSession): Session {
  // An imported session counts as never edited, so a merge replaces it with an edited copy.
  return { ...session, id: session.id ?? deriveSessionId(session), updatedAt: session.endedAt };
}

/** Returns what an import would add and skip. It writes nothing. */
export async function previewImport(
  { storage, services }: Core,
  csvText: string,
  { dateOrder, onProgress }: PreviewOptions = {},
): Promise<ImportPreview> {
  await storage.loadHistory();
  const storedSessions = storage.getRecords('sessions');
  const { rows, parseRow, result } = createSessionParser(csvText, {
    dateOrder,
    storedSessions,
    nowMs: services.clock.getNowMs(),
    getUtcOffsetMin: (timestampMs) => services.clock.getUtcOffsetMin(timestampMs),
  });
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += BATCH_ROW_COUNT) {
    if (rowIndex > 0) await onProgress?.(rowIndex / rows.length);
    rows.slice(rowIndex, rowIndex + BATCH_ROW_COUNT).forEach(parseRow);
  }
  assertSessionCountLimit(storedSessions.length, result.sessions.length);
  return { ...result, sessions: result.sessions.map(buildStoredSession) };
}

/** Stores the previewed sessions that are still new, and resolves with their count. */
export async function importSessions(
  { storage }: Core,
  sessions: readonly Session[],
): Promise<number> {
  await storage.loadHistory();
  return storage.runTransaction((transaction) => {
    const storedSessions = storage.getRecords('sessions');
    const { hasDuplicate } = createDuplicateIndex(storedSessions);
    const newSessions = sessions.filter((session) => !hasDuplicate(session));
    assertSessionCountLimit(storedSessions.length, newSessions.length);
    transaction.putRecords('sessions', newSessions);
    return newSessions.length;
  });
}
