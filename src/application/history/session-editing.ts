import {
  buildManualSession,
  getDraftErrors,
  type SessionDraft,
} from '../../domain/history/manual-session';
import {
  pickEditableFields,
  sessionEditSchema,
  type SessionEdit,
} from '../../domain/history/session-edit';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import type { Application } from '../create-application';

export async function addManualSession(
  { storage, services, lastAddedSession }: Application,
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
  await storage.runTransaction((transaction) => transaction.putRecords('sessions', [session]));
  lastAddedSession.set(session);
}

/** Replaces every editable field. An optional field that `edit` lacks is removed. */
export async function editSession(
  { storage, services }: Core,
  sessionId: string,
  edit: SessionEdit,
): Promise<void> {
  const editedFields = pickEditableFields(sessionEditSchema.parse(edit));
  await storage.loadHistory();
  await storage.runTransaction((transaction) => {
    const session = storage.getRecord('sessions', sessionId);
    if (!session) throw new Error(`sessionId "${sessionId}" is not in the history`);
    const updatedAt = getNextUpdatedAt(session, services.clock.getNowMs());
    transaction.putRecords('sessions', [{ ...session, ...editedFields, updatedAt }]);
  });
}
