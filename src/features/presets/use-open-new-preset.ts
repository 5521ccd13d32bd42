import { useRouter } from 'expo-router';

import type { Mode } from '../../domain/session/mode';

/** Returns the one function that opens the editor for a new preset. */
export function useOpenNewPreset(): (mode: Mode) => void {
  const router = useRouter();
  return (mode) => router.navigate({ pathname: '/presets/new', params: { mode } });
}
