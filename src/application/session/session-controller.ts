import { createTaskQueue } from '../../domain/concurrency/task-queue';
import type { SessionAction } from '../../domain/session/command';
import { getProgress } from '../../domain/session/progress';
import type { QueuedCommand } from '../../domain/session/queued-command';
import type { SessionEvent } from '../../domain/session/session-state';
import type { Services } from '../../services/services';
import { createEmitter, type Emitter } from '../runtime/emitter';
import type { ErrorReporter } from '../runtime/error-reporter';
import { createObservable, type Observable } from '../runtime/observable';
import type { Store } from '../store/store';
import { createSetbackTracker } from './setback-tracker';
import { writeSessionUpdate } from './write-session-update';

const RETRY_DELAY_MS = 5000;
// A command queue that stays unreadable must not keep a finished session from being logged.
const MAX_READ_RETRY_COUNT = 3;

export interface SessionController {
  /** Stamps the action with the current time. It rejects, with no change, when the write fails. */
  dispatchAction: (action: SessionAction) => Promise<void>;
  /** Replays queued commands and logs a session that is over. It retries instead of rejecting. */
  refreshSession: () => Promise<void>;
  /** True while a finished session or a queued command waits for a write to succeed. */
  isSavePending: Observable<boolean>;
  /** The listener runs after every action and refresh, and so at every phase end. */
  subscribeToUpdates: Emitter<void>['subscribe'];
  /** The listener runs once a start or a finish is stored. */
  subscribeToEvents: Emitter<SessionEvent>['subscribe'];
}

export function createSessionController(
  services: Services,
  store: Store,
  { reportError }: ErrorReporter,
): SessionController {
  const { clock, commandQueue } = services;
  const updates = createEmitter();
  const events = createEmitter<SessionEvent>();
  const isSavePending = createObservable(false);
  const enqueueTask = createTaskQueue();
  const setbackTracker = createSetbackTracker(clock);
  let failedReadCount = 0;
  let cancelRefreshTimer: (() => void) | undefined;

  /** Without the queue, a session that a widget paused would be logged as if it had run on. */
  async function readQueuedCommands(canRetry: boolean): Promise<QueuedCommand[]> {
    try {
      const commands = await commandQueue.readCommands();
      failedReadCount = 0;
      return commands;
    } catch (error) {
      failedReadCount += 1;
      if (canRetry && failedReadCount <= MAX_READ_RETRY_COUNT) throw error;
      reportError('command-queue', error);
      return [];
    }
  }

  async function removeQueuedCommands(commands: QueuedCommand[]): Promise<void> {
    try {
      if (commands.length > 0) await commandQueue.removeCommands(commands.map(({ id }) => id));
    } catch (error) {
      reportError('command-queue', error);
    }
  }

  function getRefreshDelayMs(): number {
    if (isSavePending.get()) return RETRY_DELAY_MS;
    const session = store.getValue('activeSession');
    if (session?.status !== 'running') return Infinity;
    return getProgress(session, clock.getNowMs()).remainingMs;
  }

  function publishUpdate(): void {
    cancelRefreshTimer?.();
    const delayMs = getRefreshDelayMs();
    if (delayMs !== Infinity)
      cancelRefreshTimer = clock.startTimer(delayMs, () => void refreshSession());
    updates.emit();
  }

  function updateSession(action?: SessionAction): Promise<void> {
    return enqueueTask(async () => {
      const queuedCommands = await readQueuedCommands(action === undefined);
      const setbackMs = setbackTracker.measureSetbackMs(queuedCommands.length > 0);
      const update = { setbackMs, queuedCommands, action };
      const newEvents = await writeSessionUpdate(store, services, update);
      setbackTracker.resetSetback();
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
      // Without the stored session, outputs must leave the pending notifications as they are.
      if (store.loadStatus.get() !== 'loaded') return;
      isSavePending.set(true);
      publishUpdate();
    }
  }

  return {
    dispatchAction: updateSession,
    refreshSession,
    isSavePending,
    subscribeToUpdates: updates.subscribe,
    subscribeToEvents: events.subscribe,
  };
}
