import type { SurfaceSnapshot } from '../domain/surfaces/surface-snapshot';

/** The widgets, with the Live Activity and the controls on iOS, and the tile on Android. */
export interface Surfaces {
  publishSnapshot: (snapshot: SurfaceSnapshot) => Promise<void>;
}
