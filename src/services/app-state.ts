export interface AppState {
  /** True while the app is on screen, also when it is inactive. */
  isForeground: () => boolean;
  setChangeListener: (listener: (isForeground: boolean) => void) => void;
  /** True on iOS under Control Center or a system prompt, and just before the background. */
  isInactive: () => boolean;
  /** `listener` is called when `isInactive` changes. */
  setInactiveListener: (listener: () => void) => void;
}
