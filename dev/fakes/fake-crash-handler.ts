import type { CrashHandler, CrashListener } from '../../src/services/device';

export class FakeCrashHandler implements CrashHandler {
  private listener?: CrashListener;

  setCrashListener(listener: CrashListener): void {
    this.listener = listener;
  }

  /** Resolves at the point where the process would end. */
  async emitFatalError(error: unknown): Promise<void> {
    await this.listener?.(error, true);
  }
}
