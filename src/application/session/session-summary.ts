import { sessionSchema } from '../../domain/session/session';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

/** `postClarity` is undefined for a skipped check-in, which is then not offered again. */
export async function savePostClarity(
  { store, services }: Core,
  sessionId: string,
  postClarity: number | undefined,
): Promise<void> {
  await store.loadHistory();
  await store.runTransaction((transaction) => {
    const session = store.getRecord('sessions', sessionId);
    const result = store.getValue('sessionResult');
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

/** Replays the command queue first, because a widget may have started a session. */
export async function hasSessionOrSummary({ sessionController, store }: Core): Promise<boolean> {
  await sessionController.refreshSession();
  return Boolean(store.getValue('activeSession') ?? store.getValue('sessionResult'));
}

export function closeSummary({ store }: Core): Promise<void> {
  return store.runTransaction((transaction) => transaction.resetValue('sessionResult'));
}
