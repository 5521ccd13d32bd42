import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useApplication, useSelector, useValue } from '../../application/react/hooks';
import { getModeMix, isModeMixLive, setModeMix } from '../../application/sound/mixes';
import type { Mode } from '../../domain/session/session';
import { isMixSilent, type MixRecipe } from '../../domain/sound/mix-recipe';
import { usePendingValue } from '../../ui/inputs/adjustable-value';
import { useAsyncAction } from '../feedback/use-async-action';

export interface MixEditor {
  mix: MixRecipe;
  /** Plays and stores a change. */
  changeMix: (mix: MixRecipe) => void;
  /** Plays a change without storing it, as a slider does while it moves. */
  previewChange: (mix: MixRecipe) => void;
  /** True while the active session plays the mix, which then needs no preview. */
  isLive: boolean;
  isPreviewing: boolean;
  togglePreview: () => void;
  errorMessage: string | undefined;
}

export function useMixEditor(mode: Mode): MixEditor {
  const application = useApplication();
  const { previewMix } = application.sound;
  const { runAction, errorMessage } = useAsyncAction('mixer');
  const storedMix = useSelector((core) => getModeMix(core, mode));
  const [mix, changeMix] = usePendingValue(storedMix, storeChange);
  const [hasStoppedPreview, setHasStoppedPreview] = useState(false);
  const isMuted = useValue('activeSession')?.isSoundscapeMuted ?? false;
  const isLive = useSelector((core) => isModeMixLive(core, mode));
  // `useObservable` would render the mixer at every move of a slider.
  const isPreviewing = useSyncExternalStore(
    previewMix.subscribe,
    () => !isMixSilent(previewMix.get()),
  );

  useFocusEffect(
    useCallback(() => {
      // A preview that began in a break would otherwise also play through the next one.
      if (isLive) previewMix.set(undefined);
      return () => previewMix.set(undefined);
    }, [previewMix, isLive]),
  );

  function previewChange(nextMix: MixRecipe): void {
    const startsPreview = !hasStoppedPreview && !isMuted;
    if (isLive || isPreviewing || startsPreview) previewMix.set(nextMix);
  }

  async function storeChange(nextMix: MixRecipe): Promise<void> {
    previewChange(nextMix);
    await runAction(() => setModeMix(application, mode, nextMix));
    if (previewMix.get() !== nextMix) return;
    // After a failed write, the sound returns to the stored mix as the controls do.
    previewMix.set(isLive ? undefined : getModeMix(application, mode));
  }

  function togglePreview(): void {
    setHasStoppedPreview(isPreviewing);
    previewMix.set(isPreviewing ? undefined : mix);
  }

  return { mix, changeMix, previewChange, isLive, isPreviewing, togglePreview, errorMessage };
}
