import { useCallback, useSyncExternalStore } from 'react';

import { useApplication } from '../../application/react/application-context';
import { getModeMix } from '../../application/sound/mode-mix';
import type { Mode } from '../../domain/session/mode';
import type { MixRecipe } from '../../domain/sound/mix-recipe';

export function useModeMix(mode: Mode): MixRecipe {
  const application = useApplication();
  const { store } = application;
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        store.subscribeToValue('activeSession', listener),
        store.subscribeToValue('settings', listener),
        store.subscribeToTable('setups', listener),
        store.subscribeToTable('presets', listener),
        store.subscribeToTable('mixes', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => getModeMix(application, mode));
}
