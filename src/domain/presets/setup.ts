import type { Mode } from '../session/mode';
import type { MixRecipe } from '../sound/mix-recipe';
import type { Preset } from './preset';

/** What a mode's screen shows, and what its Start button runs. */
export interface Setup {
  id: Mode;
  /** A copy of the selected preset, with the changes made on the screen. */
  preset: Preset;
  /** The mix as it was left in the mixer. It overrides the preset's mix and the default mix. */
  mix?: MixRecipe;
}
