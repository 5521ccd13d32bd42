import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { getCurrentBreathStep } from '../../domain/breath/breath-guidance';
import { buildBreathLoop, countBreaths } from '../../domain/breath/breath-steps';
import type { BreathePreset } from '../../domain/presets/preset';
import type { ActiveSession } from '../../domain/session/active-session';
import { i18n } from '../../i18n/i18n';
import { getBreathStepLabel } from '../../text/breath/describe-breath';
import { getPhaseLabel } from '../../text/session/session-labels';
import { Bloom } from '../../ui/figures/bloom';
import { StepRing } from '../../ui/figures/step-ring';
import { Text } from '../../ui/theme/text';
import { getBloomFullness, getStepFraction } from './bloom-fullness';
import { PhaseHeading } from './phase-heading';
import { SessionTime } from './session-time';
import { useAnimatedElapsedMs, usePhaseProps, useProgress } from './use-progress';

const BLOOM_TO_RING_RATIO = 0.9;

interface SessionBloomProps {
  session: ActiveSession;
  pattern: BreathePreset;
  size: number;
}

export function SessionBloom({ session, pattern, size }: SessionBloomProps): ReactElement {
  const loop = useMemo(() => buildBreathLoop(pattern), [pattern]);
  const elapsedMs = useAnimatedElapsedMs(session);
  const { kind, startMs, durationMs } = usePhaseProps(session).phase;
  // The animation runs on after a phase's end, and must not begin another breath there.
  const phaseElapsedMs = useDerivedValue(() =>
    Math.min(Math.max(elapsedMs.get() - startMs, 0), durationMs - 1),
  );
  const fullness = useDerivedValue(() =>
    kind === 'leadIn' ? 0 : getBloomFullness(loop, phaseElapsedMs.get()),
  );
  const stepFraction = useDerivedValue(() =>
    kind === 'leadIn'
      ? phaseElapsedMs.get() / durationMs
      : getStepFraction(loop, phaseElapsedMs.get()),
  );
  return (
    <StepRing size={size} progress={stepFraction}>
      <Bloom size={size * BLOOM_TO_RING_RATIO} fullness={fullness} />
    </StepRing>
  );
}

interface BreathHeadingProps {
  session: ActiveSession;
  pattern: BreathePreset;
}

export function BreathHeading({ session, pattern }: BreathHeadingProps): ReactElement {
  const loop = useMemo(() => buildBreathLoop(pattern), [pattern]);
  const breathCount = useMemo(() => countBreaths(pattern), [pattern]);
  const step = useProgress(
    session,
    (progress) => getCurrentBreathStep(loop, progress),
    (progress) => {
      const { phase, elapsedMs } = progress;
      const stepEndMs = getCurrentBreathStep(loop, progress)?.endMs ?? phase.durationMs;
      return phase.startMs + stepEndMs - elapsedMs;
    },
  );
  return (
    <PhaseHeading
      label={step ? getBreathStepLabel(step.kind) : getPhaseLabel('leadIn')}
      isPaused={session.status === 'paused'}
    >
      <Text tone="secondaryText" isCentered isTabular>
        {step
          ? i18n.t('Breath {breathNumber, number} of {breathCount, number}', {
              breathNumber: step.breathIndex + 1,
              breathCount,
            })
          : i18n.t('{count, plural, one {# breath} other {# breaths}}', { count: breathCount })}
      </Text>
      <SessionTime session={session} variant="secondary" />
    </PhaseHeading>
  );
}
