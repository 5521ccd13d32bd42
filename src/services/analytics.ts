import type { AnalyticsEvent, Flags } from '@focus-timer/contracts';
import { z } from 'zod';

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

// The app reads only the id of a queued event. The backend validates the rest.
const eventIdSchema = z.object({ id: z.string() });

export const eventQueueSchema = z.object({
  installId: z.uuid(),
  /** Oldest first. */
  events: z.array(z.custom<AnalyticsEvent>((event) => eventIdSchema.safeParse(event).success)),
});

export type EventBatch = z.infer<typeof eventQueueSchema>;

export interface Analytics {
  /** Takes at most `MAX_BATCH_EVENT_COUNT` events. It rejects when they should be sent again. */
  sendEvents: (batch: EventBatch) => Promise<void>;
}

export { DEFAULT_FLAGS, flagsSchema, type Flags } from '@focus-timer/contracts';

export interface FeatureFlags {
  fetchFlags: () => Promise<Flags>;
}
