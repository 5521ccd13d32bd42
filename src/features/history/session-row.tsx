import { router } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useApplication } from '../../application/react/application-context';
import { formatSessionTime } from '../../domain/history/describe-session';
import { formatClarityShift } from '../../domain/history/format-clarity-shift';
import { MODE_LABELS } from '../../domain/session/mode';
import { getClarityShift, type Session } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/format-duration';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const DELETE_SWIPE_DISTANCE = 120;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SessionRowProps {
  session: Session;
  /** It must not reject. */
  onDelete: (sessionId: string) => Promise<unknown>;
}

function getDetails(session: Session, uses24HourClock: boolean): string[] {
  const details = [formatSessionTime(session, 'startedAt', uses24HourClock)];
  const clarityShift = getClarityShift(session);
  if (session.status === 'abandoned') details.push('Abandoned');
  if (clarityShift !== undefined) details.push(`Clarity ${formatClarityShift(clarityShift)}`);
  return details;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactElement {
  const theme = useTheme();
  const { device } = useApplication().services;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe can also arrive as a press.
  const isSwipingRef = useRef(false);
  const { id, mode, note } = session;
  const isCompleted = session.status === 'completed';
  const duration = formatDuration(session.actualSec);
  const details = getDetails(session, device.uses24HourClock());

  // The list recycles this component for other sessions.
  useLayoutEffect(() => {
    isSwipingRef.current = false;
    swipeableRef.current?.reset();
  }, [id]);

  function openSession(): void {
    if (!isSwipingRef.current) router.navigate(`/sessions/${id}`);
  }

  async function deleteSession(): Promise<void> {
    await onDelete(id);
    // The row is still mounted when the deletion failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={() => void deleteSession()}
      childrenContainerStyle={{ backgroundColor: theme.background }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.deleteAction, { backgroundColor: theme.danger }]}>
          <Icon name="trash" tone="onAccent" />
        </View>
      )}
    >
      <Touchable
        label={[MODE_LABELS[mode], duration, ...details].join(', ')}
        accessibilityHint={note}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void deleteSession();
        }}
        onPress={openSession}
        style={styles.row}
      >
        <View
          style={[styles.icon, { backgroundColor: isCompleted ? theme.accentTint : theme.fill }]}
        >
          <Icon name={mode} tone={isCompleted ? 'accent' : 'secondaryText'} />
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text>{MODE_LABELS[mode]}</Text>
            <Text tone={isCompleted ? 'text' : 'secondaryText'}>{duration}</Text>
          </View>
          <Text variant="caption">{details.join(' · ')}</Text>
          {note !== '' && (
            <Text variant="caption" tone="text" numberOfLines={1}>
              {note.replace(/\s+/g, ' ')}
            </Text>
          )}
        </View>
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
  },
});
