import type * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../../services/device';

export function createHaptics(
  library: Pick<typeof ExpoHaptics, 'impactAsync' | 'ImpactFeedbackStyle'>,
): Haptics {
  const { Soft, Light, Medium, Rigid, Heavy } = library.ImpactFeedbackStyle;
  // Android plays Soft as Light and Rigid as Medium. Each row still rises there.
  const stylesByStrength = [
    undefined,
    { weak: Soft, medium: Light, strong: Medium },
    { weak: Light, medium: Medium, strong: Heavy },
    { weak: Medium, medium: Rigid, strong: Heavy },
  ];

  return {
    playPulse: async (intensity, strength) => {
      const styles = stylesByStrength[strength];
      if (styles) await library.impactAsync(styles[intensity]);
    },
  };
}
