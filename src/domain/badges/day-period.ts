/** A period runs from `startHour` up to `endHour`, on the local clock. */
export const DAY_PERIODS = {
  dawn: { startHour: 4, endHour: 7 },
  morning: { startHour: 7, endHour: 11 },
  midday: { startHour: 11, endHour: 14 },
  afternoon: { startHour: 14, endHour: 18 },
  evening: { startHour: 18, endHour: 22 },
  night: { startHour: 22, endHour: 4 },
};

export type DayPeriod = keyof typeof DAY_PERIODS;

export function getDayPeriod(minuteOfDay: number): DayPeriod {
  const hour = minuteOfDay / 60;
  if (hour < DAY_PERIODS.night.endHour) return 'night';
  if (hour < DAY_PERIODS.dawn.endHour) return 'dawn';
  if (hour < DAY_PERIODS.morning.endHour) return 'morning';
  if (hour < DAY_PERIODS.midday.endHour) return 'midday';
  if (hour < DAY_PERIODS.afternoon.endHour) return 'afternoon';
  if (hour < DAY_PERIODS.evening.endHour) return 'evening';
  return 'night';
}
