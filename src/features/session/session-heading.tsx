import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { getDayIndex } from '../../domain/history/local-day';
import type { ActiveSession } from '../../domain/session/active-session';
import { shouldSuggestKeep } from '../../domain/session/session-controls';
import { getRoundCount, isBreak, type Phase } from '../../domain/session/timeline';
import { SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
import { describeRound, getPhaseLabel } from '../../text/session/session-labels';
import { formatDay } from '../../text/time/format-day';
import { formatDuration } from '../../text/time/format-duration';
import { Text } from '../../ui/theme/text';
import { BreathHeading } from './breath-figure';
import { PhaseHeading } from './phase-heading';
import { RoundDots } from './round-dots';
import { useProgress, type PhaseProps } from './use-progress';

export function describeActivity({ phase, activity }: PhaseProps): string {
  if (activity === 'pause') return i18n.t('Paused');
  if (activity === 'wait')
    return isBreak(phase) ? i18n.t('Time for a break') : i18n.t('Break is over');
  return getPhaseLabel(phase.kind);
}

function describePhase({ preset, kind }: ActiveSession, phase: Phase): string {
  if (kind === 'finalBreak') return i18n.t('This break is not logged');
  if (preset.mode === 'focus' && !preset.isOpenEnded) {
    if (!isBreak(phase)) return describeRound(phase, preset);
    return i18n.t('Round {round, number} of {count, number} done', {
      round: phase.round,
      count: preset.cycles,
    });
  }
  if (phase.kind === 'settle') return i18n.t('Get comfortable');
  return phase.end === 'open' ? i18n.t('Open-ended') : formatDuration(phase.durationMs / SECOND_MS);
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
    <PhaseHeading label={i18n.t('Paused')} isPaused>
      <Text tone="secondaryText" isCentered>
        {i18n.t('Practiced on {date}', { date: formatDay(day, 'withoutYear') })}
      </Text>
    </PhaseHeading>
  );
}
