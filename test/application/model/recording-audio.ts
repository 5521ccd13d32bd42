import { isPlanSilent, type BellCue, type SoundPlan } from '../../../src/domain/sound/sound-plan';
import type { Clock } from '../../../src/services/clock';
import { FakeAudio } from '../../fakes/fake-audio';

/** A bell counts as heard when it is audible this long after its start. */
export const STRIKE_MS = 200;
/** The length of the shortest bell. */
const RING_MS = 600;

/** An audio device that records which of its phase-end bells are heard as time passes. */
export class RecordingAudio extends FakeAudio {
  isMediaMuted = false;
  heardBells: BellCue[] = [];
  private startedBells: BellCue[] = [];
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
    if (this.startedBells.length === 0) this.releaseIdleDevice();
    else this.clock.startTimer(RING_MS, () => this.releaseIdleDevice());
  }

  override releaseDevice() {
    this.recordDueBells();
    this.startedBells = [];
    super.releaseDevice();
  }

  override isAudible() {
    return this.isDeviceHeld() && !this.isMediaMuted;
  }

  /** Adds to `heardBells` while `passTime` runs. */
  async recordBells(passTime: () => unknown) {
    this.recordedUntilMs = this.clock.getNowMs();
    await passTime();
    this.recordDueBells();
    this.recordedUntilMs = Infinity;
  }

  clearRecording() {
    this.heardBells = [];
    this.startedBells = [];
  }

  private releaseIdleDevice() {
    if (isPlanSilent(this.plan) && this.isDeviceHeld()) this.releaseDevice();
  }

  private recordDueBells() {
    const nowMs = this.clock.getNowMs();
    if (nowMs <= this.recordedUntilMs) return;
    const dueBells = this.plan.bellCues.filter(
      ({ startMs, repeat }) => !repeat && this.recordedUntilMs < startMs && startMs <= nowMs,
    );
    const bells = [...this.startedBells, ...dueBells];
    const isStrikeOver = ({ startMs }: BellCue) => startMs + STRIKE_MS <= nowMs;
    if (this.isAudible()) this.heardBells.push(...bells.filter(isStrikeOver));
    this.startedBells = bells.filter((bell) => !isStrikeOver(bell));
    this.recordedUntilMs = nowMs;
  }
}
