import type { ComponentProps, ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import { formatDuration, formatTimer } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { Text } from '../../ui/theme/text';
import { getMsUntilNextSecond, useProgress } from './use-progress';

type SessionTimeProps = ComponentProps<typeof Text> & { session: ActiveSession };

/** The time left in the phase, or the elapsed time of an open-ended sit. */
export function SessionTime({ session, ...textProps }: SessionTimeProps): ReactElement {
  const { remainingMs, actualSec } = useProgress(session, getMsUntilNextSecond);
  const isOpenEnded = remainingMs === Infinity;
  const shownSec = isOpenEnded ? actualSec : Math.ceil(remainingMs / SECOND_MS);
  return (
    <Text
      accessibilityRole="timer"
      aria-label={`${formatDuration(shownSec)} ${isOpenEnded ? 'elapsed' : 'left'}`}
      isTabular
      {...textProps}
    >
      {formatTimer(shownSec)}
    </Text>
  );
}
