import { z } from 'zod';

// Every property is an enum, a boolean or a bounded integer, and every object is strict.
// No event can therefore hold a note, a name or an error message.

export const MAX_BATCH_EVENT_COUNT = 50;
export const MAX_BREADCRUMB_COUNT = 20;
const MAX_ACTUAL_SEC = 31 * 24 * 60 * 60;
const MAX_OCCURRED_AT_MS = Date.UTC(2200, 0, 1);

/** Something that happened before a crash. */
export const breadcrumbSchema = z.enum([
  'app_launched',
  'app_foregrounded',
  'app_backgrounded',
  'session_started',
  'session_paused',
  'session_resumed',
  'session_ended',
  'session_completed',
  'screen_focus',
  'screen_meditate',
  'screen_breathe',
  'screen_history',
  'screen_settings',
  'screen_session',
  'screen_check_in',
  'screen_mixer',
  'screen_presets',
  'screen_badges',
  'screen_export',
  'screen_import',
  'screen_backup',
  'screen_store',
  'screen_ad',
  'screen_other',
]);
export type Breadcrumb = z.infer<typeof breadcrumbSchema>;

/** The built-in error classes. Any other `Error.name` is free text, and is reported as `Other`. */
export const errorTypeSchema = z.enum([
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'Other',
]);

const modeSchema = z.enum(['focus', 'meditate', 'breathe']);

// The ISO format alone admits the year 0000, which PostgreSQL rejects.
const occurredAtSchema = z.iso.datetime({ offset: true }).refine((occurredAt) => {
  const timestampMs = Date.parse(occurredAt);
  return timestampMs >= 0 && timestampMs < MAX_OCCURRED_AT_MS;
}, 'Expected a time in the years 1970 to 2199');

const commonFields = { id: z.uuid(), occurredAt: occurredAtSchema };

export const analyticsEventSchema = z.discriminatedUnion('name', [
  z.strictObject({
    ...commonFields,
    name: z.literal('session_started'),
    properties: z.strictObject({ mode: modeSchema.optional() }),
  }),
  z.strictObject({
    ...commonFields,
    name: z.literal('session_completed'),
    properties: z.strictObject({ mode: modeSchema, actualSec: z.int().min(0).max(MAX_ACTUAL_SEC) }),
  }),
  z.strictObject({
    ...commonFields,
    name: z.literal('export_done'),
    properties: z.strictObject({ format: z.enum(['csv', 'pdf']).optional() }),
  }),
  z.strictObject({
    ...commonFields,
    name: z.literal('purchase_done'),
    properties: z.strictObject({}),
  }),
  z.strictObject({
    ...commonFields,
    name: z.literal('crash'),
    properties: z.strictObject({
      errorType: errorTypeSchema,
      isFatal: z.boolean(),
      /** Oldest first. */
      breadcrumbs: z.array(breadcrumbSchema).max(MAX_BREADCRUMB_COUNT),
    }),
  }),
]);
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

/** The server validates each event separately, so that an invalid one does not fail its batch. */
export const eventBatchSchema = z.object({
  installId: z.uuid(),
  events: z.array(z.unknown()).max(MAX_BATCH_EVENT_COUNT),
});

export const eventBatchResponseSchema = z.object({
  /** Valid events, all of which are now stored. This includes those with a repeated `id`. */
  acceptedCount: z.int().nonnegative(),
  /** Invalid events. Sending them again has the same result. */
  droppedCount: z.int().nonnegative(),
});
export type EventBatchResponse = z.infer<typeof eventBatchResponseSchema>;
