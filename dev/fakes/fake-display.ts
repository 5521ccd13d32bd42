import type { Display } from '../../src/services/device';

export class FakeDisplay implements Display {
  isKeptAwake = false;
  isDimmed = false;

  async setKeepAwake(isKeptAwake: boolean): Promise<void> {
    this.isKeptAwake = isKeptAwake;
  }

  async setDimmed(isDimmed: boolean): Promise<void> {
    this.isDimmed = isDimmed;
  }
}
