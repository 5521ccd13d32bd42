import {
  buildManualSession,
  getDraftErrors,
  type SessionDraft,
} from '../../domain/history/manual-session';
import type { Application } from '../create-application';

export async function addManualSession(
  { store, services, lastAddedSession }: Application,
  draft: SessionDraft,
): Promise<void> {
  const { clock, device } = services;
  const nowMs = clock.getNowMs();
  const invalidFields = Object.keys(getDraftErrors(draft, nowMs, clock));
  if (invalidFields.length > 0) {
    throw new RangeError(`draft has invalid fields: ${invalidFields.join(', ')}`);
  }
  const session = buildManualSession(draft, nowMs, clock, {
    id: device.createUuid(),
    device: device.kind,
  });
  await store.runTransaction((transaction) => transaction.putRecords('sessions', [session]));
  lastAddedSession.set(session);
}
