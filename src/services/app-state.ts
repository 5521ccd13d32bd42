export interface AppState {
  isForeground: () => boolean;
  setChangeListener: (listener: (isForeground: boolean) => void) => void;
}
