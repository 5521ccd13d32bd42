import { useLocalSearchParams } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editSession } from '../../application/history/session-editing';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { useClock, useLocale } from '../../application/react/system';
import { convertToDraft, getDraftCorrection } from '../../domain/history/draft-correction';
import { getSessionDay } from '../../domain/history/local-day';
import { applyCorrection, canKeepSession } from '../../domain/history/session-correction';
import type { Session } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';
import {
  describeCountedDay,
  describeSessionStatus,
  formatSessionTime,
  getSessionTitle,
} from '../../text/history/describe-session';
import { formatDay } from '../../text/time/format-day';
import { formatDuration, formatTotalDuration } from '../../text/time/format-duration';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { EmptyState } from '../../ui/layout/empty-state';
import { Text } from '../../ui/theme/text';
import { AccentProvider } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { DiscardGuard } from '../navigation/discard-guard';
import { StackScreen } from '../navigation/stack-screen';
import { HistoryLoadScreen } from './history-states';
import {
  SessionDraftFields,
  useCurrentMinuteMs,
  useOverlappingSession,
} from './session-draft-fields';

export function SessionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLoaded = useObservable(useApplication().storage.historyStatus) === 'loaded';
  if (isLoaded) return <LoadedSessionDetail key={id} sessionId={id} />;
  return <HistoryLoadScreen title={i18n.t('Session')} />;
}

function LoadedSessionDetail({ sessionId }: { sessionId: string }): ReactElement {
  const { storage } = useApplication();
  // Read once, so that a deleted session stays in view while its screen closes.
  const [session] = useState(() => storage.getRecord('sessions', sessionId));
  if (!session) {
    return (
      <StackScreen title={i18n.t('Session')}>
        <EmptyState
          icon="history"
          title={i18n.t('Session not found')}
          message={i18n.t('It may have been deleted. Go back to see your history.')}
        />
      </StackScreen>
    );
  }
  return <SessionForm session={session} />;
}

function SessionForm({ session }: { session: Session }): ReactElement {
  const application = useApplication();
  const clock = useClock();
  const nowMs = useCurrentMinuteMs();
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const [draft, setDraft] = useState(() => convertToDraft(session));
  const [isFinished, setIsFinished] = useState(false);
  const { correction, errors } = getDraftCorrection(session, draft, nowMs, clock);
  const hasErrors = Object.keys(errors).length > 0;
  const hasChanges = !isEqual(draft, convertToDraft(session));
  const correctedSession = applyCorrection(session, correction, nowMs);
  const { startedAt, endedAt, actualSec } = correctedSession;
  const overlappingSession = useOverlappingSession(
    Date.parse(startedAt),
    Date.parse(endedAt),
    session.id,
  );
  const hasNewTimes = startedAt !== session.startedAt || endedAt !== session.endedAt;

  async function saveDraft({ isKept }: { isKept: boolean }): Promise<void> {
    setIsFinished(
      await runAction(() => editSession(application, session.id, draft, { ...correction, isKept })),
    );
  }

  async function deleteSession(): Promise<void> {
    setIsFinished(await runAction(() => application.sessionDeletion.deleteSession(session.id)));
  }

  return (
    <AccentProvider name={draft.mode}>
      <StackScreen
        title={getSessionTitle(draft)}
        headerAction={
          <IconButton
            icon="trash"
            label={i18n.t('Delete session')}
            isDisabled={isBusy}
            onPress={deleteSession}
          />
        }
        errorMessage={errorMessage}
        footer={
          <Button
            label={i18n.t('Save')}
            isBusy={isBusy}
            isDisabled={!hasChanges || hasErrors}
            onPress={() => saveDraft({ isKept: false })}
          />
        }
      >
        <SessionOverview session={correctedSession} />
        {canKeepSession(correctedSession) && (
          <Button
            variant="secondary"
            icon="check"
            label={i18n.t('Keep {duration}', { duration: formatTotalDuration(actualSec) })}
            isDisabled={isBusy || hasErrors}
            style={styles.keepButton}
            onPress={() => saveDraft({ isKept: true })}
          />
        )}
        <SessionDraftFields
          draft={draft}
          errors={errors}
          editedSession={session}
          overlappingSession={hasNewTimes ? overlappingSession : undefined}
          onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
        />
        <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
      </StackScreen>
    </AccentProvider>
  );
}

function SessionOverview({ session }: { session: Session }): ReactElement {
  const { uses24HourClock } = useLocale();
  const date = formatDay(getSessionDay(session, 0), 'full');
  const countedDayText = describeCountedDay(session, useValue('settings').dayStartHour);
  const startTime = formatSessionTime(session, 'startedAt', uses24HourClock);
  const endTime = formatSessionTime(session, 'endedAt', uses24HourClock);
  return (
    <View accessible style={styles.overview}>
      <Text variant="display" tone="accent" isCentered>
        {formatDuration(session.actualSec)}
      </Text>
      <Text isCentered>{describeSessionStatus(session)}</Text>
      <Text variant="secondary" isCentered>{`${date}\n${startTime} – ${endTime}`}</Text>
      {countedDayText !== undefined && (
        <Text variant="secondary" isCentered>
          {countedDayText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs, paddingTop: SPACING.sm },
  keepButton: { alignSelf: 'center' },
});
