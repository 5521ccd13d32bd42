import { useCallback, useSyncExternalStore } from 'react';

import { getSetup } from '../../application/presets/setups';
import { useApplication } from '../../application/react/application-context';
import type { Preset } from '../../domain/presets/preset';
import type { Mode } from '../../domain/session/mode';

export function useSetupPreset(mode: Mode): Preset {
  const application = useApplication();
  const { store } = application;
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        store.subscribeToTable('setups', listener),
        store.subscribeToTable('presets', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => getSetup(application, mode).preset);
}
