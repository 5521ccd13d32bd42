import type { WidgetSnapshot } from '../../src/domain/widgets/widget-snapshot';
import type { Widgets } from '../../src/services/widgets';

export class FakeWidgets implements Widgets {
  snapshot: WidgetSnapshot = {};
  publishCount = 0;
  publishError?: Error;

  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    if (this.publishError) throw this.publishError;
    this.snapshot = snapshot;
    this.publishCount += 1;
  }
}
