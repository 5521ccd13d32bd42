import { createDuplicateIndex, deriveSessionId } from '../../domain/import/duplicates';
import type { ImportedSession } from '../../domain/import/imported-session';
import type { DateOrder } from '../../domain/import/parse-date';
import { parseSessionCsv, type ParsedCsv } from '../../domain/import/parse-session-csv';
import type { Session } from '../../domain/session/session';
import { assertImportFits, MAX_CSV_BYTE_COUNT } from '../../domain/transfer/limits';
import { TransferError } from '../../domain/transfer/transfer-error';
import type { Core } from '../core';
import { pickFile } from './pick-file';

export interface CsvFile {
  name: string;
  text: string;
}

export interface ImportPreview extends ParsedCsv {
  sessions: Session[];
}

/** Resolves with undefined when the user closes the picker. */
export async function pickCsvFile(core: Core): Promise<CsvFile | undefined> {
  const file = await pickFile(core, MAX_CSV_BYTE_COUNT);
  if (!file) return undefined;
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
  // An imported session counts as never edited, so an edited copy in a backup wins a merge.
  return { ...session, id: session.id ?? deriveSessionId(session), updatedAt: session.endedAt };
}

/** Returns what an import would add and skip. It writes nothing. */
export async function previewImport(
  { store, services }: Core,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<ImportPreview> {
  await store.loadHistory();
  const storedSessions = store.getRecords('sessions');
  const parsedCsv = parseSessionCsv(csvText, {
    dateOrder,
    storedSessions,
    getUtcOffsetMin: (timestampMs) => services.clock.getUtcOffsetMin(timestampMs),
  });
  assertImportFits(storedSessions.length, parsedCsv.sessions.length);
  return { ...parsedCsv, sessions: parsedCsv.sessions.map(buildStoredSession) };
}

/** Stores the previewed sessions that are still new, and resolves with their count. */
export async function importSessions(
  { store }: Core,
  sessions: readonly Session[],
): Promise<number> {
  await store.loadHistory();
  return store.runTransaction((transaction) => {
    const storedSessions = store.getRecords('sessions');
    const storedIndex = createDuplicateIndex(storedSessions);
    const newSessions = sessions.filter((session) => !storedIndex.hasDuplicate(session));
    assertImportFits(storedSessions.length, newSessions.length);
    transaction.putRecords('sessions', newSessions);
    return newSessions.length;
  });
}
