import type { SurfaceSnapshot } from '../../src/domain/surfaces/surface-snapshot';
import type { Surfaces } from '../../src/services/surfaces';

export class FakeSurfaces implements Surfaces {
  snapshot: SurfaceSnapshot = {};
  publishCount = 0;
  publishError?: Error;

  async publishSnapshot(snapshot: SurfaceSnapshot): Promise<void> {
    if (this.publishError) throw this.publishError;
    this.snapshot = snapshot;
    this.publishCount += 1;
  }
}
