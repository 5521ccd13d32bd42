import { z } from 'zod';

import { MODES } from '../session/mode';
import { mixRecipeSchema } from '../sound/mix-recipe';
import { presetSchema } from './preset';

/** What a mode's screen shows, and what its Start button runs. */
export const setupSchema = z.object({
  id: z.enum(MODES),
  /** A copy of the selected preset, with the changes made on the screen. */
  preset: presetSchema,
  /** The mix as it was left in the mixer. It overrides the preset's mix and the default mix. */
  mix: mixRecipeSchema.optional(),
});

export type Setup = z.infer<typeof setupSchema>;
