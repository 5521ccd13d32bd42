import type { ActiveSession } from '../../domain/session/active-session';
import { applyCommand, type Command, type SessionAction } from '../../domain/session/command';
import { createObservable, type Observable } from '../../primitives/observable';
import type { Clock } from '../../services/clock';
import type { Storage } from '../storage/storage';

const SOUND_ACTION_TYPES: SessionAction['type'][] = [
  'resume',
  'keepWorking',
  'takeBreak',
  'setMix',
  'setSoundscapeMuted',
];

/** Each action has a stop of its own, so that the end of a call does not undo a pause or a mute. */
interface UnsavedStop {
  sessionId: string;
  actionType: SessionAction['type'];
  changes: Partial<ActiveSession>;
}

interface AudibleSessionTracker {
  audibleSession: Observable<ActiveSession | undefined>;
  /** Applies a pause, an end, a mute or the end of an unsaved interruption to `audibleSession`. */
  applyUnsavedAction: (action: SessionAction) => void;
  /** Call it once `storedActions` are stored. An action that is not about sound keeps the stops. */
  releaseStops: (storedActions: Pick<SessionAction, 'type'>[]) => void;
}

/** Returns undefined unless `command` pauses, ends or mutes the running `session`. */
function getStopChanges(
  session: ActiveSession,
  command: Command,
): UnsavedStop['changes'] | undefined {
  const { status, interruptedAtMs, isSoundscapeMuted } = applyCommand(session, command) ?? session;
  if (status !== 'running') return { status, interruptedAtMs };
  return isSoundscapeMuted && !session.isSoundscapeMuted ? { isSoundscapeMuted } : undefined;
}

/** Lets sound stop before the action that stops it is stored, and although that write fails. */
export function createAudibleSessionTracker(storage: Storage, clock: Clock): AudibleSessionTracker {
  const unsavedStops = createObservable<UnsavedStop[]>([]);

  function getStoredSession(): ActiveSession | undefined {
    return storage.loadStatus.get() === 'loaded' ? storage.getValue('activeSession') : undefined;
  }

  function getAudibleSession(): ActiveSession | undefined {
    let session = getStoredSession();
    for (const { sessionId, changes } of unsavedStops.get()) {
      if (session?.id === sessionId) session = { ...session, ...changes };
    }
    return session;
  }

  function listStopsExcept(actionType: SessionAction['type']): UnsavedStop[] {
    return unsavedStops.get().filter((stop) => stop.actionType !== actionType);
  }

  /** Like a stored mute, an unsaved one outlasts a pause and a change of the mix. */
  function isStopReleased({ changes }: UnsavedStop, storedTypes: SessionAction['type'][]): boolean {
    if (changes.isSoundscapeMuted) return storedTypes.includes('setSoundscapeMuted');
    const isRunning = getStoredSession()?.status === 'running';
    return !isRunning || storedTypes.some((type) => SOUND_ACTION_TYPES.includes(type));
  }

  return {
    audibleSession: { get: getAudibleSession, subscribe: unsavedStops.subscribe },
    applyUnsavedAction: (action) => {
      const session = getStoredSession();
      if (session?.status !== 'running') return;
      const actionType = action.type;
      if (actionType === 'endInterruption')
        return unsavedStops.set(listStopsExcept('beginInterruption'));
      const changes = getStopChanges(session, { ...action, timestampMs: clock.getNowMs() });
      if (!changes) return;
      const stop = { sessionId: session.id, actionType, changes };
      unsavedStops.set([...listStopsExcept(actionType), stop]);
    },
    releaseStops: (storedActions) => {
      const storedTypes = storedActions.map(({ type }) => type);
      const stops = unsavedStops.get().filter((stop) => !isStopReleased(stop, storedTypes));
      if (stops.length < unsavedStops.get().length) unsavedStops.set(stops);
    },
  };
}
