import type { ComponentProps, ReactElement } from 'react';

import { useSelector } from '../../application/react/hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import { formatDuration, formatTimer } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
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
  const { isCountUp, displayedSec } = useProgress(session, ({ phase, remainingMs, countUpSec }) =>
    phase.end === 'open'
      ? { isCountUp: true, displayedSec: countUpSec }
      : { isCountUp: false, displayedSec: Math.ceil(remainingMs / SECOND_MS) },
  );
  if (areDigitsHidden) return null;
  const length = formatDuration(displayedSec);
  return (
    <Text
      accessibilityRole="timer"
      aria-label={
        isCountUp ? i18n.t('{length} elapsed', { length }) : i18n.t('{length} left', { length })
      }
      isTabular
      {...textProps}
    >
      {formatTimer(displayedSec)}
    </Text>
  );
}
