import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { getMixLibrary } from '../../application/presets/setups';
import { useApplication, useObservable, useSelector } from '../../application/react/hooks';
import {
  editMix,
  getCurrentSound,
  isSoundLive,
  selectSound,
  type SoundTarget,
} from '../../application/sound/current-sound';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import { hasStemOn, isMixSilent, type MixRecipe } from '../../domain/sound/mix-recipe';
import { resolveMix, type SoundChoice, type SoundState } from '../../domain/sound/sound-choice';
import { usePendingValue } from '../../ui/inputs/adjustable-value';
import { useAsyncAction } from '../feedback/use-async-action';

interface MixPreview {
  /** True while the active session plays the mix, which then needs no preview. */
  isLive: boolean;
  isPreviewing: boolean;
  setPreview: (mix: MixRecipe | undefined) => void;
}

/** A preview that is playing follows `storedMix`, and stops when the screen loses focus. */
function useMixPreview(target: SoundTarget, storedMix: MixRecipe | undefined): MixPreview {
  const { previewMix } = useApplication().sound;
  const isLive = useSelector((core) => isSoundLive(core, target));
  // `useObservable` would render the mixer at every move of a slider.
  const isPreviewing = useSyncExternalStore(
    previewMix.subscribe,
    () => !isMixSilent(previewMix.get()),
  );
  // Silence replaces only the sound of the target's own session, never that of another one.
  const setPreview = useCallback(
    (mix: MixRecipe | undefined) => previewMix.set(isLive || !isMixSilent(mix) ? mix : undefined),
    [previewMix, isLive],
  );

  useEffect(() => {
    if (!isLive && previewMix.get()) setPreview(storedMix);
  }, [previewMix, setPreview, isLive, storedMix]);

  useFocusEffect(
    useCallback(() => {
      // A preview that began in a break would otherwise also play through the next one.
      if (isLive) previewMix.set(undefined);
      return () => previewMix.set(undefined);
    }, [previewMix, isLive]),
  );

  return { isLive, isPreviewing, setPreview };
}

export interface MixEditor extends SoundState, Omit<MixPreview, 'setPreview'> {
  /** What the stems show. */
  mix: MixRecipe;
  /** Plays and stores a change. */
  changeMix: (mix: MixRecipe) => void;
  /** Plays a change without storing it, as a slider does while it moves. */
  previewChange: (mix: MixRecipe) => void;
  selectSound: (sound: SoundChoice) => void;
  selectUnsavedMix: () => void;
  togglePreview: () => void;
  errorMessage: string | undefined;
}

export function useMixEditor(target: SoundTarget): MixEditor {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction('mixer');
  const {
    sound,
    unsavedMix,
    mix: storedMix,
  } = useSelector((core) => getCurrentSound(core, target));
  // With every stem off, the stems still remember their types and volumes.
  const [silentMix, setSilentMix] = useState(SILENT_MIX);
  const [mix, changeMix] = usePendingValue(storedMix ?? silentMix, storeEdit);
  const [hasStoppedPreview, setHasStoppedPreview] = useState(false);
  const isMuted = useObservable(application.sound.isSoundscapeMuted);
  const { isLive, isPreviewing, setPreview } = useMixPreview(target, storedMix);

  function previewChange(nextMix: MixRecipe): void {
    const startsPreview = !hasStoppedPreview && !isMuted;
    if (isLive || isPreviewing || startsPreview) setPreview(nextMix);
  }

  async function storeSound(nextMix: MixRecipe, writeSound: () => Promise<void>): Promise<void> {
    await runAction(writeSound);
    if (application.sound.previewMix.get() !== nextMix) return;
    // After a failed write, the sound returns to the stored mix as the controls do.
    setPreview(isLive ? undefined : getCurrentSound(application, target).mix);
  }

  function storeEdit(nextMix: MixRecipe): Promise<void> {
    if (!hasStemOn(nextMix)) setSilentMix(nextMix);
    previewChange(nextMix);
    return storeSound(nextMix, () => editMix(application, target, nextMix));
  }

  function playSelection(nextMix: MixRecipe, writeSound: () => Promise<void>): void {
    setHasStoppedPreview(false);
    setSilentMix(SILENT_MIX);
    setPreview(nextMix);
    void storeSound(nextMix, writeSound);
  }

  return {
    sound,
    unsavedMix,
    mix,
    changeMix,
    previewChange,
    selectSound: (nextSound) =>
      playSelection(
        resolveMix({ sound: nextSound }, getMixLibrary(application)) ?? SILENT_MIX,
        () => selectSound(application, target, nextSound),
      ),
    selectUnsavedMix: () => {
      if (unsavedMix) playSelection(unsavedMix, () => editMix(application, target, unsavedMix));
    },
    isLive,
    isPreviewing,
    togglePreview: () => {
      setHasStoppedPreview(isPreviewing);
      setPreview(isPreviewing ? undefined : mix);
    },
    errorMessage,
  };
}
