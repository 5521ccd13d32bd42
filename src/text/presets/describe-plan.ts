import { getMinuteOfDay } from '../../domain/history/local-day';
import type { Preset } from '../../domain/presets/preset';
import { buildTimeline } from '../../domain/session/timeline';
import type { TimeZone } from '../../domain/time/utc-offset';
import { i18n } from '../../i18n/i18n';
import { formatMinuteOfDay } from '../time/format-day';

interface LocalClock {
  nowMs: number;
  timeZone: TimeZone;
  uses24HourClock: boolean;
}

/** Says what starting `preset` at `nowMs` commits to, such as "4 rounds · ends 10:55". */
export function describePlan(
  preset: Preset,
  { nowMs, timeZone, uses24HourClock }: LocalClock,
): string {
  const endAtMs = nowMs + buildTimeline(preset).at(-1)!.endMs;
  if (endAtMs === Infinity) return i18n.t('Ends when you are ready');

  const endMinute = getMinuteOfDay(endAtMs, timeZone.getUtcOffsetMin(endAtMs));
  const endTime = formatMinuteOfDay(endMinute, uses24HourClock);
  if (preset.mode !== 'focus') return i18n.t('Ends {endTime}', { endTime });

  const count = preset.cycles;
  return preset.waitsBetweenPhases && count > 1
    ? i18n.t('{count, plural, one {# round} other {# rounds}} · ends ≈ {endTime}', {
        count,
        endTime,
      })
    : i18n.t('{count, plural, one {# round} other {# rounds}} · ends {endTime}', {
        count,
        endTime,
      });
}
