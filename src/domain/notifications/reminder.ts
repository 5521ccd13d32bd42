import { z } from 'zod';

export const reminderSchema = z.object({
  isOn: z.boolean(),
  /** The local time, in minutes since midnight. */
  minuteOfDay: z.int().min(0).max(1439),
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
});

export type Reminder = z.infer<typeof reminderSchema>;
