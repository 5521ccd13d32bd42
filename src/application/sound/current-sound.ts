import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { mixRecipeSchema, type MixRecipe } from '../../domain/sound/mix-recipe';
import { getSoundSource } from '../../domain/sound/playback';
import { planSessionSound } from '../../domain/sound/session-sound';
import {
  applyMixEdit,
  getMixChoice,
  resolveMix,
  type SoundChoice,
  type SoundState,
} from '../../domain/sound/sound-choice';
import { isInAudibleSpan } from '../../domain/sound/sound-plan';
import type { Core } from '../core';
import { getMixLibrary, getSetup, updateSetup } from '../presets/setups';

/**
 * What a mixer shows: the sound of a mode's screen, or that of the mode's active session. A change
 * to either applies to both, unless another preset was selected after the session had started.
 */
export interface SoundTarget {
  mode: Mode;
  /** It is ignored while the mode has no active session. */
  isSession?: boolean;
}

export interface CurrentSound extends SoundState {
  /** What `sound` plays. */
  mix: MixRecipe | undefined;
}

function isPresetSelected(core: Core, session: ActiveSession): boolean {
  const { mode, presetId } = getSoundSource(session);
  return getSetup(core, mode).preset.id === presetId;
}

/** Returns the active session if a change to `target` applies to it. */
export function getTargetSession(core: Core, target: SoundTarget): ActiveSession | undefined {
  const session = core.storage.getValue('activeSession');
  if (!session || getSoundSource(session).mode !== target.mode) return undefined;
  return target.isSession || isPresetSelected(core, session) ? session : undefined;
}

export function getCurrentSound(core: Core, target: SoundTarget): CurrentSound {
  const { sound, unsavedMix } = getSetup(core, target.mode);
  const session = target.isSession ? getTargetSession(core, target) : undefined;
  if (!session) {
    return { sound, unsavedMix, mix: resolveMix({ sound, unsavedMix }, getMixLibrary(core)) };
  }
  const { mix } = session;
  return { sound: getMixChoice(mix), unsavedMix: mix?.isUnsaved ? mix : unsavedMix, mix };
}

export async function updateSound(
  core: Core,
  target: SoundTarget,
  changeState: (state: SoundState) => SoundState,
): Promise<void> {
  const session = getTargetSession(core, target);
  if (session) {
    const mix = resolveMix(changeState(getCurrentSound(core, target)), getMixLibrary(core));
    await core.sessionController.dispatchAction({ type: 'setMix', mix });
    if (!isPresetSelected(core, session)) return;
  }
  await updateSetup(core, target.mode, (setup) => ({ ...setup, ...changeState(setup) }));
}

export function selectSound(core: Core, target: SoundTarget, sound: SoundChoice): Promise<void> {
  return updateSound(core, target, ({ unsavedMix }) => ({ sound, unsavedMix }));
}

/** Stores a change to the stems. */
export async function editMix(core: Core, target: SoundTarget, newMix: MixRecipe): Promise<void> {
  const mix = mixRecipeSchema.parse(newMix);
  await updateSound(core, target, (state) => applyMixEdit(state, mix, getMixLibrary(core)));
}

/** True while the session itself plays the target's sound, so that a change needs no preview. */
export function isSoundLive(core: Core, target: SoundTarget): boolean {
  const session = getTargetSession(core, target) && core.sessionController.audibleSession.get();
  if (!session || session.isSoundscapeMuted) return false;
  const plan = planSessionSound(session, core.storage.getValue('settings'));
  return isInAudibleSpan(plan, core.services.clock.getNowMs());
}
