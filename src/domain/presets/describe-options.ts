import { formatDuration } from '../time/format-duration';
import { isDriftOff, type FocusPreset, type MeditatePreset } from './preset';

/** Summarizes the fields that the Focus screen folds into one row. */
export function describeFocusOptions(preset: FocusPreset): string {
  if (preset.isOpenEnded) return 'Open-ended';
  const parts = [preset.waitsBetweenPhases ? 'Waits for you' : 'Advances by itself'];
  if (preset.longBreakMin !== undefined) parts.push(`${preset.longBreakMin} min long break`);
  return parts.join(' · ');
}

/** Summarizes the fields that the Meditate screen folds into one row. */
export function describeMeditateOptions(preset: MeditatePreset): string {
  const { kind, settleSec, fadeSec } = preset;
  const parts = [settleSec > 0 ? `${formatDuration(settleSec)} settle-in` : 'No settle-in'];
  if (kind === 'countdown') {
    parts.push(isDriftOff(preset) ? `${formatDuration(fadeSec)} drift-off` : 'no drift-off');
  }
  return parts.join(' · ');
}
