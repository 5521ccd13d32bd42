import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BREATH_STEP_LABELS,
  buildBreathLoop,
  getBreathStep,
} from '../../domain/breath/breath-steps';
import type { BreathPattern } from '../../domain/presets/preset';
import type { ActiveSession } from '../../domain/session/active-session';
import { describeRound, isBreak, PHASE_LABELS, type Phase } from '../../domain/session/timeline';
import { formatDuration } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { SessionTime } from './session-time';
import { useProgress, type PhaseProps } from './use-progress';

function describePhase({ preset, kind }: ActiveSession, phase: Phase): string {
  if (kind === 'finalBreak') return 'This break is not logged';
  if (preset.mode === 'focus')
    return `${describeRound(phase, preset)}${isBreak(phase) ? ' done' : ''}`;
  if (phase.kind === 'settle') return 'Get comfortable';
  return phase.end === 'open' ? 'Open-ended' : formatDuration(phase.durationMs / SECOND_MS);
}

export function SessionHeading({ session, phase }: PhaseProps): ReactElement {
  const { preset } = session;
  if (preset.mode === 'breathe') return <BreathHeading session={session} pattern={preset} />;
  return (
    <PhaseHeading label={PHASE_LABELS[phase.kind]} isPaused={session.status === 'paused'}>
      <Text tone="secondaryText" isCentered>
        {describePhase(session, phase)}
      </Text>
    </PhaseHeading>
  );
}

interface BreathHeadingProps {
  session: ActiveSession;
  pattern: BreathPattern;
}

function BreathHeading({ session, pattern }: BreathHeadingProps): ReactElement {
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

interface PhaseHeadingProps {
  label: string;
  isPaused: boolean;
  /** A line of detail under the label. */
  children: ReactNode;
}

/** The phase word, which a screen reader speaks whenever it changes. */
function PhaseHeading({ label, isPaused, children }: PhaseHeadingProps): ReactElement {
  const displayedLabel = isPaused ? 'Paused' : label;
  useAnnouncement(displayedLabel);
  return (
    <View style={styles.heading}>
      <Text variant="display" accessibilityRole="header" isCentered>
        {displayedLabel}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
});
