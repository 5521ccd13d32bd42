import { router, useNavigation } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { useApplication, useObservable } from '../../application/react/hooks';
import type { DayIndex } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Screen } from '../../ui/layout/screen';
import { ScrollArea } from '../../ui/layout/scroll-area';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { useHistoryStats, useSessionName, useToday } from './history-hooks';
import { HistoryOverview } from './history-overview';
import { HistoryLoadStatus, NoSessions } from './history-states';
import { SessionList, type SessionListHandle } from './session-list';

export function HistoryScreen(): ReactElement {
  const { sessionDeletion, lastAddedSession } = useApplication();
  const { deleteSession, undoDeletion, dismissUndo } = sessionDeletion;
  const deletedSession = useObservable(sessionDeletion.lastDeletedSession);
  const addedSession = useObservable(lastAddedSession);
  const stats = useHistoryStats();
  const { hasTwoPanes } = useLayout();
  const { runAction, errorMessage, clearError } = useAsyncAction('history');
  const navigation = useNavigation();
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'history',
  );
  const listRef = useRef<SessionListHandle>(null);
  const isListBelowOverview = !hasTwoPanes && stats !== undefined && stats.sessions.length > 0;

  function clearFooter(): void {
    dismissUndo();
    clearError();
  }

  function dismissAddition(): void {
    lastAddedSession.set(undefined);
  }

  function handleDelete(sessionId: string): Promise<boolean> {
    dismissAddition();
    return runAction(() => deleteSession(sessionId));
  }

  useEffect(() => navigation.addListener('blur', clearError));
  useEffect(() => navigation.addListener('blur', dismissAddition));

  // Undo has no timeout, and stays while another screen is open over this tab.
  useEffect(() => {
    if (!isTabSelected) dismissUndo();
  }, [isTabSelected, dismissUndo]);

  return (
    <Screen
      title="History"
      headerAction={
        <>
          {isListBelowOverview && (
            <IconButton
              icon="list"
              label="Show latest sessions"
              onPress={() => listRef.current?.showDay()}
            />
          )}
          <IconButton
            icon="plus"
            label="Add a session"
            onPress={() => router.navigate('/sessions/new')}
          />
        </>
      }
      isScrollable={!stats}
      isWide={hasTwoPanes}
      errorMessage={errorMessage}
      footer={
        (deletedSession ?? addedSession) && (
          <>
            {deletedSession && (
              <SessionChangeBar
                key={deletedSession.id}
                change="Deleted"
                session={deletedSession}
                onUndo={() => runAction(undoDeletion)}
                onDismiss={clearFooter}
              />
            )}
            {addedSession && (
              <SessionChangeBar change="Added" session={addedSession} onDismiss={dismissAddition} />
            )}
          </>
        )
      }
    >
      {stats ? (
        <LoadedHistory stats={stats} listRef={listRef} onDelete={handleDelete} />
      ) : (
        <HistoryLoadStatus />
      )}
    </Screen>
  );
}

interface LoadedHistoryProps {
  stats: HistoryStats;
  listRef: RefObject<SessionListHandle | null>;
  onDelete: (sessionId: string) => Promise<boolean>;
}

function LoadedHistory({ stats, listRef, onDelete }: LoadedHistoryProps): ReactElement {
  const { hasTwoPanes } = useLayout();
  const today = useToday();
  const isEmpty = stats.sessions.length === 0;
  const showDay = useCallback((day: DayIndex) => listRef.current?.showDay(day), [listRef]);
  const overview = <HistoryOverview stats={stats} today={today} onShowDay={showDay} />;
  const listProps = { ref: listRef, stats, today, onDelete };

  if (hasTwoPanes) {
    return (
      <View style={styles.panes}>
        <View style={styles.pane}>
          <ScrollArea>{overview}</ScrollArea>
        </View>
        <View style={styles.pane}>{isEmpty ? <NoSessions /> : <SessionList {...listProps} />}</View>
      </View>
    );
  }
  if (!isEmpty) return <SessionList {...listProps} header={overview} />;
  return (
    <ScrollArea>
      <NoSessions />
      {overview}
    </ScrollArea>
  );
}

interface SessionChangeBarProps {
  change: 'Added' | 'Deleted';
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
  const title = `${change} ${name}`;
  useAnnouncement(`${title}. ${startText}.${onUndo ? ' Undo is below the list.' : ''}`);
  return (
    <View style={[styles.bar, { backgroundColor: theme.fill }]}>
      <View accessible style={styles.message}>
        <Text variant="secondary" tone="text">
          {title}
        </Text>
        <Text variant="caption">{startText}</Text>
      </View>
      {onUndo && <Button variant="plain" label="Undo" onPress={onUndo} />}
      <IconButton icon="close" label="Dismiss" size="small" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.surface },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
