import type { PulseIntensity } from '../../src/domain/breath/haptic-pulses';
import type { Haptics } from '../../src/services/device';

export class FakeHaptics implements Haptics {
  readonly pulses: { intensity: PulseIntensity; strength: number }[] = [];

  async playPulse(intensity: PulseIntensity, strength: number): Promise<void> {
    if (strength > 0) this.pulses.push({ intensity, strength });
  }
}
