import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { correctSession } from '../../application/history/session-editing';
import { useApplication, useSelector } from '../../application/react/hooks';
import { closeSummary } from '../../application/session/session-summary';
import { startSession } from '../../application/session/start-session';
import { sumModeDaySeconds } from '../../domain/history/daily-goal';
import { getSessionDay } from '../../domain/history/local-day';
import { isDriftOff } from '../../domain/presets/preset';
import type { Outcome } from '../../domain/session/progress';
import { getClarityShift, type Session } from '../../domain/session/session';
import { isResultRecent, type SessionResult } from '../../domain/session/session-result';
import { planFinalBreak } from '../../domain/session/timeline';
import { SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
import { formatClarityShift } from '../../text/history/describe-session';
import { formatDay } from '../../text/time/format-day';
import {
  formatDuration,
  formatSessionLength,
  formatTotalDuration,
} from '../../text/time/format-duration';
import { Button } from '../../ui/inputs/button';
import { Touchable } from '../../ui/inputs/touchable';
import { ValueRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { AnalyticsQuestion } from '../analytics/analytics-consent';
import { NewBadgesRow } from '../badges/new-badges';
import { useAsyncAction } from '../feedback/use-async-action';
import { useGoalText } from '../history/daily-goal';
import { useHistoryStats, useToday } from '../history/history-hooks';
import { LoggedLabelRow } from '../history/labels/label-controls';
import { goBack } from '../navigation/stack-screen';
import { CenteredScreen } from './centered-screen';
import { CorrectionButton, LengthSheet, NoteRow } from './summary-edits';

const OUTCOME_TITLES: Record<Outcome, () => string> = {
  completed: () => i18n.t('Session complete'),
  abandoned: () => i18n.t('Ended early'),
  discarded: () => i18n.t('Not logged'),
};

const OUTCOME_DETAILS: Record<Outcome, () => string> = {
  completed: () => i18n.t('Saved to your history'),
  abandoned: () => i18n.t('Saved to your history as abandoned'),
  discarded: () => i18n.t('Sessions under a minute are not saved'),
};

// A length in words is wider than the digits that the `timer` size is for.
const LENGTH_FONT_SIZE = 40;
const EDIT_ICON_SIZE = 20;

export function SummaryScreen({ result }: { result: SessionResult }): ReactElement {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction('session');
  // The record follows corrections. It is undefined if it was not logged, or is still loading.
  const session = useSelector(({ storage }) => storage.getRecord('sessions', result.sessionId));
  const isRecent = useSelector((_application, nowMs) => isResultRecent(result, nowMs));
  const { preset } = result;
  const outcome = session?.status ?? result.outcome;
  const title = OUTCOME_TITLES[outcome]();
  // A drift-off meditation must end silently, also with a screen reader.
  useAnnouncement(isDriftOff(preset) ? undefined : title);

  async function leaveSummary(): Promise<void> {
    // The route goes back once `closeSummary` is stored. Done must also work when that write fails.
    const isClosed = await runAction(() => closeSummary(application));
    if (isClosed) application.interstitials.showAdAfterSummary(result);
    else goBack();
  }

  return (
    <CenteredScreen
      figure={
        <View style={styles.figure}>
          <View style={styles.outcome}>
            <Text variant="title" accessibilityRole="header" isCentered>
              {title}
            </Text>
            {session ? (
              <EditableLength session={session} />
            ) : (
              <Length actualSec={result.actualSec} />
            )}
            {session?.status === 'completed' ? (
              <DayTotal session={session} />
            ) : (
              <Text tone="secondaryText" isCentered>
                {OUTCOME_DETAILS[outcome]()}
              </Text>
            )}
          </View>
          {session && (
            <CorrectionButton
              session={session}
              result={result}
              onCorrect={(correction) =>
                runAction(() => correctSession(application, session.id, correction))
              }
            />
          )}
        </View>
      }
      errorMessage={errorMessage}
      footer={
        <View style={styles.buttons}>
          {preset.mode === 'focus' && outcome === 'completed' && isRecent && (
            <Button
              variant="secondary"
              style={styles.button}
              label={i18n.t('Take a break ({duration})', {
                duration: formatDuration(planFinalBreak(preset).durationMs / SECOND_MS),
              })}
              onPress={() =>
                runAction(() => startSession(application, { preset, isFinalBreak: true }))
              }
            />
          )}
          <Button label={i18n.t('Done')} style={styles.button} onPress={leaveSummary} />
        </View>
      }
    >
      <View style={styles.sections}>
        {session && <SessionRows session={session} />}
        {outcome !== 'discarded' && <AnalyticsQuestion sessionId={result.sessionId} />}
      </View>
    </CenteredScreen>
  );
}

function Length({ actualSec }: { actualSec: number }): ReactElement {
  return (
    <Text variant="timer" tone="accent" isTabular={false} style={styles.lengthText}>
      {formatSessionLength(actualSec)}
    </Text>
  );
}

function EditableLength({ session }: { session: Session }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={i18n.t('Edit length')}
        aria-valuetext={formatSessionLength(session.actualSec)}
        style={styles.lengthButton}
        onPress={() => setIsOpen(true)}
      >
        <Length actualSec={session.actualSec} />
        <Icon name="edit" size={EDIT_ICON_SIZE} tone="secondaryText" />
      </Touchable>
      {isOpen && <LengthSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Today's total in the mode of `session`, or the earlier day that it counts for. */
function DayTotal({ session }: { session: Session }): ReactElement {
  const stats = useHistoryStats();
  const today = useToday();
  const goalText = useGoalText(session.mode);
  const totalSec = useMemo(
    () => (stats ? sumModeDaySeconds(stats.sessions, session.mode, today, stats.dayStartHour) : 0),
    [stats, session.mode, today],
  );

  function describeTotal(): string {
    if (!stats) return OUTCOME_DETAILS.completed();
    const day = getSessionDay(session, stats.dayStartHour);
    if (day !== today) return i18n.t('Counts for {date}', { date: formatDay(day, 'withoutYear') });
    return goalText ?? i18n.t('{duration} today', { duration: formatTotalDuration(totalSec) });
  }

  return (
    <Text tone="secondaryText" isCentered>
      {describeTotal()}
    </Text>
  );
}

function SessionRows({ session }: { session: Session }): ReactElement {
  const sessionIds = useMemo(() => [session.id], [session.id]);
  const shift = getClarityShift(session);
  return (
    <Section>
      {shift !== undefined && (
        <ValueRow
          label={i18n.t('Clarity shift')}
          detail={i18n.t('From {preClarity, number} to {postClarity, number}', {
            preClarity: session.preClarity,
            postClarity: session.postClarity,
          })}
          value={formatClarityShift(shift)}
        />
      )}
      <LoggedLabelRow session={session} />
      <NoteRow session={session} />
      <NewBadgesRow sessionIds={sessionIds} />
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    gap: SPACING.lg,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
  },
  outcome: { alignItems: 'center', gap: SPACING.xs, maxWidth: '100%', paddingTop: SPACING.lg },
  lengthButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  lengthText: { flexShrink: 1, fontSize: LENGTH_FONT_SIZE },
  sections: { alignSelf: 'stretch', gap: SPACING.lg, paddingTop: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.mainButton },
});
