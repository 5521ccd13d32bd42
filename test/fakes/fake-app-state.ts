import type { AppState } from '../../src/services/device';

export class FakeAppState implements AppState {
  private state: 'active' | 'inactive' | 'background' = 'active';
  private changeListener?: (isForeground: boolean) => void;
  private inactiveListener?: () => void;

  isForeground() {
    return this.state !== 'background';
  }

  setChangeListener(listener: (isForeground: boolean) => void) {
    this.changeListener = listener;
  }

  isInactive() {
    return this.state === 'inactive';
  }

  setInactiveListener(listener: () => void) {
    this.inactiveListener = listener;
  }

  setForeground(isForeground: boolean) {
    this.state = isForeground ? 'active' : 'background';
    this.changeListener?.(isForeground);
  }

  /** Opens or closes Control Center over the app. */
  setInactive(isInactive: boolean) {
    this.state = isInactive ? 'inactive' : 'active';
    this.inactiveListener?.();
  }
}
