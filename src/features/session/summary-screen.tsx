import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSessions } from '../../application/react/hooks';
import { closeSummary } from '../../application/session/session-summary';
import { startSession } from '../../application/session/start-session';
import { formatClarityShift } from '../../domain/history/session-totals';
import { isDriftOff } from '../../domain/presets/preset';
import type { Outcome } from '../../domain/session/progress';
import { getClarityShift } from '../../domain/session/session';
import type { SessionResult } from '../../domain/session/session-result';
import { planBreak } from '../../domain/session/timeline';
import { formatDuration, formatTimer } from '../../domain/time/format-duration';
import { SECOND_MS } from '../../domain/time/units';
import { Button } from '../../ui/inputs/button';
import { ValueRow } from '../../ui/layout/row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { useLayout } from '../../ui/layout/use-layout';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { AnalyticsQuestion } from '../analytics/analytics-consent';
import { NewBadges } from '../badges/badge-parts';
import { useAsyncAction } from '../feedback/use-async-action';
import { goBack } from '../navigation/stack-screen';
import { CenteredColumn } from './centered-screen';

const OUTCOME_TEXTS: Record<Outcome, { title: string; detail: string }> = {
  completed: { title: 'Session complete', detail: 'Saved to your history' },
  abandoned: { title: 'Ended early', detail: 'Saved to your history as abandoned' },
  discarded: { title: 'Not logged', detail: 'Sessions under a minute are not saved' },
};

export function SummaryScreen({ result }: { result: SessionResult }): ReactElement {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction('session');
  const { isLandscapePhone } = useLayout();
  const { preset, actualSec, outcome, sessionId } = result;
  const { title, detail } = OUTCOME_TEXTS[outcome];
  // A drift-off meditation must end silently, also with a screen reader.
  useAnnouncement(isDriftOff(preset) ? undefined : title);

  async function leaveSummary(): Promise<void> {
    // The route goes back once `closeSummary` is stored. Done must also work when that write fails.
    const isClosed = await runAction(() => closeSummary(application));
    if (isClosed) application.interstitials.showAdAfterSummary(result);
    else goBack();
  }

  return (
    <Screen
      errorMessage={errorMessage}
      footer={
        <>
          {preset.mode === 'focus' && outcome === 'completed' && (
            <Button
              variant="secondary"
              label={`Take a break (${formatDuration(planBreak(preset, preset.cycles).durationMs / SECOND_MS)})`}
              onPress={() =>
                runAction(() => startSession(application, { preset, isFinalBreak: true }))
              }
            />
          )}
          <Button label="Done" onPress={leaveSummary} />
        </>
      }
    >
      <CenteredColumn>
        <View style={styles.outcome}>
          {!isLandscapePhone && (
            <View style={styles.icon}>
              <Icon name={preset.mode} size={48} tone="accent" />
            </View>
          )}
          <Text variant="display" accessibilityRole="header" isCentered>
            {title}
          </Text>
          <Text variant="timer" tone="accent" aria-label={formatDuration(actualSec)} isCentered>
            {formatTimer(actualSec)}
          </Text>
          <Text tone="secondaryText" isCentered>
            {detail}
          </Text>
        </View>
        <View style={styles.sections}>
          <ClarityShift sessionId={sessionId} />
          <NewBadges sessionId={sessionId} />
          <AnalyticsQuestion />
        </View>
      </CenteredColumn>
    </Screen>
  );
}

function ClarityShift({ sessionId }: { sessionId: string }): ReactElement | null {
  const session = useSessions()?.find(({ id }) => id === sessionId);
  const shift = session && getClarityShift(session);
  if (!session || shift === undefined) return null;
  return (
    <Section>
      <ValueRow
        label="Clarity shift"
        detail={`From ${session.preClarity} to ${session.postClarity}`}
        value={formatClarityShift(shift)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: SPACING.md },
  icon: { alignItems: 'center', paddingVertical: SPACING.xl },
  sections: { alignSelf: 'stretch', gap: SPACING.lg, paddingTop: SPACING.lg },
});
