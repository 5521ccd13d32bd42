import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable } from '../../application/react/hooks';
import type { Session } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import type { ScreenProps } from '../../ui/layout/screen';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { useSessionName } from './history-hooks';

interface SessionChanges extends Pick<ScreenProps, 'footer' | 'errorMessage'> {
  /** Resolves to whether the session was deleted. */
  deleteSession: (sessionId: string) => Promise<boolean>;
}

/** For a screen that lists sessions: its delete action, and the footer that confirms a change. */
export function useSessionChanges(): SessionChanges {
  const { sessionDeletion, lastAddedSession } = useApplication();
  const deletedSession = useObservable(sessionDeletion.lastDeletedSession);
  const addedSession = useObservable(lastAddedSession);
  const { runAction, errorMessage, clearError } = useAsyncAction('history');
  const navigation = useNavigation();
  // A covered screen would announce each change a second time.
  const isFocused = useIsFocused();

  function dismissDeletion(): void {
    sessionDeletion.dismissUndo();
    clearError();
  }

  function dismissAddition(): void {
    lastAddedSession.set(undefined);
  }

  function deleteSession(sessionId: string): Promise<boolean> {
    dismissAddition();
    return runAction(() => sessionDeletion.deleteSession(sessionId));
  }

  useEffect(() => navigation.addListener('blur', clearError));
  useEffect(() => navigation.addListener('blur', dismissAddition));

  const footer = isFocused && (deletedSession ?? addedSession) && (
    <>
      {deletedSession && (
        <SessionChangeBar
          key={deletedSession.id}
          change="deleted"
          session={deletedSession}
          onUndo={() => runAction(sessionDeletion.undoDeletion)}
          onDismiss={dismissDeletion}
        />
      )}
      {addedSession && (
        <SessionChangeBar change="added" session={addedSession} onDismiss={dismissAddition} />
      )}
    </>
  );
  return { deleteSession, errorMessage, footer };
}

interface SessionChangeBarProps {
  change: 'added' | 'deleted';
  session: Session;
  onUndo?: () => unknown;
  onDismiss: () => void;
}

/** Confirms a change to a row, which a filter or the scroll position can hide. */
function SessionChangeBar({
  change,
  session,
  onUndo,
  onDismiss,
}: SessionChangeBarProps): ReactElement {
  const theme = useTheme();
  const { name, startText } = useSessionName(session);
  const title =
    change === 'added'
      ? i18n.t('Added {name}', { name }, { comment: 'name is like “Focus, 25 min”' })
      : i18n.t('Deleted {name}', { name }, { comment: 'name is like “Focus, 25 min”' });
  useAnnouncement(
    onUndo
      ? i18n.t('{title}. {startText}. Undo is below the list.', { title, startText })
      : i18n.t('{title}. {startText}.', { title, startText }),
  );
  return (
    <View style={[styles.bar, { backgroundColor: theme.fill }]}>
      <View accessible style={styles.message}>
        <Text variant="secondary" tone="text">
          {title}
        </Text>
        <Text variant="caption">{startText}</Text>
      </View>
      {onUndo && <Button variant="plain" label={i18n.t('Undo')} onPress={onUndo} />}
      <IconButton icon="close" label={i18n.t('Dismiss')} size="small" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.surface },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
