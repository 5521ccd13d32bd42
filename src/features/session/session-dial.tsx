import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { ActiveSession } from '../../domain/session/active-session';
import type { Phase } from '../../domain/session/timeline';
import { HOUR_MS } from '../../domain/time/units';
import { Dial } from '../../ui/figures/dial';
import { getDialFontSize } from '../../ui/figures/dial-geometry';
import { SessionTime } from './session-time';
import { useAnimatedElapsedMs } from './use-animated-elapsed-ms';

// The arc is redrawn only when it has moved by one step, which is less than a pixel.
const ARC_STEP_COUNT = 3000;
const FONT_TO_RING_RATIO = { withHours: 0.2, withoutHours: 0.28 };
// The time would be unreadable inside a smaller ring, so it is shown alone.
const MIN_DIAL_SIZE = 136;
const RINGLESS_FONT_SIZE = 52;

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
  const fontRatio = FONT_TO_RING_RATIO[durationMs >= HOUR_MS ? 'withHours' : 'withoutHours'];
  const fontSize = getDialFontSize(size, fontRatio);

  if (size < MIN_DIAL_SIZE) {
    return (
      <SessionTime session={session} variant="timer" style={{ fontSize: RINGLESS_FONT_SIZE }} />
    );
  }
  return (
    <Dial size={size} progress={arcFraction}>
      <SessionTime session={session} variant="timer" style={{ fontSize }} />
    </Dial>
  );
}
