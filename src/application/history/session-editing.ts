import {
  buildManualSession,
  getDraftErrors,
  type SessionDraft,
} from '../../domain/history/manual-session';
import { applyCorrection, type SessionCorrection } from '../../domain/history/session-correction';
import { pickEditableFields, type SessionEdit } from '../../domain/history/session-edit';
import { sessionSchema, type Session } from '../../domain/session/session';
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

async function updateLoggedSession(
  { storage, services }: Core,
  sessionId: string,
  getUpdatedSession: (session: Session, nowMs: number) => Session,
): Promise<void> {
  await storage.loadHistory();
  await storage.runTransaction((transaction) => {
    const session = storage.getRecord('sessions', sessionId);
    if (!session) throw new Error(`sessionId "${sessionId}" is not in the history`);
    const nowMs = services.clock.getNowMs();
    const updatedAt = getNextUpdatedAt(session, nowMs);
    transaction.putRecords('sessions', [
      sessionSchema.parse({ ...getUpdatedSession(session, nowMs), updatedAt }),
    ]);
  });
}

/** Replaces every editable field. An optional field that `edit` lacks is removed. */
export function editSession(
  core: Core,
  sessionId: string,
  edit: SessionEdit,
  correction: SessionCorrection = {},
): Promise<void> {
  return updateLoggedSession(core, sessionId, (session, nowMs) => ({
    ...applyCorrection(session, correction, nowMs),
    ...pickEditableFields(edit),
  }));
}

export function correctSession(
  core: Core,
  sessionId: string,
  correction: SessionCorrection,
): Promise<void> {
  return updateLoggedSession(core, sessionId, (session, nowMs) =>
    applyCorrection(session, correction, nowMs),
  );
}
