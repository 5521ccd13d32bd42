import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { formatDay } from '../../domain/history/format-day';
import { getDayIndex } from '../../domain/history/local-day';
import type { ActiveSession } from '../../domain/session/active-session';
import { shouldSuggestKeep } from '../../domain/session/session-controls';
import { getRoundCount, isBreak, type Phase } from '../../domain/session/timeline';
import { formatDuration } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { describeRound, getPhaseLabel } from '../../text/session/session-labels';
import { Text } from '../../ui/theme/text';
import { BreathHeading } from './breath-figure';
import { PhaseHeading } from './phase-heading';
import { RoundDots } from './round-dots';
import { useProgress, type PhaseProps } from './use-progress';

export function describeActivity({ phase, activity }: PhaseProps): string {
  if (activity === 'pause') return 'Paused';
  if (activity === 'wait') return isBreak(phase) ? 'Time for a break' : 'Break is over';
  return getPhaseLabel(phase.kind);
}

function describePhase({ preset, kind }: ActiveSession, phase: Phase): string {
  if (kind === 'finalBreak') return 'This break is not logged';
  if (preset.mode === 'focus' && !preset.isOpenEnded)
    return `${describeRound(phase, preset)}${isBreak(phase) ? ' done' : ''}`;
  if (phase.kind === 'settle') return 'Get comfortable';
  return phase.end === 'open' ? 'Open-ended' : formatDuration(phase.durationMs / SECOND_MS);
}

export function SessionHeading(props: PhaseProps): ReactElement {
  const { session, phase } = props;
  const { preset } = session;
  const isKeepSuggested = useProgress(session, shouldSuggestKeep);
  const roundCount = preset.mode === 'focus' ? getRoundCount(preset) : 0;
  if (isKeepSuggested) return <LongStopHeading session={session} />;
  if (preset.mode === 'breathe') return <BreathHeading session={session} pattern={preset} />;
  return (
    <PhaseHeading label={describeActivity(props)} isPaused={session.status === 'paused'}>
      <Text tone="secondaryText" isCentered>
        {describePhase(session, phase)}
      </Text>
      {roundCount > 1 && session.kind === 'practice' && (
        <RoundDots phase={phase} roundCount={roundCount} />
      )}
    </PhaseHeading>
  );
}

function LongStopHeading({ session }: { session: ActiveSession }): ReactElement {
  const { dayStartHour } = useValue('settings');
  const day = getDayIndex(session.startedAtMs, session.utcOffsetMin, dayStartHour);
  return (
    <PhaseHeading label="Paused" isPaused>
      <Text tone="secondaryText" isCentered>
        {`Practiced on ${formatDay(day, 'withoutYear')}`}
      </Text>
    </PhaseHeading>
  );
}
