import type { Bell } from '../domain/sound/bell';
import type { SoundPlan } from '../domain/sound/sound-plan';

export type AudioEvent =
  /** Nothing is playing or pending any more, and the audio device is free. */
  | { type: 'released' }
  /** A call or an alarm has stopped all sound. `released` follows. */
  | { type: 'interrupted' }
  /** The system allows sound again. It does not report the end of every interruption. */
  | { type: 'interruptionEnded' }
  | { type: 'headphonesDisconnected' }
  /** The device has stopped rendering. The next `setPlan` opens it again. */
  | { type: 'stalled' }
  /** The player cannot schedule further sound. `released` follows. */
  | { type: 'playbackFailed'; error: unknown }
  | { type: 'releaseFailed'; error: unknown };

/** Holds the audio device only while a sound is playing or pending. */
export interface Audio {
  /** Replaces the previous plan, whose due bells ring out. It rejects when audio cannot start. */
  setPlan: (plan: SoundPlan) => Promise<void>;
  /** Rings a bell now, beside the plan. It rejects when audio cannot start. */
  playBell: (bell: Bell, bellVolume: number, strikeCount?: number) => Promise<void>;
  /**
   * Calls `onTimeout` once the device has rendered for `delayMs`, and never if it stops sooner. It
   * also fires while JavaScript timers are suspended.
   */
  startPlaybackTimer: (delayMs: number, onTimeout: () => void) => void;
  isDeviceHeld: () => boolean;
  /** True while the device is rendering and the phone's media volume is above zero. */
  isAudible: () => boolean;
  setEventListener: (listener: (event: AudioEvent) => void) => void;
}
