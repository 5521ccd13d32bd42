import { getStorageFault } from '../../domain/storage/storage-fault';
import { formatDay } from '../../text/time/format-day';
import type { Core } from '../core';
import { getToday } from '../history/today';

/** Opens the system's save dialog for the database file as it is. */
export async function saveDatabaseCopy(core: Core): Promise<'saved' | 'cancelled'> {
  const { databaseFile, files } = core.services;
  const bytes = await core.storage.readDatabaseFile(databaseFile);
  const name = `focus-timer-damaged-${formatDay(getToday(core), 'iso')}.db`;
  return files.saveFile({ name, bytes }, 'application/octet-stream');
}

/** Rebuilds the database from its readable rows, then retries a pending session write. */
export async function repairDatabase(core: Core): Promise<void> {
  await core.storage.rebuildDatabase(core.services.databaseFile);
  await core.sessionController.refreshSession();
}

/**
 * Runs the transaction, and retries it on a rebuilt database if the file is corrupt. No copy of that
 * file is kept, so call it only when the user has chosen to discard the data.
 */
export async function runWithRepair<Result>(
  { storage, services }: Core,
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runTransaction();
  } catch (error) {
    if (getStorageFault(error) !== 'corrupt') throw error;
    await storage.rebuildDatabase(services.databaseFile);
    return runTransaction();
  }
}

/** Hides the notice of the invalid rows until another row is damaged. */
export function dismissInvalidRows({ storage }: Core): Promise<void> {
  return storage.runTransaction((transaction) =>
    transaction.setValue('dismissedInvalidRowKeys', [...storage.invalidRowKeys.get()]),
  );
}
