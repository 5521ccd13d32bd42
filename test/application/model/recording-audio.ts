import { listOccurrences } from '../../../src/audio/player/cue-scheduler';
import type { Bell } from '../../../src/domain/sound/bell';
import { isPlanSilent, type SoundPlan } from '../../../src/domain/sound/sound-plan';
import type { Clock } from '../../../src/services/clock';
import { FakeAudio } from '../../fakes/fake-audio';

// More than the interval bells of the longest step.
const MAX_OCCURRENCE_COUNT = 200;

/** An audio device that records which of its planned bells are heard as time passes. */
export class RecordingAudio extends FakeAudio {
  isMediaMuted = false;
  private heardBells: { bell: Bell; timestampMs: number }[] = [];
  private recordedUntilMs = Infinity;

  constructor(
    clock: Clock,
    private readonly isAppRunning: () => boolean,
  ) {
    super(clock);
  }

  override async setPlan(plan: SoundPlan) {
    if (!this.isAppRunning()) return;
    this.recordDueBells();
    await super.setPlan(plan);
    if (isPlanSilent(plan) && this.isDeviceHeld()) this.releaseDevice();
  }

  override releaseDevice() {
    this.recordDueBells();
    super.releaseDevice();
  }

  override isAudible() {
    return this.isDeviceHeld() && !this.isMediaMuted;
  }

  /** Returns the bells that were heard while `passTime` ran. */
  async recordBells(passTime: () => unknown) {
    this.heardBells = [];
    this.recordedUntilMs = this.clock.getNowMs();
    await passTime();
    this.recordDueBells();
    this.recordedUntilMs = Infinity;
    return this.heardBells;
  }

  private recordDueBells() {
    const nowMs = this.clock.getNowMs();
    if (nowMs <= this.recordedUntilMs) return;
    const dueBells = this.plan.bellCues
      .flatMap((cue) => listOccurrences(cue, this.recordedUntilMs + 1, MAX_OCCURRENCE_COUNT))
      .filter(({ timeMs }) => timeMs <= nowMs)
      .map(({ cue, timeMs }) => ({ bell: cue.bell, timestampMs: timeMs }));
    if (this.isAudible()) this.heardBells.push(...dueBells);
    this.recordedUntilMs = nowMs;
  }
}
