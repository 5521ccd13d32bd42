import type { ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import { describeRound, isBreak, PHASE_LABELS, type Phase } from '../../domain/session/timeline';
import { formatDuration } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { Text } from '../../ui/theme/text';
import { BreathHeading } from './breath-figure';
import { PhaseHeading } from './phase-heading';
import type { PhaseProps } from './use-progress';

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
