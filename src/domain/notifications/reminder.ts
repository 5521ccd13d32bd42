import { z } from 'zod';

import type { Mode } from '../session/session';

export const reminderSchema = z.object({
  isOn: z.boolean(),
  /** The local time, in minutes since midnight. */
  minuteOfDay: z.int().min(0).max(1439),
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
});

export type Reminder = z.infer<typeof reminderSchema>;

const DEFAULT_MINUTES_OF_DAY: Record<Mode, number> = {
  focus: 9 * 60,
  meditate: 7 * 60 + 30,
  breathe: 21 * 60,
};

export function getDefaultReminder(mode: Mode): Reminder {
  return {
    isOn: false,
    minuteOfDay: DEFAULT_MINUTES_OF_DAY[mode],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
  };
}

/** Removing the last weekday turns the reminder off, and keeps that day for when it is turned on. */
export function toggleWeekday(reminder: Reminder, weekday: number): Reminder {
  const { weekdays } = reminder;
  if (!weekdays.includes(weekday)) return { ...reminder, weekdays: [...weekdays, weekday].sort() };
  if (weekdays.length === 1) return { ...reminder, isOn: false };
  return { ...reminder, weekdays: weekdays.filter((otherWeekday) => otherWeekday !== weekday) };
}
