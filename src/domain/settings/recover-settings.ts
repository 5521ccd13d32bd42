import { z } from 'zod';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

/** What stands in for unreadable settings. The lost value may have been an opt-out. */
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
