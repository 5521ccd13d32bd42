import type { ActiveSession } from '../../domain/session/active-session';
import { getRoundCount, isPractice, type Phase } from '../../domain/session/timeline';
import { replaceUnpairedSurrogates } from '../../domain/text/format-text';
import type { WidgetText } from '../../domain/widgets/widget-entry';
import { i18n } from '../../i18n/i18n';
import { getAlertText } from '../notifications/alert-text';
import { getPresetLabel } from '../presets/preset-names';
import { describeRound, describeWait, getPhaseLabel } from '../session/session-labels';
import { getMixName } from '../sound/sound-names';

function getPlanName({ label, preset }: ActiveSession): string {
  return replaceUnpairedSurrogates(label ?? getPresetLabel(preset));
}

/** The session's label titles its practice phases. */
function getPhaseTitle({ label }: ActiveSession, phase: Phase): string {
  return label !== undefined && isPractice(phase)
    ? replaceUnpairedSurrogates(label)
    : getPhaseLabel(phase.kind);
}

/** Returns the round of a session that has several, or the name of the preset or of playback's mix. */
function getPhaseDetail({ preset, kind, mix }: ActiveSession, phase: Phase): string {
  if (kind === 'playback' && mix) return replaceUnpairedSurrogates(getMixName(mix));
  const hasRounds = kind === 'practice' && preset.mode === 'focus' && getRoundCount(preset) > 1;
  return hasRounds
    ? describeRound(phase, preset)
    : replaceUnpairedSurrogates(getPresetLabel(preset));
}

function getIdleDetail(streakDayCount: number): string {
  return streakDayCount > 0
    ? i18n.t('{count, plural, one {#-day streak} other {#-day streak}}', { count: streakDayCount })
    : i18n.t('Ready', {}, { comment: 'A widget that can start a session' });
}

export const WIDGET_TEXT: WidgetText = {
  getPlanName,
  getPhaseTitle,
  getPhaseDetail,
  getPausedTitle: () => i18n.t('Paused'),
  getWaitTitle: describeWait,
  getIdleDetail,
  getAlertText,
};
