import type { Device } from '../../src/services/device';
import { buildUuid } from '../builders/records';

// Far above the ids of the test builders.
const FIRST_UUID_INDEX = 900_000_000_000;

export class FakeDevice implements Device {
  kind: Device['kind'] = 'phone';
  languageTags = ['en-US'];
  firstWeekday = 1;
  hasScreenReader = false;
  readonly loggedErrors: { source: string; error: unknown }[] = [];
  private nextUuidIndex = FIRST_UUID_INDEX;

  getLanguageTags() {
    return this.languageTags;
  }

  getFirstWeekday() {
    return this.firstWeekday;
  }

  uses24HourClock() {
    return false;
  }

  async isScreenReaderEnabled() {
    return this.hasScreenReader;
  }

  createUuid() {
    return buildUuid(this.nextUuidIndex++);
  }

  logError(source: string, error: unknown) {
    this.loggedErrors.push({ source, error });
  }
}
