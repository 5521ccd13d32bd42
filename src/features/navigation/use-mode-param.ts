import { useLocalSearchParams } from 'expo-router';

import { useValue } from '../../application/react/hooks';
import { MODES, type Mode } from '../../domain/session/session';

/** Returns the route's `mode` parameter, or the last-used mode when it is missing or unknown. */
export function useModeParam(): Mode {
  const params = useLocalSearchParams();
  const lastMode = useValue('lastMode');
  return MODES.find((mode) => mode === params.mode) ?? lastMode;
}
