import {
  analyticsEventSchema,
  eventBatchSchema,
  type AnalyticsEvent,
} from '@focus-timer/contracts';

import type { Analytics, EventBatch } from '../../src/services/analytics';

/** Records events in memory. It rejects a batch or an event that the backend would not store. */
export class FakeAnalytics implements Analytics {
  isBackendReachable = true;
  requestCount = 0;
  readonly events: AnalyticsEvent[] = [];
  readonly installIds = new Set<string>();

  async sendEvents(batch: EventBatch): Promise<void> {
    this.requestCount += 1;
    if (!this.isBackendReachable) throw new Error('the backend is unreachable');
    const { installId, events } = eventBatchSchema.parse(batch);
    this.installIds.add(installId);
    this.events.push(...events.map((event) => analyticsEventSchema.parse(event)));
  }
}
