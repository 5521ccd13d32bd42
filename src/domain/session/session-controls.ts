import type { ActiveSession } from './active-session';
import { canExtendPhase } from './command';
import { getEndOptions, MIN_LOGGED_SEC, type Progress } from './progress';
import { isBreak } from './timeline';

/** What the session screen shows. `practice` includes the settle-in and the lead-in. */
export type Activity = 'practice' | 'break' | 'wait' | 'pause';

export function getActivity({ status }: ActiveSession, { phase, isWaiting }: Progress): Activity {
  if (status === 'paused') return 'pause';
  if (isWaiting) return 'wait';
  return isBreak(phase) ? 'break' : 'practice';
}

export type ControlAction =
  'pause' | 'resume' | 'end' | 'endAndKeep' | 'extend' | 'skipBreak' | 'keepWorking' | 'takeBreak';

interface SessionControls {
  mainAction: ControlAction;
  otherActions: ControlAction[];
}

/** After a long pause or wait, the user is more likely to keep the session than to continue it. */
export function shouldSuggestKeep({ isLongStop, actualSec }: Progress): boolean {
  return isLongStop && actualSec >= MIN_LOGGED_SEC;
}

export function getSessionControls(session: ActiveSession, progress: Progress): SessionControls {
  if (shouldSuggestKeep(progress))
    return { mainAction: 'endAndKeep', otherActions: ['end', 'resume'] };

  const { phase, isWaiting, canTakeBreak, sinceBellSec } = progress;
  const isStopped = isWaiting || session.status === 'paused';
  if (canTakeBreak && !isStopped)
    return { mainAction: 'takeBreak', otherActions: ['end', 'pause'] };

  const otherActions: ControlAction[] =
    sinceBellSec === undefined ? ['end'] : ['keepWorking', 'end'];
  if (canTakeBreak) otherActions.push('takeBreak');
  if (canExtendPhase(phase) && !isWaiting) otherActions.push('extend');
  if (isBreak(phase) && session.kind === 'practice') otherActions.push('skipBreak');
  return { mainAction: isStopped ? 'resume' : 'pause', otherActions };
}

export type DialogAction = 'end' | 'takeBreak' | 'resume';

/** Returns the dialog that `action` opens, or undefined when it applies at once. */
export function getDialogAction(
  action: ControlAction,
  session: ActiveSession,
  progress: Progress,
): DialogAction | undefined {
  if (action === 'end' && session.kind === 'practice') return 'end';
  if (!getEndOptions(progress).isTimerForgotten) return undefined;
  // Each of these makes the length of the count-up final, so the user is asked for it first.
  if (action === 'endAndKeep') return 'end';
  if (action === 'takeBreak' || (action === 'resume' && progress.isLongStop)) return action;
  return undefined;
}
