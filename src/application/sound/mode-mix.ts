import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/mode';
import { getProgress } from '../../domain/session/progress';
import { isBreak } from '../../domain/session/timeline';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import { mixRecipeSchema, type MixRecipe } from '../../domain/sound/mix-recipe';
import type { Core } from '../core';
import { getSetup, getSetupMix, updateSetup } from '../presets/setups';

function getModeSession({ storage }: Core, mode: Mode): ActiveSession | undefined {
  const session = storage.getValue('activeSession');
  return session?.preset.mode === mode && !session.isFinalBreak ? session : undefined;
}

/** Returns the mix of the mode's active session, or else the one that its Start button plays. */
export function getModeMix(core: Core, mode: Mode): MixRecipe {
  const session = getModeSession(core, mode);
  return (session ? session.mix : getSetupMix(core, getSetup(core, mode))) ?? SILENT_MIX;
}

/** Changes the mix of the mode's next sessions, and of its active one. */
export async function setModeMix(core: Core, mode: Mode, newMix: MixRecipe): Promise<void> {
  const mix = mixRecipeSchema.parse(newMix);
  if (getModeSession(core, mode)) {
    await core.sessionController.dispatchAction({ type: 'setMix', mix });
  }
  await updateSetup(core, mode, (setup) => {
    // Selecting the preset's or the default mix makes the mode follow that setting again.
    const inheritingSetup = { ...setup, mix: undefined };
    const inheritedMix = mixRecipeSchema.parse(getSetupMix(core, inheritingSetup) ?? SILENT_MIX);
    const isInherited = JSON.stringify(mix) === JSON.stringify(inheritedMix);
    return isInherited ? inheritingSetup : { ...setup, mix };
  });
}

/** True while the session itself plays the mode's mix, so that a change needs no preview. */
export function isModeMixLive(core: Core, mode: Mode): boolean {
  const session = getModeSession(core, mode);
  if (session?.status !== 'running' || session.isSoundscapeMuted) return false;
  return !isBreak(getProgress(session, core.services.clock.getNowMs()).phase);
}
