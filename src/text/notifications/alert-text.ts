import type {
  AlertText,
  PhaseNotification,
  PlannedNotification,
} from '../../domain/notifications/phase-notifications';
import type { FocusPreset } from '../../domain/presets/preset';
import { getTimeline, type ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { isBreak, type Phase } from '../../domain/session/timeline';
import { SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../time/format-duration';

const COMPLETION_TITLES: Record<Mode, () => string> = {
  focus: () => i18n.t('Focus complete'),
  meditate: () => i18n.t('Meditation complete'),
  breathe: () => i18n.t('Breathwork complete'),
};

function getFocusAlertText(
  phase: Phase,
  nextPhase: Phase,
  { cycles: count }: FocusPreset,
): AlertText {
  const { round, durationMs } = nextPhase;
  const duration = formatDuration(durationMs / SECOND_MS);
  const isWaiting = phase.end === 'hold';
  if (isBreak(nextPhase)) {
    return {
      title: i18n.t('Time for a break'),
      body: isWaiting
        ? i18n.t(
            'Round {round, number} of {count, number} is done. Start the break when you are ready.',
            { round, count },
          )
        : i18n.t('Round {round, number} of {count, number} is done. Rest for {duration}.', {
            round,
            count,
            duration,
          }),
    };
  }
  if (isWaiting) {
    return {
      title: i18n.t('Break over'),
      body: i18n.t('Start round {round, number} when you are ready.', { round }),
    };
  }
  return {
    title: i18n.t('Back to focus'),
    body: i18n.t('Round {round, number} of {count, number}, {duration}.', {
      round,
      count,
      duration,
    }),
  };
}

/** Returns the text of the alert that marks the end of `phase`. */
export function getAlertText(session: ActiveSession, phase: Phase): AlertText {
  const { preset, kind } = session;
  const nextPhase = getTimeline(session)[phase.index + 1];
  if (kind === 'finalBreak') {
    return { title: i18n.t('Break over'), body: i18n.t('Start again when you are ready.') };
  }
  if (!nextPhase) {
    return { title: COMPLETION_TITLES[preset.mode](), body: i18n.t('Your session has ended.') };
  }
  return preset.mode === 'focus'
    ? getFocusAlertText(phase, nextPhase, preset)
    : { title: i18n.t('Meditation begins'), body: i18n.t('Settle-in is over.') };
}

function getPauseNoticeText(): AlertText {
  return {
    title: i18n.t('Timer paused'),
    body: i18n.t('A call or another sound interrupted your session. Open it to resume.'),
  };
}

export function addAlertText({
  phaseEnd,
  ...notification
}: PlannedNotification): PhaseNotification {
  const text = phaseEnd ? getAlertText(phaseEnd.session, phaseEnd.phase) : getPauseNoticeText();
  return { ...notification, ...text };
}
