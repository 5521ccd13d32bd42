import { z } from 'zod';

/** Unknown keys are ignored, so that an installed app accepts flags that were added later. */
export const flagsSchema = z.object({
  /** An ad follows every Nth completed session. 0 turns those ads off. */
  adFrequency: z.int().min(0).max(1000),
  badgeCopyVariant: z.enum(['plain', 'encouraging']),
});
export type Flags = z.infer<typeof flagsSchema>;

export const DEFAULT_FLAGS: Flags = { adFrequency: 3, badgeCopyVariant: 'plain' };
