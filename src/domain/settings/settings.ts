import { z } from 'zod';

import { MODES } from '../session/session';
import { reminderSchema } from '../notifications/reminder';
import { bellChoiceSchema } from '../sound/bell';
import { VOLUME_RANGE } from '../sound/mix-recipe';
import { EPOCH_ISO } from '../time/updated-at';
import { createRangeSchema, idSchema, instantSchema } from '../validation/field-schemas';

const HAPTICS_RANGE = { min: 0, max: 3, step: 1 };
/** The lowest volume is audible, because only the switch turns breath tones off. */
export const BREATH_TONE_VOLUME_RANGE = { ...VOLUME_RANGE, min: 20 };
export const DAY_START_HOUR_RANGE = { min: 0, max: 23, step: 1 };
export const DAILY_GOAL_RANGE = { min: 1, max: 720, step: 1 };

export const settingsSchema = z.object({
  checkinsOn: z.boolean(),
  /** Keeps the screen awake while it shows the active session. */
  keepsScreenOn: z.boolean().optional(),
  /** Hides the time in a meditation or breathing session. */
  digitsHidden: z.boolean().optional(),
  /** The haptics strength. 0 is off. */
  haptics: createRangeSchema(HAPTICS_RANGE),
  /** False is an opt-out. True is not consent: read it with `getConsentStatus`. */
  analyticsOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark', 'black']),
  /** The mix of each mode whose sound is `default`. */
  defaultMixId: idSchema.optional(),
  playsInBreaks: z.boolean().optional(),
  /** The bell at each focus phase end and at the end of breathwork. */
  phaseBell: bellChoiceSchema,
  bellVolume: createRangeSchema(VOLUME_RANGE),
  /** Plays every bell through the audio engine, which the silent switch does not mute. */
  ringsWhenSilenced: z.boolean().optional(),
  breathTonesOn: z.boolean(),
  /** Undefined until the user sets it. Read it with `getBreathToneVolume`. */
  breathToneVolume: createRangeSchema(BREATH_TONE_VOLUME_RANGE).optional(),
  dayStartHour: createRangeSchema(DAY_START_HOUR_RANGE),
  streakHidden: z.boolean(),
  reminders: z.partialRecord(z.enum(MODES), reminderSchema).optional(),
  /** A mode without an entry has no goal. */
  dailyGoalMin: z
    .partialRecord(z.enum(MODES), createRangeSchema(DAILY_GOAL_RANGE).optional())
    .optional(),
  updatedAt: instantSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  checkinsOn: true,
  haptics: 2,
  analyticsOn: true,
  theme: 'system',
  phaseBell: 'bowl',
  bellVolume: 80,
  breathTonesOn: false,
  dayStartHour: 0,
  streakHidden: false,
  updatedAt: EPOCH_ISO,
};

/** Replaces unreadable settings. `analyticsOn` is false, because the user may have opted out. */
export const FALLBACK_SETTINGS: Settings = { ...DEFAULT_SETTINGS, analyticsOn: false };

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

/** Keeps each valid setting of `value`, and takes the others from `FALLBACK_SETTINGS`. */
export function recoverSettings(value: unknown): Settings {
  const fields = fieldsSchema.parse(value);
  const issues = settingsSchema.safeParse(fields).error?.issues ?? [];
  const invalidNames = issues.map(({ path }) => path[0]);
  const validFields = Object.entries(fields).filter(([name]) => !invalidNames.includes(name));
  return settingsSchema.parse({ ...FALLBACK_SETTINGS, ...Object.fromEntries(validFields) });
}
