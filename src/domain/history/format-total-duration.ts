import { formatDuration } from '../time/format-duration';

const MIN_HOURS_WITHOUT_MINUTES = 100;

/** Returns "25 min", "3 h 5 min" or "1,204 h". It rounds down, like a heatmap cell. */
export function formatTotalDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  if (hours >= MIN_HOURS_WITHOUT_MINUTES) return `${hours.toLocaleString('en-US')} h`;
  return formatDuration(totalSec - (totalSec % 60));
}
