import type { GetUtcOffsetMin } from '../../src/domain/time/utc-offset';
import { createUtcOffsetReader, createZoneFormatter } from '../../src/platform/device/system-clock';
import type { Clock } from '../../src/services/clock';
import { flushPromises } from './flush-promises';

/** 09:00 on Monday 15 June 2026 in New York. */
export const START_MS = Date.parse('2026-06-15T13:00:00.000Z');

interface Timer {
  dueMs: number;
  onTimeout: () => void;
}

export class FakeClock implements Clock {
  /** The offset at every instant, until `setTimeZone` is called. */
  utcOffsetMin = -240;
  private getZoneOffsetMin?: GetUtcOffsetMin;
  private nowMs = START_MS;
  private totalJumpMs = 0;
  private timers = new Set<Timer>();

  getNowMs() {
    return this.nowMs;
  }

  getMonotonicMs() {
    return this.nowMs - START_MS - this.totalJumpMs;
  }

  getUtcOffsetMin(timestampMs: number) {
    return this.getZoneOffsetMin?.(timestampMs) ?? this.utcOffsetMin;
  }

  /** Moves the phone to an IANA zone, such as "Asia/Tokyo", with its clock changes. */
  setTimeZone(timeZone: string) {
    this.getZoneOffsetMin = createUtcOffsetReader(createZoneFormatter(timeZone));
  }

  startTimer(delayMs: number, onTimeout: () => void) {
    const timer = { dueMs: this.nowMs + delayMs, onTimeout };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  yieldThread() {
    return flushPromises();
  }

  /** Passes time with the app running: each timer fires when it is due. */
  async advanceTime(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    await flushPromises();
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timers.delete(timer);
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      timer.onTimeout();
      await flushPromises();
    }
    this.nowMs = endMs;
  }

  /** Passes time with the app suspended, so no timer fires. A negative value sets the clock back. */
  jumpTime(durationMs: number) {
    this.nowMs += durationMs;
    this.totalJumpMs += durationMs;
    // Setting the clock back does not delay a timer.
    for (const timer of this.timers) timer.dueMs += Math.min(0, durationMs);
  }

  cancelTimers() {
    this.timers.clear();
  }

  private findDueTimer(endMs: number) {
    const dueTimers = [...this.timers].filter(({ dueMs }) => dueMs <= endMs);
    return dueTimers.sort((left, right) => left.dueMs - right.dueMs)[0];
  }
}
