import { isDriftOff, type FocusPreset, type MeditatePreset } from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../time/format-duration';

/** Summarizes the fields that the Focus screen folds into one row. */
export function describeFocusOptions(preset: FocusPreset): string {
  const { isOpenEnded, waitsBetweenPhases, longBreakMin } = preset;
  if (isOpenEnded) return i18n.t('Open-ended');
  const parts = [waitsBetweenPhases ? i18n.t('Waits for you') : i18n.t('Advances by itself')];
  if (longBreakMin !== undefined)
    parts.push(i18n.t('{longBreakMin, number} min long break', { longBreakMin }));
  return parts.join(' · ');
}

/** Summarizes the fields that the Meditate screen folds into one row. */
export function describeMeditateOptions(preset: MeditatePreset): string {
  const { kind, settleSec, fadeSec } = preset;
  const settleText =
    settleSec > 0
      ? i18n.t('{duration} settle-in', { duration: formatDuration(settleSec) })
      : i18n.t('No settle-in');
  if (kind === 'open') return settleText;
  const fadeText = isDriftOff(preset)
    ? i18n.t('{duration} drift-off', { duration: formatDuration(fadeSec) })
    : i18n.t('no drift-off');
  return [settleText, fadeText].join(' · ');
}
