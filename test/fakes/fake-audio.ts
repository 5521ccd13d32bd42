import type { Bell } from '../../src/domain/sound/bell';
import { isMixSilent } from '../../src/domain/sound/mix-recipe';
import {
  isInAudibleSpan,
  isPlanSilent,
  SILENT_PLAN,
  type SoundPlan,
} from '../../src/domain/sound/sound-plan';
import type { Audio, AudioEvent } from '../../src/services/audio';
import type { Clock } from '../../src/services/clock';

export class FakeAudio implements Audio {
  plan = SILENT_PLAN;
  /** The bells that were rung outside a plan. */
  playedBells: { bell: Bell; bellVolume: number; strikeCount?: number }[] = [];
  shouldFailToStart = false;
  private isHeld = false;
  private releaseCount = 0;
  private listener?: (event: AudioEvent) => void;

  constructor(protected readonly clock: Clock) {}

  get audibleMix() {
    if (isMixSilent(this.plan.mix)) return undefined;
    return isInAudibleSpan(this.plan, this.clock.getNowMs()) ? this.plan.mix : undefined;
  }

  async setPlan(plan: SoundPlan) {
    if (!isPlanSilent(plan)) this.holdDevice();
    this.plan = plan;
  }

  async playBell(bell: Bell, bellVolume: number, strikeCount?: number) {
    this.holdDevice();
    this.playedBells.push({ bell, bellVolume, strikeCount });
  }

  startPlaybackTimer(delayMs: number, onTimeout: () => void) {
    const { releaseCount } = this;
    this.clock.startTimer(delayMs, () => {
      if (this.releaseCount === releaseCount) onTimeout();
    });
  }

  isDeviceHeld() {
    return this.isHeld;
  }

  isAudible() {
    return this.isHeld;
  }

  /** A new listener belongs to a new process, which starts without sound. */
  setEventListener(listener: (event: AudioEvent) => void) {
    this.listener = listener;
    this.plan = SILENT_PLAN;
    this.isHeld = false;
  }

  /** The last fade or bell has ended. */
  releaseDevice() {
    this.plan = SILENT_PLAN;
    this.isHeld = false;
    this.releaseCount += 1;
    this.listener?.({ type: 'released' });
  }

  receiveCall() {
    if (!this.isHeld) return;
    this.listener?.({ type: 'interrupted' });
    this.releaseDevice();
  }

  endCall() {
    this.listener?.({ type: 'interruptionEnded' });
  }

  disconnectHeadphones() {
    this.listener?.({ type: 'headphonesDisconnected' });
  }

  private holdDevice() {
    if (this.shouldFailToStart) {
      this.releaseDevice();
      throw new Error('Failed to resume audio context.');
    }
    this.isHeld = true;
  }
}
