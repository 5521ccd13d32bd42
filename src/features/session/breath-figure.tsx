import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import {
  BREATH_STEP_LABELS,
  buildBreathLoop,
  getBreathStep,
} from '../../domain/breath/breath-steps';
import type { BreathPattern } from '../../domain/presets/preset';
import type { ActiveSession } from '../../domain/session/active-session';
import { Bloom } from '../../ui/figures/bloom';
import { getBloomFullness } from './bloom-fullness';
import { PhaseHeading } from './phase-heading';
import { SessionTime } from './session-time';
import { useAnimatedElapsedMs, useProgress } from './use-progress';

interface SessionBloomProps {
  session: ActiveSession;
  pattern: BreathPattern;
  size: number;
}

export function SessionBloom({ session, pattern, size }: SessionBloomProps): ReactElement {
  const loop = useMemo(() => buildBreathLoop(pattern), [pattern]);
  const elapsedMs = useAnimatedElapsedMs(session);
  const fullness = useDerivedValue(() => getBloomFullness(loop, elapsedMs.get()));
  return <Bloom size={size} fullness={fullness} />;
}

interface BreathHeadingProps {
  session: ActiveSession;
  pattern: BreathPattern;
}

export function BreathHeading({ session, pattern }: BreathHeadingProps): ReactElement {
  const loop = useMemo(() => buildBreathLoop(pattern), [pattern]);
  const kind = useProgress(
    session,
    ({ elapsedMs }) => getBreathStep(loop, elapsedMs).kind,
    ({ elapsedMs }) => getBreathStep(loop, elapsedMs).endMs - elapsedMs,
  );
  return (
    <PhaseHeading label={BREATH_STEP_LABELS[kind]} isPaused={session.status === 'paused'}>
      <SessionTime session={session} tone="secondaryText" />
    </PhaseHeading>
  );
}
