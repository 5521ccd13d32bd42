import type * as SystemUi from 'expo-system-ui';
import type { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../../services/device';

interface AppearanceLibraries {
  appearance: Pick<typeof NativeAppearance, 'setColorScheme'>;
  systemUi: Pick<typeof SystemUi, 'setBackgroundColorAsync'>;
}

export function createAppearance({ appearance, systemUi }: AppearanceLibraries): Appearance {
  return {
    applyTheme: async (colorScheme, backgroundColor) => {
      appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
      await systemUi.setBackgroundColorAsync(backgroundColor);
    },
  };
}
