import type { ComponentProps, ReactElement } from 'react';

import { useSelector } from '../../application/react/hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import { getClockSec } from '../../domain/session/progress';
import { i18n } from '../../i18n/i18n';
import { formatDuration, formatTimer } from '../../text/time/format-duration';
import { Text } from '../../ui/theme/text';
import { useProgress } from './use-progress';

type SessionTimeProps = ComponentProps<typeof Text> & { session: ActiveSession };

export function useAreDigitsHidden({ preset, kind }: ActiveSession): boolean {
  const canHideDigits = kind === 'practice' && preset.mode !== 'focus';
  return useSelector(
    ({ storage }) => canHideDigits && storage.getValue('settings').digitsHidden === true,
  );
}

/** The time left in the phase, or the time counted up when the phase is `open`. */
export function SessionTime({ session, ...textProps }: SessionTimeProps): ReactElement | null {
  const areDigitsHidden = useAreDigitsHidden(session);
  const { isCountUp, displayedSec } = useProgress(session, (progress) => ({
    isCountUp: progress.phase.end === 'open',
    displayedSec: getClockSec(progress),
  }));
  if (areDigitsHidden) return null;
  const duration = formatDuration(displayedSec);
  return (
    <Text
      accessibilityRole="timer"
      aria-label={
        isCountUp
          ? i18n.t('{duration} elapsed', { duration })
          : i18n.t('{duration} left', { duration })
      }
      isTabular
      {...textProps}
    >
      {formatTimer(displayedSec)}
    </Text>
  );
}
