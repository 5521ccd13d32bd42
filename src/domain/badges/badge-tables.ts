import type { Mode } from '../session/mode';
import type { DayPeriod } from './day-period';

/** What a badge counts: whole hours, days in a row, or the sessions of a mode or a time of day. */
export type BadgeMetric = 'hours' | 'streak' | Mode | DayPeriod;

interface BadgeTable {
  metric: BadgeMetric;
  /** In ascending order of threshold. Backups hold the ids, so an id never changes. */
  rows: [id: number, threshold: number, name: string][];
}

export const BADGE_TABLES: BadgeTable[] = [
  {
    metric: 'hours',
    rows: [
      [1, 1, 'First Drop'],
      [2, 2, 'Dew'],
      [3, 3, 'Trickle'],
      [4, 5, 'Spring'],
      [5, 10, 'Rill'],
      [6, 15, 'Brook'],
      [7, 25, 'Creek'],
      [8, 40, 'Pool'],
      [9, 60, 'Pond'],
      [10, 80, 'Stream'],
      [11, 108, 'Cascade'],
      [12, 150, 'Waterfall'],
      [13, 200, 'Tarn'],
      [14, 300, 'River'],
      [15, 400, 'Lake'],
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
  },
  {
    metric: 'streak',
    rows: [
      [25, 2, 'Seed'],
      [26, 3, 'Root'],
      [27, 5, 'Sprout'],
      [28, 7, 'First Leaf'],
      [29, 10, 'Stem'],
      [30, 14, 'Bud'],
      [31, 21, 'Blossom'],
      [32, 30, 'Fern'],
      [33, 40, 'Reed'],
      [34, 60, 'Bamboo'],
      [35, 80, 'Sapling'],
      [36, 108, 'Laurel'],
      [37, 150, 'Birch'],
      [38, 200, 'Willow'],
      [39, 270, 'Maple'],
      [40, 365, 'Tree Ring'],
      [41, 500, 'Pine'],
      [42, 730, 'Cedar'],
      [43, 1000, 'Oak'],
      [44, 1460, 'Banyan'],
      [45, 1825, 'Redwood'],
      [46, 2500, 'Grove'],
      [47, 3000, 'Forest'],
      [48, 3650, 'Old Growth'],
    ],
  },
  {
    metric: 'focus',
    rows: [
      [49, 1, 'Spark'],
      [50, 5, 'Tinder'],
      [51, 10, 'Ember'],
      [52, 25, 'Candle'],
      [53, 50, 'Lantern'],
      [54, 108, 'Torch'],
      [55, 250, 'Hearth'],
      [56, 500, 'Kiln'],
      [57, 1000, 'Forge'],
      [58, 1500, 'Beacon'],
      [59, 2500, 'Lighthouse'],
      [60, 3500, 'Lodestar'],
    ],
  },
  {
    metric: 'meditate',
    rows: [
      [61, 1, 'Pebble'],
      [62, 5, 'River Stone'],
      [63, 10, 'Cairn'],
      [64, 25, 'Waymark'],
      [65, 50, 'Pillar'],
      [66, 108, 'Hill'],
      [67, 250, 'Ridge'],
      [68, 500, 'Highland'],
      [69, 1000, 'Mountain'],
      [70, 1500, 'Massif'],
      [71, 2500, 'Summit'],
      [72, 3500, 'Range'],
    ],
  },
  {
    metric: 'breathe',
    rows: [
      [73, 1, 'First Breath'],
      [74, 5, 'Whisper'],
      [75, 10, 'Draft'],
      [76, 25, 'Breeze'],
      [77, 50, 'Zephyr'],
      [78, 108, 'Updraft'],
      [79, 250, 'Thermal'],
      [80, 500, 'Tailwind'],
      [81, 1000, 'Trade Wind'],
      [82, 1500, 'Monsoon'],
      [83, 2500, 'Jet Stream'],
      [84, 3500, 'Open Sky'],
    ],
  },
  {
    metric: 'dawn',
    rows: [
      [85, 1, 'First Light'],
      [86, 20, 'Daybreak'],
      [87, 200, 'Dawn Chorus'],
      [88, 1000, 'Aurora'],
    ],
  },
  {
    metric: 'morning',
    rows: [
      [89, 1, 'Fresh Start'],
      [90, 20, 'Morning Tea'],
      [91, 200, 'Clear Morning'],
      [92, 1000, 'Morning Glory'],
    ],
  },
  {
    metric: 'midday',
    rows: [
      [93, 1, 'Noon Pause'],
      [94, 20, 'Short Shadow'],
      [95, 200, 'High Sun'],
      [96, 1000, 'Zenith'],
    ],
  },
  {
    metric: 'afternoon',
    rows: [
      [97, 1, 'Second Wind'],
      [98, 20, 'Passing Cloud'],
      [99, 200, 'Long Shadow'],
      [100, 1000, 'Golden Hour'],
    ],
  },
  {
    metric: 'evening',
    rows: [
      [101, 1, 'Sundown'],
      [102, 20, 'Dusk'],
      [103, 200, 'Afterglow'],
      [104, 1000, 'Evening Star'],
    ],
  },
  {
    metric: 'night',
    rows: [
      [105, 1, 'Moonrise'],
      [106, 20, 'Night Owl'],
      [107, 200, 'Starlight'],
      [108, 1000, 'Milky Way'],
    ],
  },
];
