import type { Mode } from '../session/session';

/** A period runs from `startHour` up to `endHour`, on the local clock. */
export const DAY_PERIODS = {
  dawn: { startHour: 4, endHour: 7 },
  morning: { startHour: 7, endHour: 11 },
  midday: { startHour: 11, endHour: 14 },
  afternoon: { startHour: 14, endHour: 18 },
  evening: { startHour: 18, endHour: 22 },
  night: { startHour: 22, endHour: 4 },
};

export type DayPeriod = keyof typeof DAY_PERIODS;

export function getDayPeriod(minuteOfDay: number): DayPeriod {
  const hour = minuteOfDay / 60;
  if (hour < DAY_PERIODS.night.endHour) return 'night';
  if (hour < DAY_PERIODS.dawn.endHour) return 'dawn';
  if (hour < DAY_PERIODS.morning.endHour) return 'morning';
  if (hour < DAY_PERIODS.midday.endHour) return 'midday';
  if (hour < DAY_PERIODS.afternoon.endHour) return 'afternoon';
  if (hour < DAY_PERIODS.evening.endHour) return 'evening';
  return 'night';
}

/** What a badge counts: hours, days in a row, or the sessions of a mode or a time of day. */
export type BadgeMetric = 'hours' | 'streak' | Mode | DayPeriod;

type BadgeRow = [id: number, threshold: number, name: string];

/** In ascending order of threshold. Backups hold the ids, so an id never changes. */
const ROWS_BY_METRIC: Record<BadgeMetric, BadgeRow[]> = {
  hours: [
    [1, 1, 'First Drop'],
    [2, 2, 'Dew'],
    [3, 3, 'Trickle'],
    [4, 5, 'Shower'],
    [5, 10, 'Rill'],
    [6, 15, 'Brook'],
    [7, 25, 'Creek'],
    [8, 40, 'Stream'],
    [9, 60, 'Pool'],
    [10, 80, 'Pond'],
    [11, 108, 'Tarn'],
    [12, 150, 'Lake'],
    [13, 200, 'Cascade'],
    [14, 300, 'Waterfall'],
    [15, 400, 'River'],
    [16, 500, 'Delta'],
    [17, 750, 'Estuary'],
    [18, 1000, 'Lagoon'],
    [19, 1200, 'Bay'],
    [20, 1500, 'Fjord'],
    [21, 2000, 'Gulf'],
    [22, 3000, 'Sea'],
    [23, 5000, 'Ocean'],
    [24, 10000, 'The Deep'],
  ],
  streak: [
    [25, 2, 'Seed'],
    [26, 3, 'First Leaf'],
    [27, 5, 'Sprout'],
    [28, 7, 'Seedling'],
    [29, 10, 'Stem'],
    [30, 14, 'Sprig'],
    [31, 21, 'Laurel'],
    [32, 30, 'Fern'],
    [33, 40, 'Trillium'],
    [34, 60, 'Dogwood'],
    [35, 80, 'Blossom'],
    [36, 108, 'Lily'],
    [37, 150, 'Starflower'],
    [38, 200, 'Cosmos'],
    [39, 270, 'Daisy'],
    [40, 365, 'Tree Ring'],
    [41, 500, 'Birch'],
    [42, 730, 'Maple'],
    [43, 1000, 'Oak'],
    [44, 1460, 'Heartwood'],
    [45, 1825, 'Redwood'],
    [46, 2500, 'Grove'],
    [47, 3000, 'Forest'],
    [48, 3650, 'Old Growth'],
  ],
  focus: [
    [49, 1, 'Spark'],
    [50, 5, 'Glint'],
    [51, 10, 'Gleam'],
    [52, 25, 'Flare'],
    [53, 50, 'Candle'],
    [54, 108, 'Lantern'],
    [55, 250, 'Torch'],
    [56, 500, 'Beacon'],
    [57, 1000, 'Lens'],
    [58, 1500, 'Spyglass'],
    [59, 2500, 'Telescope'],
    [60, 3500, 'Observatory'],
  ],
  meditate: [
    [61, 1, 'Pebble'],
    [62, 5, 'Balance'],
    [63, 10, 'Cairn'],
    [64, 25, 'Waymark'],
    [65, 50, 'Lotus Bud'],
    [66, 108, 'Unfolding'],
    [67, 250, 'Lotus'],
    [68, 500, 'Full Bloom'],
    [69, 1000, 'Mountain'],
    [70, 1500, 'High Pass'],
    [71, 2500, 'Massif'],
    [72, 3500, 'Range'],
  ],
  breathe: [
    [73, 1, 'First Breath'],
    [74, 5, 'Whisper'],
    [75, 10, 'Breeze'],
    [76, 25, 'Zephyr'],
    [77, 50, 'Eddy'],
    [78, 108, 'Pinwheel'],
    [79, 250, 'Updraft'],
    [80, 500, 'Thermal'],
    [81, 1000, 'Trade Wind'],
    [82, 1500, 'Monsoon'],
    [83, 2500, 'Jet Stream'],
    [84, 3500, 'Open Sky'],
  ],
  dawn: [
    [85, 1, 'First Light'],
    [86, 20, 'Daybreak'],
    [87, 200, 'Dawn Chorus'],
    [88, 1000, 'Aurora'],
  ],
  morning: [
    [89, 1, 'Fresh Start'],
    [90, 20, 'Morning Tea'],
    [91, 200, 'Slow Brew'],
    [92, 1000, 'Ceremony'],
  ],
  midday: [
    [93, 1, 'Noon Pause'],
    [94, 20, 'Short Shadow'],
    [95, 200, 'High Sun'],
    [96, 1000, 'Zenith'],
  ],
  afternoon: [
    [97, 1, 'Second Wind'],
    [98, 20, 'Passing Cloud'],
    [99, 200, 'Long Shadow'],
    [100, 1000, 'Golden Hour'],
  ],
  evening: [
    [101, 1, 'Sundown'],
    [102, 20, 'Dusk'],
    [103, 200, 'Afterglow'],
    [104, 1000, 'Evening Star'],
  ],
  night: [
    [105, 1, 'Moonrise'],
    [106, 20, 'Night Owl'],
    [107, 200, 'Starlight'],
    [108, 1000, 'Milky Way'],
  ],
};

export const BADGE_TABLES = Object.entries(ROWS_BY_METRIC) as [BadgeMetric, BadgeRow[]][];

export interface BadgeDefinition {
  /** From 1 to 108. */
  id: number;
  name: string;
  metric: BadgeMetric;
  /** The value of the metric that unlocks the badge. */
  threshold: number;
  /** 1 for the lowest threshold of the metric. */
  level: number;
}

/** In id order. */
export const BADGE_DEFINITIONS: BadgeDefinition[] = BADGE_TABLES.flatMap(([metric, rows]) =>
  rows.map(([id, threshold, name], rowIndex) => ({
    id,
    name,
    metric,
    threshold,
    level: rowIndex + 1,
  })),
);
