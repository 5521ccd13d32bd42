import type { PulseIntensity } from '../domain/breath/haptic-pulses';

export interface Haptics {
  /** `strength` is the user's setting from 0 to 3. At 0 nothing plays. */
  playPulse: (intensity: PulseIntensity, strength: number) => Promise<void>;
}
