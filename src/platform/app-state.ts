import type { AppStateStatic } from 'react-native';

import type { AppState } from '../services/app-state';

export function createAppState(
  library: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
): AppState {
  return {
    isForeground: () => library.currentState === 'active',
    setChangeListener: (listener) => {
      library.addEventListener('change', (state) => listener(state === 'active'));
    },
  };
}
