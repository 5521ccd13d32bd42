import { applyClockSetback } from '../../domain/session/clock-setback';
import type { QueuedCommand, SessionAction, StartAction } from '../../domain/session/command';
import { buildLoggedSession } from '../../domain/session/session-result';
import {
  advanceState,
  replayQueuedCommand,
  runCommand,
  type SessionContext,
  type SessionEvent,
  type SessionState,
} from '../../domain/session/session-state';
import type { Services } from '../../services/services';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';

// The ids of earlier replays, kept in case native code delivers a command again.
const RETAINED_COMMAND_ID_COUNT = 200;

export interface SessionDependencies {
  services: Services;
  storage: Storage;
  /** Returns what a queued `start` command runs. */
  getWidgetStart: (core: { storage: Storage }) => Pick<StartAction, 'preset' | 'mix'>;
}

interface SessionUpdate {
  /** How far the wall clock was set back since the previous update. */
  setbackMs: number;
  queuedCommands: QueuedCommand[];
  action: SessionAction | undefined;
}

function writeEvent(transaction: Transaction, event: SessionEvent): void {
  const { session } = event;
  if (event.type === 'started') transaction.resetValue('sessionResult');
  if (session.kind !== 'practice') return;

  if (event.type === 'started') {
    transaction.setValue('lastMode', session.preset.mode);
    // A session that continues after a long stop lacks the edits that `lastPreset` has followed.
    if (session.startElapsedMs === undefined) transaction.setValue('lastPreset', session.preset);
    return;
  }
  if (session.endChoice === 'discard') return;
  const loggedSession = buildLoggedSession(session, event.result);
  if (loggedSession) transaction.putRecords('sessions', [loggedSession]);
  transaction.setValue('sessionResult', event.result);
}

/**
 * Applies the queued commands and then the action. One transaction holds the new active session,
 * the finished ones and the replayed ids, so a kill can neither lose nor repeat any of them.
 */
export function writeSessionUpdate(
  { services: { clock, device }, storage, getWidgetStart }: SessionDependencies,
  { setbackMs, queuedCommands, action }: SessionUpdate,
): Promise<SessionEvent[]> {
  const context: SessionContext = {
    createSessionId: () => device.createUuid(),
    getUtcOffsetMin: (timestampMs) => clock.getUtcOffsetMin(timestampMs),
  };
  return storage.runTransaction((transaction) => {
    const storedSession = storage.getValue('activeSession');
    const replayedIds = storage.getValue('replayedCommandIds');
    const commandIds = new Set(replayedIds);
    const activeSession = storedSession && applyClockSetback(storedSession, setbackMs);
    let state: SessionState = { activeSession, events: [] };

    for (const command of queuedCommands) {
      if (commandIds.has(command.id)) continue;
      commandIds.add(command.id);
      const widgetStart = getWidgetStart({ storage });
      const label = storage.getValue('selectedLabels')[widgetStart.preset.mode];
      const startOptions = { ...widgetStart, label, device: device.kind };
      state = replayQueuedCommand(state, command, startOptions, context);
    }
    const timestampMs = clock.getNowMs();
    state = action
      ? runCommand(state, { ...action, timestampMs }, context)
      : advanceState(state, timestampMs);

    if (commandIds.size > replayedIds.length) {
      const retainedCount = RETAINED_COMMAND_ID_COUNT + queuedCommands.length;
      transaction.setValue('replayedCommandIds', [...commandIds].slice(-retainedCount));
    }
    if (state.activeSession !== storedSession)
      transaction.setValue('activeSession', state.activeSession);
    for (const event of state.events) writeEvent(transaction, event);
    return state.events;
  });
}
