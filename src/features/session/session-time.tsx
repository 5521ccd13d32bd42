import type { ComponentProps, ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import { formatDuration, formatTimer } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { Text } from '../../ui/theme/text';
import { useProgress } from './use-progress';

type SessionTimeProps = ComponentProps<typeof Text> & { session: ActiveSession };

/** The time left in the phase, or the time practiced when the phase is `open`. */
export function SessionTime({ session, ...textProps }: SessionTimeProps): ReactElement {
  const { isCountUp, displayedSec } = useProgress(session, ({ phase, remainingMs, actualSec }) =>
    phase.end === 'open'
      ? { isCountUp: true, displayedSec: actualSec }
      : { isCountUp: false, displayedSec: Math.ceil(remainingMs / SECOND_MS) },
  );
  return (
    <Text
      accessibilityRole="timer"
      aria-label={`${formatDuration(displayedSec)} ${isCountUp ? 'elapsed' : 'left'}`}
      isTabular
      {...textProps}
    >
      {formatTimer(displayedSec)}
    </Text>
  );
}
