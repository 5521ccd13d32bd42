import { z } from 'zod';

import type { Preset } from '../presets/preset';
import type { MixRecipe } from '../sound/mix-recipe';
import { idSchema } from '../validation/field-schemas';
import type { ActiveSession, startFieldsSchema } from './active-session';

export interface StartAction extends z.infer<typeof startFieldsSchema> {
  type: 'start';
  sessionId: string;
  preset: Preset;
  mix?: MixRecipe;
  /** The default is `practice`. */
  kind?: ActiveSession['kind'];
}

export type SessionAction =
  | StartAction
  | { type: 'pause' }
  | { type: 'resume' }
  /** Pauses for a call, an alarm or a voice assistant. */
  | { type: 'beginInterruption' }
  /** Resumes a session that `beginInterruption` paused a short time ago. */
  | { type: 'endInterruption' }
  | { type: 'skipBreak' }
  | { type: 'extend' }
  | { type: 'setMix'; mix: MixRecipe }
  | { type: 'setSoundscapeMuted'; isMuted: boolean }
  | { type: 'end' }
  /** Ends a focus session with its plan shortened to the finished work blocks. */
  | { type: 'endWithFinishedRounds' }
  /** Ends the session in an `open` phase, whose length the user states as `actualSec`. */
  | { type: 'endWithLength'; actualSec: number };

export type Command = SessionAction & { timestampMs: number };

export const queuedCommandSchema = z.object({
  id: z.string().min(1),
  /** `start` runs the last preset as a new session with the id `sessionId`. */
  type: z.enum(['start', 'pause', 'resume']),
  sessionId: idSchema,
  timestampMs: z.int(),
});

/** A command from a widget or a control. Native code queues it, and the controller replays it. */
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;
