import { sessionSchema } from '../../domain/session/session';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

/** `postClarity` is undefined for a skipped check-in, which is then not offered again. */
export async function savePostClarity(
  { storage, services }: Core,
  sessionId: string,
  postClarity: number | undefined,
): Promise<void> {
  await storage.loadHistory();
  await storage.runTransaction((transaction) => {
    const session = storage.getRecord('sessions', sessionId);
    const result = storage.getValue('sessionResult');
    if (session && postClarity !== undefined) {
      const updatedAt = getNextUpdatedAt(session, services.clock.getNowMs());
      transaction.putRecords('sessions', [
        sessionSchema.parse({ ...session, postClarity, updatedAt }),
      ]);
    }
    if (result?.sessionId === sessionId)
      transaction.setValue('sessionResult', { ...result, isCheckInAnswered: true });
  });
}

export function markCheckInSeen({ storage }: Core): Promise<void> {
  return storage.saveValue('hasSeenCheckIn', true);
}

/** Replays the command queue first, because a widget may have started a session. */
export async function hasSessionOrSummary({ sessionController, storage }: Core): Promise<boolean> {
  await sessionController.refreshSession();
  return Boolean(storage.getValue('activeSession') ?? storage.getValue('sessionResult'));
}

export function closeSummary({ storage }: Core): Promise<void> {
  return storage.saveValue('sessionResult', undefined);
}
