/* eslint-disable translation/no-literal-text -- the messages are only logged */
import { z } from 'zod';

import { getOutcome } from '../session/progress';
import { sessionSchema, type Session } from '../session/session';
import { SECOND_MS } from '../time/units';
import { incomingSessionSchema } from '../validation/incoming-session';

const watchSessionSchema = sessionSchema
  .pick({ id: true, presetId: true, utcOffsetMin: true, actualSec: true, status: true })
  .extend({
    mode: z.enum(['focus', 'breathe']),
    startedAtMs: z.int().nonnegative(),
    endedAtMs: z.int(),
    plannedSec: z.int(),
  })
  .refine(({ actualSec, plannedSec }) => actualSec <= plannedSec, 'actualSec exceeds plannedSec')
  .refine(
    ({ actualSec, startedAtMs, endedAtMs }) => actualSec * SECOND_MS <= endedAtMs - startedAtMs,
    'actualSec exceeds the time from startedAtMs to endedAtMs',
  )
  .refine(
    ({ status, actualSec, plannedSec }) => status === getOutcome(actualSec, plannedSec),
    'status does not follow from actualSec and plannedSec',
  );

/** Turns a `WatchSession` that Swift encoded into a history record. Throws when it is invalid. */
export function parseWatchSession(json: string): Session {
  const { startedAtMs, endedAtMs, ...fields } = watchSessionSchema.parse(JSON.parse(json));
  const endedAt = new Date(endedAtMs).toISOString();
  return incomingSessionSchema.parse({
    ...fields,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt,
    note: '',
    device: 'watch',
    updatedAt: endedAt,
  });
}
