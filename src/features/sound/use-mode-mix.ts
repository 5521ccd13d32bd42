import { useCallback, useSyncExternalStore } from 'react';

import { useApplication } from '../../application/react/application-context';
import { getModeMix } from '../../application/sound/mixes';
import type { Mode } from '../../domain/session/mode';
import type { MixRecipe } from '../../domain/sound/mix-recipe';

export function useModeMix(mode: Mode): MixRecipe {
  const application = useApplication();
  const { storage } = application;
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        storage.subscribeToValue('activeSession', listener),
        storage.subscribeToValue('settings', listener),
        storage.subscribeToTable('setups', listener),
        storage.subscribeToTable('presets', listener),
        storage.subscribeToTable('mixes', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [storage],
  );
  return useSyncExternalStore(subscribe, () => getModeMix(application, mode));
}
