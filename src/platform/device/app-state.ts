import type { AppStateStatus } from 'react-native';

import type { AppState } from '../../services/device';

interface AppStateLibrary {
  currentState: AppStateStatus;
  addEventListener: (type: 'change', listener: (state: AppStateStatus) => void) => unknown;
}

function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppState(library: AppStateLibrary): AppState {
  return {
    isForeground: () => isForegroundState(library.currentState),
    setChangeListener: (listener) => {
      library.addEventListener('change', (state) => listener(isForegroundState(state)));
    },
    isInactive: () => library.currentState === 'inactive',
    setInactiveListener: (listener) => {
      let previousState = library.currentState;
      library.addEventListener('change', (state) => {
        if (state === 'inactive' || previousState === 'inactive') listener();
        previousState = state;
      });
    },
  };
}
