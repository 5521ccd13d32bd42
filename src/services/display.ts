/** Both functions are idempotent. */
export interface Display {
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** `false` restores the brightness that the user had. */
  setDimmed: (isDimmed: boolean) => Promise<void>;
}
