import {
  areLabelsEqual,
  createFilterPredicate,
  dedupeLabels,
  listLabels,
  resolveRenamedLabel,
} from '../../domain/history/labels';
import { MODES, sessionSchema, type Mode, type Session } from '../../domain/session/session';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';

const labelSchema = sessionSchema.shape.label;

// `getRecords` returns the same array until the sessions change.
const historyLabelsCache = new WeakMap<readonly Session[], string[]>();

/** Returns the labels of logged sessions, recent ones first, or none until the history has loaded. */
export function getLoggedLabels({ storage }: Pick<Core, 'storage'>): string[] {
  if (storage.historyStatus.get() !== 'loaded') return [];
  const sessions = storage.getRecords('sessions');
  const labels = historyLabelsCache.get(sessions) ?? listLabels(sessions);
  historyLabelsCache.set(sessions, labels);
  return labels;
}

/** Returns `getLoggedLabels`, after the labels that are selected but not logged yet. */
export function getKnownLabels({ storage }: Core): string[] {
  const loggedLabels = getLoggedLabels({ storage });
  const selectedLabels = [
    storage.getValue('activeSession')?.label,
    ...Object.values(storage.getValue('selectedLabels')),
  ].filter((label) => label !== undefined);
  const newLabels = dedupeLabels([...loggedLabels, ...selectedLabels]).slice(loggedLabels.length);
  return [...newLabels, ...loggedLabels];
}

function writeSelectedLabel(
  storage: Storage,
  transaction: Transaction,
  mode: Mode,
  label: string | undefined,
): void {
  transaction.setValue('selectedLabels', { ...storage.getValue('selectedLabels'), [mode]: label });
}

/** Sets the label that the next sessions of `mode` start with. */
export function selectLabel(
  { storage }: Core,
  mode: Mode,
  label: string | undefined,
): Promise<void> {
  return storage.runTransaction((transaction) =>
    writeSelectedLabel(storage, transaction, mode, labelSchema.parse(label)),
  );
}

/**
 * Labels the session that is active or has just been logged, and selects `label` for its mode.
 * The session may end while the picker is open, so both records are tried.
 */
export async function labelCurrentSession(
  { storage, services, sessionController }: Core,
  { id, mode }: Pick<Session, 'id' | 'mode'>,
  newLabel: string | undefined,
): Promise<void> {
  const label = labelSchema.parse(newLabel);
  const isActive = (): boolean => storage.getValue('activeSession')?.id === id;
  if (isActive()) await sessionController.dispatchAction({ type: 'setLabel', label });
  const isFinished = !isActive();
  if (isFinished) await storage.loadHistory();
  await storage.runTransaction((transaction) => {
    writeSelectedLabel(storage, transaction, mode, label);
    const session = isFinished ? storage.getRecord('sessions', id) : undefined;
    if (!session || session.label === label) return;
    const updatedAt = getNextUpdatedAt(session, services.clock.getNowMs());
    transaction.putRecords('sessions', [{ ...session, label, updatedAt }]);
  });
}

/**
 * Replaces `oldLabel` everywhere in one transaction. An existing `newLabel` merges the two, and an
 * undefined one removes the label.
 */
export async function replaceLabel(
  core: Core,
  oldLabel: string,
  newLabel: string | undefined,
): Promise<void> {
  const { storage, services, sessionController } = core;
  const hasOldLabel = createFilterPredicate({ mode: 'all', label: oldLabel });
  await storage.loadHistory();
  await storage.runTransaction((transaction) => {
    const label = resolveRenamedLabel(getKnownLabels(core), oldLabel, labelSchema.parse(newLabel));
    const nowMs = services.clock.getNowMs();
    const sessions = storage
      .getRecords('sessions')
      .filter((session) => hasOldLabel(session) && session.label !== label)
      .map((session) => ({ ...session, label, updatedAt: getNextUpdatedAt(session, nowMs) }));
    transaction.putRecords('sessions', sessions);

    const selectedLabels = { ...storage.getValue('selectedLabels') };
    for (const mode of MODES) {
      if (areLabelsEqual(selectedLabels[mode], oldLabel)) selectedLabels[mode] = label;
    }
    transaction.setValue('selectedLabels', selectedLabels);

    const activeSession = storage.getValue('activeSession');
    if (activeSession && areLabelsEqual(activeSession.label, oldLabel)) {
      transaction.setValue('activeSession', { ...activeSession, label });
    }
  });
  // The outputs show the active session's label.
  await sessionController.refreshSession();
}
