import type { AppState } from '../../src/services/app-state';

export class FakeAppState implements AppState {
  private isActive = true;
  private listener?: (isForeground: boolean) => void;

  isForeground() {
    return this.isActive;
  }

  setChangeListener(listener: (isForeground: boolean) => void) {
    this.listener = listener;
  }

  setForeground(isForeground: boolean) {
    this.isActive = isForeground;
    this.listener?.(isForeground);
  }
}
