import { sessionSchema } from '../../domain/session/session';
import type { Core } from '../core';

export async function savePostClarity(
  { store, services }: Core,
  sessionId: string,
  postClarity: number,
): Promise<void> {
  await store.loadHistory();
  await store.runTransaction((transaction) => {
    const session = store.getRecord('sessions', sessionId);
    const result = store.getValue('sessionResult');
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    if (session)
      transaction.putRecords('sessions', [
        sessionSchema.parse({ ...session, postClarity, updatedAt }),
      ]);
    if (result?.sessionId === sessionId)
      transaction.setValue('sessionResult', { ...result, isCheckInAnswered: true });
  });
}

export function closeSummary({ store }: Core): Promise<void> {
  return store.runTransaction((transaction) => transaction.resetValue('sessionResult'));
}
