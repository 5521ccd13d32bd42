import type { WidgetSnapshot } from '../domain/widgets/widget-snapshot';

/** The widgets, with the Live Activity and the controls on iOS, and the tile on Android. */
export interface Widgets {
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
