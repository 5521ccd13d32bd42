import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editSession } from '../../application/history/session-editing';
import { useApplication, useObservable } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { describeSessionStatus, formatSessionTime } from '../../domain/history/describe-session';
import { formatDay } from '../../domain/history/format-day';
import { getSessionDay } from '../../domain/history/local-day';
import {
  areEditsEqual,
  sessionEditSchema,
  type SessionEdit,
} from '../../domain/history/session-edit';
import { MODE_LABELS, type Session } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/format-duration';
import { getFieldErrors } from '../../domain/validation/field-schemas';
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
import { SessionEditFields } from './session-edit-fields';

export function SessionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLoaded = useObservable(useApplication().storage.historyStatus) === 'loaded';
  if (isLoaded) return <LoadedSessionDetail key={id} sessionId={id} />;
  return <HistoryLoadScreen title="Session" />;
}

function LoadedSessionDetail({ sessionId }: { sessionId: string }): ReactElement {
  const { storage } = useApplication();
  // Read once, so that a deleted session stays in view while its screen closes.
  const [session] = useState(() => storage.getRecord('sessions', sessionId));
  if (!session) {
    return (
      <StackScreen title="Session">
        <EmptyState
          icon="history"
          title="Session not found"
          message="It may have been deleted. Go back to see your history."
        />
      </StackScreen>
    );
  }
  return (
    <AccentProvider name={session.mode}>
      <SessionForm session={session} />
    </AccentProvider>
  );
}

function SessionForm({ session }: { session: Session }): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction('history');
  const [edit, setEdit] = useState<SessionEdit>(session);
  const [isFinished, setIsFinished] = useState(false);
  const errors = getFieldErrors(sessionEditSchema, edit);
  const hasChanges = !areEditsEqual(edit, session);

  async function saveEdit(): Promise<void> {
    setIsFinished(await runAction(() => editSession(application, session.id, edit)));
  }

  async function deleteSession(): Promise<void> {
    setIsFinished(await runAction(() => application.sessionDeletion.deleteSession(session.id)));
  }

  return (
    <StackScreen
      title={MODE_LABELS[session.mode]}
      headerAction={
        <IconButton
          icon="trash"
          label="Delete session"
          isDisabled={isBusy}
          onPress={deleteSession}
        />
      }
      errorMessage={errorMessage}
      footer={
        <Button
          label="Save"
          isBusy={isBusy}
          isDisabled={!hasChanges || Object.keys(errors).length > 0}
          onPress={saveEdit}
        />
      }
    >
      <SessionOverview session={session} />
      <SessionEditFields
        edit={edit}
        errors={errors}
        onChange={(changes) => setEdit((current) => ({ ...current, ...changes }))}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </StackScreen>
  );
}

function SessionOverview({ session }: { session: Session }): ReactElement {
  const { uses24HourClock } = useLocale();
  const date = formatDay(getSessionDay(session, 0), 'full');
  const startTime = formatSessionTime(session, 'startedAt', uses24HourClock);
  const endTime = formatSessionTime(session, 'endedAt', uses24HourClock);
  return (
    <View accessible style={styles.overview}>
      <Text variant="display" tone="accent" isCentered>
        {formatDuration(session.actualSec)}
      </Text>
      <Text isCentered>{describeSessionStatus(session)}</Text>
      <Text variant="secondary" isCentered>{`${date}\n${startTime} – ${endTime}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.xs, paddingTop: SPACING.sm } });
