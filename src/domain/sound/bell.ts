import { z } from 'zod';

export const BELLS = ['bowl', 'gong', 'tingsha', 'woodblock'] as const;
export type Bell = (typeof BELLS)[number];

export const bellChoiceSchema = z.enum([...BELLS, 'none']);
export type BellChoice = z.infer<typeof bellChoiceSchema>;

/** A bell that is struck once, or `strikeCount` times. */
export interface BellRing {
  bell: BellChoice;
  strikeCount?: number;
}

// A bell that rings longer is struck more slowly.
const STRIKE_INTERVALS_MS: Record<Bell, number> = {
  bowl: 5000,
  gong: 4000,
  tingsha: 2500,
  woodblock: 800,
};

/** The choice `none` counts as one strike, which a vibration can still mark. */
export function listStrikeOffsetsMs({ bell, strikeCount = 1 }: BellRing): number[] {
  if (bell === 'none') return [0];
  return Array.from({ length: strikeCount }, (_, index) => index * STRIKE_INTERVALS_MS[bell]);
}
