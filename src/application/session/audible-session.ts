import type { ActiveSession } from '../../domain/session/active-session';
import { applyCommand } from '../../domain/session/apply-command';
import type { SessionAction } from '../../domain/session/command';
import type { Clock } from '../../services/clock';
import { createObservable, type Observable } from '../runtime/observable';
import type { Store } from '../store/store';

const SOUND_ACTION_TYPES: SessionAction['type'][] = ['resume', 'setMix', 'setSoundscapeMuted'];

type UnsavedStop = Pick<ActiveSession, 'id' | 'status' | 'isSoundscapeMuted'>;

interface AudibleSessionTracker {
  audibleSession: Observable<ActiveSession | undefined>;
  /** Applies `action` to `audibleSession` if it pauses, ends or mutes the session. */
  applyStop: (action: SessionAction) => void;
  /** Call it once `storedActions` are stored. An action that is not about sound keeps the stop. */
  releaseStop: (storedActions: Pick<SessionAction, 'type'>[]) => void;
}

/** Lets sound stop before the action that stops it is stored, and although that write fails. */
export function createAudibleSessionTracker(store: Store, clock: Clock): AudibleSessionTracker {
  const unsavedStop = createObservable<UnsavedStop | undefined>(undefined);

  function getAudibleSession(): ActiveSession | undefined {
    if (store.loadStatus.get() !== 'loaded') return undefined;
    const session = store.getValue('activeSession');
    const stop = unsavedStop.get();
    return session && session.id === stop?.id ? { ...session, ...stop } : session;
  }

  return {
    audibleSession: { get: getAudibleSession, subscribe: unsavedStop.subscribe },
    applyStop: (action) => {
      const before = getAudibleSession();
      if (before?.status !== 'running') return;
      const { id, status, isSoundscapeMuted } =
        applyCommand(before, { ...action, timestampMs: clock.getNowMs() }) ?? before;
      if (status !== 'running' || (isSoundscapeMuted && !before.isSoundscapeMuted)) {
        unsavedStop.set({ id, status, isSoundscapeMuted });
      }
    },
    releaseStop: (storedActions) => {
      const isRunning = store.getValue('activeSession')?.status === 'running';
      const hasSoundAction = storedActions.some(({ type }) => SOUND_ACTION_TYPES.includes(type));
      if (!isRunning || hasSoundAction) unsavedStop.set(undefined);
    },
  };
}
