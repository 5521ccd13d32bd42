import type { ActiveSession } from '../../domain/session/active-session';
import { applyCommand, type SessionAction } from '../../domain/session/command';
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

type UnsavedStop = Pick<ActiveSession, 'id' | 'status' | 'isSoundscapeMuted'>;

interface AudibleSessionTracker {
  audibleSession: Observable<ActiveSession | undefined>;
  /** Applies `action` to `audibleSession` if it pauses, ends or mutes the session. */
  applyStop: (action: SessionAction) => void;
  /** Call it once `storedActions` are stored. An action that is not about sound keeps the stop. */
  releaseStop: (storedActions: Pick<SessionAction, 'type'>[]) => void;
}

/** Lets sound stop before the action that stops it is stored, and although that write fails. */
export function createAudibleSessionTracker(storage: Storage, clock: Clock): AudibleSessionTracker {
  const unsavedStop = createObservable<UnsavedStop | undefined>(undefined);

  function getAudibleSession(): ActiveSession | undefined {
    if (storage.loadStatus.get() !== 'loaded') return undefined;
    const session = storage.getValue('activeSession');
    const stop = unsavedStop.get();
    return session && session.id === stop?.id ? { ...session, ...stop } : session;
  }

  return {
    audibleSession: { get: getAudibleSession, subscribe: unsavedStop.subscribe },
    applyStop: (action) => {
      const session = getAudibleSession();
      if (session?.status !== 'running') return;
      const { id, status, isSoundscapeMuted } =
        applyCommand(session, { ...action, timestampMs: clock.getNowMs() }) ?? session;
      if (status !== 'running' || (isSoundscapeMuted && !session.isSoundscapeMuted)) {
        unsavedStop.set({ id, status, isSoundscapeMuted });
      }
    },
    releaseStop: (storedActions) => {
      const isRunning = storage.getValue('activeSession')?.status === 'running';
      const hasSoundAction = storedActions.some(({ type }) => SOUND_ACTION_TYPES.includes(type));
      if (!isRunning || hasSoundAction) unsavedStop.set(undefined);
    },
  };
}
