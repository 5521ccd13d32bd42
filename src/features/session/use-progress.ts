import { useEffect, useReducer } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/storage-hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import { getProgress, type Progress } from '../../domain/session/progress';
import { SECOND_MS } from '../../domain/time/units';

/**
 * Returns the current progress, and renders the caller again after `getRefreshDelayMs`.
 * No timer runs while the session is paused or the app is in the background.
 */
export function useProgress(
  session: ActiveSession,
  getRefreshDelayMs: (progress: Progress) => number,
): Progress {
  const application = useApplication();
  const { clock } = application.services;
  const isForeground = useObservable(application.isForeground);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nowMs = clock.getNowMs();
  const progress = getProgress(session, nowMs);
  const isAdvancing = isForeground && session.status === 'running' && !progress.isOver;
  const refreshAtMs = isAdvancing ? nowMs + getRefreshDelayMs(progress) : Infinity;

  useEffect(() => {
    if (refreshAtMs === Infinity) return undefined;
    return clock.startTimer(refreshAtMs - clock.getNowMs(), requestRender);
  });

  return progress;
}

export function getMsUntilPhaseEnd({ remainingMs }: Progress): number {
  return remainingMs;
}

export function getMsUntilNextSecond({ elapsedMs, remainingMs }: Progress): number {
  if (remainingMs === Infinity) return SECOND_MS - (elapsedMs % SECOND_MS);
  return remainingMs % SECOND_MS || SECOND_MS;
}
