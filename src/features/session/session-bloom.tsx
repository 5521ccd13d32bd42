import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { buildBreathLoop } from '../../domain/breath/breath-steps';
import type { BreathPattern } from '../../domain/presets/preset';
import type { ActiveSession } from '../../domain/session/active-session';
import { Bloom } from '../../ui/figures/bloom';
import { getBloomFullness } from './bloom-fullness';
import { useAnimatedElapsedMs } from './use-animated-elapsed-ms';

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
