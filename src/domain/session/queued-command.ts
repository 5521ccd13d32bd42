import { z } from 'zod';

import { idSchema } from '../validation/field-schemas';

export const queuedCommandSchema = z.object({
  id: z.string().min(1),
  /** `start` runs the last preset as a new session with the id `sessionId`. */
  type: z.enum(['start', 'pause', 'resume']),
  sessionId: idSchema,
  timestampMs: z.int(),
});

/** A command from a widget or a control. Native code queues it, and the controller replays it. */
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;
