import type { ActiveSession } from '../../domain/session/active-session';
import { createSetbackState, measureSetback } from '../../domain/session/clock-setback';
import {
  isCommandExpired,
  type QueuedCommand,
  type SessionAction,
} from '../../domain/session/command';
import { getProgress } from '../../domain/session/progress';
import type { SessionEvent } from '../../domain/session/session-state';
import { getStorageFault, type StorageFault } from '../../domain/storage/storage-fault';
import {
  createEmitter,
  createObservable,
  type Emitter,
  type Observable,
} from '../../primitives/observable';
import { createTaskQueue } from '../../primitives/task-queue';
import type { ErrorReporter } from '../error-reporter';
import { createAudibleSessionTracker } from './audible-session';
import { createCommandReader } from './command-reader';
import { writeSessionUpdate, type SessionDependencies } from './write-session-update';

const WRITE_RETRY_DELAY_MS = 5000;
const READ_RETRY_DELAY_MS = 1000;

export interface SessionController {
  /** Applies `action` at the current time. It rejects, with no change, when the write fails. */
  dispatchAction: (action: SessionAction) => Promise<void>;
  /** Replays queued commands and logs a session that is over. It retries instead of rejecting. */
  refreshSession: () => Promise<void>;
  /** True while a finished session or a queued command waits for a write to succeed. */
  isSavePending: Observable<boolean>;
  /** Why the last failed refresh failed, if the storage was the cause. */
  saveFault: Observable<StorageFault | undefined>;
  /** Returns the queued commands that the last write failed to store. */
  getFailedCommands: () => QueuedCommand[];
  /** The input of the sound output: the stored session, with any unsaved pause, end or mute. */
  audibleSession: Observable<ActiveSession | undefined>;
  /** The listener runs after every action and refresh, and so at every phase end. */
  subscribeToUpdates: Emitter<void>['subscribe'];
  /** The listener runs once a start or a finish is stored. */
  subscribeToEvents: Emitter<SessionEvent>['subscribe'];
}

export function createSessionController(
  dependencies: SessionDependencies,
  errorReporter: ErrorReporter,
): SessionController {
  const { services, storage } = dependencies;
  const { clock, commandQueue } = services;
  const { reportError } = errorReporter;
  const updates = createEmitter();
  const events = createEmitter<SessionEvent>();
  const isSavePending = createObservable(false);
  const saveFault = createObservable<StorageFault | undefined>(undefined);
  const enqueueTask = createTaskQueue();
  const commandReader = createCommandReader(services, errorReporter);
  const { audibleSession, applyUnsavedAction, releaseStops } = createAudibleSessionTracker(
    storage,
    clock,
  );
  let setbackState = createSetbackState(getClockOffsetMs());
  let failedCommands: QueuedCommand[] = [];
  let cancelRefreshTimer: (() => void) | undefined;

  function getClockOffsetMs(): number {
    return Math.round(clock.getNowMs() - clock.getMonotonicMs());
  }

  function canReplayCommand(command: QueuedCommand): boolean {
    return commandQueue.isAppliedNatively || !isCommandExpired(command, clock.getNowMs());
  }

  async function removeQueuedCommands(commands: QueuedCommand[]): Promise<void> {
    try {
      if (commands.length > 0) await commandQueue.removeCommands(commands.map(({ id }) => id));
    } catch (error) {
      reportError('command-queue', error);
    }
  }

  function getRefreshDelayMs(): number {
    if (commandReader.isRetrying()) return READ_RETRY_DELAY_MS;
    if (isSavePending.get()) return WRITE_RETRY_DELAY_MS;
    const session = storage.getValue('activeSession');
    if (session?.status !== 'running') return Infinity;
    const { isWaiting, remainingMs } = getProgress(session, clock.getNowMs());
    return isWaiting ? Infinity : remainingMs;
  }

  function publishUpdate(): void {
    cancelRefreshTimer?.();
    const delayMs = getRefreshDelayMs();
    if (delayMs !== Infinity)
      cancelRefreshTimer = clock.startTimer(delayMs, () => void refreshSession());
    updates.emit();
  }

  function isSessionOver(): boolean {
    if (storage.loadStatus.get() !== 'loaded') return false;
    const session = storage.getValue('activeSession');
    return session !== undefined && getProgress(session, clock.getNowMs()).isOver;
  }

  async function writeUpdate(
    queuedCommands: QueuedCommand[],
    action: SessionAction | undefined,
  ): Promise<SessionEvent[]> {
    setbackState = measureSetback(setbackState, {
      clockOffsetMs: getClockOffsetMs(),
      hasUnsavedCommands: queuedCommands.length > 0,
    });
    const update = { setbackMs: setbackState.setbackMs, queuedCommands, action };
    try {
      const newEvents = await writeSessionUpdate(dependencies, update);
      setbackState = createSetbackState(setbackState.clockOffsetMs);
      failedCommands = [];
      releaseStops(action ? [...queuedCommands, action] : queuedCommands);
      return newEvents;
    } catch (error) {
      failedCommands = queuedCommands;
      for (const { type, sessionId } of queuedCommands) {
        if (type !== 'start' && sessionId === audibleSession.get()?.id)
          applyUnsavedAction({ type });
      }
      // An earlier update can have released the stop that `dispatchAction` applied.
      if (action) applyUnsavedAction(action);
      throw error;
    }
  }

  function updateSession(action?: SessionAction): Promise<void> {
    return enqueueTask(async () => {
      // The write retries a failed load and rejects, but a setback must be measured before that.
      await Promise.allSettled([storage.loadLaunchData()]);
      const queuedCommands = await commandReader.readCommands(!action || isSessionOver());
      const newEvents = await writeUpdate(queuedCommands.filter(canReplayCommand), action);
      await removeQueuedCommands(queuedCommands);
      isSavePending.set(false);
      publishUpdate();
      newEvents.forEach(events.emit);
    });
  }

  async function refreshSession(): Promise<void> {
    try {
      await updateSession();
    } catch (error) {
      reportError('session', error);
      saveFault.set(getStorageFault(error));
      // Without the stored session, outputs must leave the pending notifications as they are.
      if (storage.loadStatus.get() !== 'loaded') return;
      isSavePending.set(true);
      publishUpdate();
    }
  }

  return {
    dispatchAction: async (action) => {
      applyUnsavedAction(action);
      await updateSession(action);
    },
    refreshSession,
    isSavePending,
    saveFault,
    getFailedCommands: () => failedCommands,
    audibleSession,
    subscribeToUpdates: updates.subscribe,
    subscribeToEvents: events.subscribe,
  };
}
