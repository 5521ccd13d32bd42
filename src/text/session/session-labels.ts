import type { FocusPreset } from '../../domain/presets/preset';
import { MODES, type Mode } from '../../domain/session/session';
import { isBreak, type Phase, type PhaseKind } from '../../domain/session/timeline';
import { i18n } from '../../i18n/i18n';

const MODE_LABELS: Record<Mode, () => string> = {
  focus: () => i18n.t('Focus', {}, { comment: 'A mode, its tab and its work phase' }),
  meditate: () => i18n.t('Meditate', {}, { comment: 'A mode, its tab and its main phase' }),
  breathe: () => i18n.t('Breathe', {}, { comment: 'A mode, its tab and its main phase' }),
};

const PHASE_LABELS: Record<PhaseKind, () => string> = {
  work: MODE_LABELS.focus,
  break: () => i18n.t('Break', {}, { comment: 'The rest between two rounds of focus' }),
  longBreak: () => i18n.t('Long break'),
  settle: () => i18n.t('Settle in', {}, { comment: 'The quiet phase before a meditation' }),
  meditate: MODE_LABELS.meditate,
  leadIn: () => i18n.t('Get ready', {}, { comment: 'The seconds before the first breath' }),
  breathe: MODE_LABELS.breathe,
  playback: () => i18n.t('Sound'),
};

export function getModeLabel(mode: Mode): string {
  return MODE_LABELS[mode]();
}

export function getModeOptions(): { value: Mode; label: string }[] {
  return MODES.map((mode) => ({ value: mode, label: getModeLabel(mode) }));
}

export function getPhaseLabel(kind: PhaseKind): string {
  return PHASE_LABELS[kind]();
}

export function describeRound({ round }: Phase, { cycles }: FocusPreset): string {
  return i18n.t('Round {round, number} of {count, number}', { round, count: cycles });
}

/** Returns "Start break" or "Start round 2", for the phase that a session waits to start. */
export function describeWait(phase: Phase): string {
  return isBreak(phase)
    ? i18n.t('Start break')
    : i18n.t('Start round {round, number}', { round: phase.round });
}
