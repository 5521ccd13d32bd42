import { sessionEditSchema, type SessionEdit } from '../../domain/history/session-edit';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

/** Replaces the note and both check-ins. A check-in that `edit` lacks is removed. */
export async function editSession(
  { store, services }: Core,
  sessionId: string,
  edit: SessionEdit,
): Promise<void> {
  const { note, preClarity, postClarity } = sessionEditSchema.parse(edit);
  await store.loadHistory();
  await store.runTransaction((transaction) => {
    const session = store.getRecord('sessions', sessionId);
    if (!session) throw new Error(`sessionId "${sessionId}" is not in the history`);
    const updatedAt = getNextUpdatedAt(session, services.clock.getNowMs());
    transaction.putRecords('sessions', [{ ...session, note, preClarity, postClarity, updatedAt }]);
  });
}
