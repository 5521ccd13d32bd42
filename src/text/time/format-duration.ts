import { formatNumber, formatTwoDigits } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

const MIN_HOURS_WITHOUT_MINUTES = 100;
const MIN_MINUTES_WITHOUT_SECONDS = 10;

function splitDuration(totalSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: Math.floor(totalSec) % 60,
  };
}

/** Returns "04:07", or "1:05:03" from one hour. */
export function formatTimer(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const minutesAndSeconds = `${formatTwoDigits(minutes)}:${formatTwoDigits(seconds)}`;
  return hours > 0 ? `${formatNumber(hours)}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "90 min", without converting to hours. */
export function formatMinutes(minutes: number): string {
  return i18n.t('{minutes, number} min', { minutes });
}

/** Returns at most two units: "40 s", "4 min 7 s", "25 min" or "1 h 5 min". */
export function formatDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  if (hours > 0 && minutes === 0) return i18n.t('{hours, number} h', { hours });
  if (hours > 0) return i18n.t('{hours, number} h {minutes, number} min', { hours, minutes });
  if (seconds === 0) return formatMinutes(minutes);
  if (minutes === 0) return i18n.t('{seconds, number} s', { seconds });
  return i18n.t('{minutes, number} min {seconds, number} s', { minutes, seconds });
}

/** Returns "25 min", "3 h 5 min" or "1,204 h". It rounds down, like a heatmap cell. */
export function formatTotalDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  if (hours >= MIN_HOURS_WITHOUT_MINUTES) return i18n.t('{hours, number} h', { hours });
  return formatDuration(totalSec - (totalSec % 60));
}

/** Returns "4 min 7 s" for a short session, and "35 min" for a longer one. */
export function formatSessionLength(actualSec: number): string {
  const isShort = actualSec < MIN_MINUTES_WITHOUT_SECONDS * 60;
  return isShort ? formatDuration(actualSec) : formatTotalDuration(actualSec);
}
