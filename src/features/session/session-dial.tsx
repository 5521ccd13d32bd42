import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ActiveSession } from '../../domain/session/active-session';
import type { Phase } from '../../domain/session/timeline';
import { HOUR_MS } from '../../domain/time/units';
import { Dial } from '../../ui/dial';
import { TYPOGRAPHY } from '../../ui/tokens';
import { SessionTime } from './session-time';
import { useAnimatedElapsedMs } from './use-animated-elapsed-ms';

// The arc is redrawn only when it has moved by one step, which is less than a pixel.
const ARC_STEP_COUNT = 3000;
const FONT_TO_DIAL_RATIO = { withHours: 0.19, withoutHours: 0.25 };

interface SessionDialProps {
  session: ActiveSession;
  phase: Phase;
  size: number;
}

/** The ring empties over a countdown, and fills once an hour in an open-ended sit. */
export function SessionDial({ session, phase, size }: SessionDialProps): ReactElement {
  const { startMs, durationMs } = phase;
  const elapsedMs = useAnimatedElapsedMs(session);
  const arcFraction = useDerivedValue(() => {
    const phaseElapsedMs = Math.min(Math.max(elapsedMs.get() - startMs, 0), durationMs);
    const fraction =
      durationMs === Infinity
        ? (phaseElapsedMs % HOUR_MS) / HOUR_MS
        : 1 - phaseElapsedMs / durationMs;
    return Math.round(fraction * ARC_STEP_COUNT) / ARC_STEP_COUNT;
  });
  const fontRatio = FONT_TO_DIAL_RATIO[durationMs >= HOUR_MS ? 'withHours' : 'withoutHours'];
  const fontSize = Math.min(size * fontRatio, TYPOGRAPHY.timer.fontSize);

  return (
    <Dial size={size} progress={arcFraction}>
      <SessionTime session={session} variant="timer" style={{ fontSize }} />
    </Dial>
  );
}
