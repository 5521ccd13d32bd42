import type { AnalyticsEvent } from '@focus-timer/contracts';

export {
  errorTypeSchema,
  MAX_BATCH_EVENT_COUNT,
  MAX_BREADCRUMB_COUNT,
  type Breadcrumb,
} from '@focus-timer/contracts';

/** An event before it has an id and a time. */
export type EventContent = {
  [Event in AnalyticsEvent as Event['name']]: Pick<Event, 'name' | 'properties'>;
}[AnalyticsEvent['name']];

export interface EventBatch {
  installId: string;
  /** Oldest first. */
  events: AnalyticsEvent[];
}

export interface Analytics {
  /** Takes at most `MAX_BATCH_EVENT_COUNT` events. It rejects when they should be sent again. */
  sendEvents: (batch: EventBatch) => Promise<void>;
}
