import { z } from 'zod';

export const BELLS = ['bowl', 'gong', 'tingsha', 'woodblock'] as const;
export type Bell = (typeof BELLS)[number];

export const bellChoiceSchema = z.enum([...BELLS, 'none']);
export type BellChoice = z.infer<typeof bellChoiceSchema>;

export const BELL_LABELS: Record<BellChoice, string> = {
  bowl: 'Singing bowl',
  gong: 'Temple gong',
  tingsha: 'Tingsha',
  woodblock: 'Woodblock',
  none: 'None',
};
