import { useCallback, useSyncExternalStore } from 'react';

import { getSetup } from '../../../application/presets/setups';
import { useApplication } from '../../../application/react/application-context';
import type { Preset } from '../../../domain/presets/preset';
import type { Mode } from '../../../domain/session/mode';

export function useSetupPreset(mode: Mode): Preset {
  const application = useApplication();
  const { storage } = application;
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        storage.subscribeToTable('setups', listener),
        storage.subscribeToTable('presets', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [storage],
  );
  return useSyncExternalStore(subscribe, () => getSetup(application, mode).preset);
}
