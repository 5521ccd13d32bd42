import { router } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { getClarityShift, type Session } from '../../domain/session/session';
import { formatCommaList } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import {
  describeCountedDay,
  formatClarityShift,
  formatSessionTime,
  getSessionTitle,
} from '../../text/history/describe-session';
import { getModeLabel } from '../../text/session/session-labels';
import { formatSessionLength } from '../../text/time/format-duration';
import { Touchable } from '../../ui/inputs/touchable';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;
const TIMING = { duration: 160 };

interface SwipeToDelete {
  gesture: PanGesture;
  /** 0 at rest, and negative during a swipe. */
  offsetX: SharedValue<number>;
}

/** `onDelete` resolves to whether the session was deleted. If not, the row slides back. */
function useSwipeToDelete(
  sessionId: string,
  onDelete: (sessionId: string) => Promise<boolean>,
): SwipeToDelete {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);

  // The list recycles a row for other sessions.
  useLayoutEffect(() => offsetX.set(0), [offsetX, sessionId]);

  async function deleteSession(): Promise<void> {
    if (!(await onDelete(sessionId))) offsetX.set(withTiming(0, TIMING));
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${sessionId}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isReleased) => {
      const shouldDelete = isReleased && translationX <= -DELETE_DISTANCE;
      offsetX.set(withTiming(shouldDelete ? -width : 0, TIMING));
      if (shouldDelete) scheduleOnRN(deleteSession);
    });

  return { gesture, offsetX };
}

interface SessionRowProps {
  session: Session;
  /** Resolves to whether the session was deleted. */
  onDelete: (sessionId: string) => Promise<boolean>;
}

function getDetails(session: Session, uses24HourClock: boolean): string[] {
  const details = [formatSessionTime(session, 'startedAt', uses24HourClock)];
  const clarityShift = getClarityShift(session);
  if (session.label !== undefined) details.push(getModeLabel(session.mode));
  if (session.status === 'abandoned') details.push(i18n.t('Abandoned'));
  if (clarityShift !== undefined) {
    details.push(
      i18n.t(
        'Clarity {shift}',
        { shift: formatClarityShift(clarityShift) },
        { comment: 'shift is like “+2”' },
      ),
    );
  }
  return details;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactElement {
  const theme = useTheme();
  const { uses24HourClock } = useLocale();
  const { id, mode, note } = session;
  const title = getSessionTitle(session);
  const countedDayText = describeCountedDay(session, useValue('settings').dayStartHour);
  const isCompleted = session.status === 'completed';
  const duration = formatSessionLength(session.actualSec);
  const details = getDetails(session, uses24HourClock);
  const { gesture, offsetX } = useSwipeToDelete(id, onDelete);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function openSession(): void {
    // The release that ends a swipe can also arrive as a press.
    if (offsetX.get() === 0) router.navigate(`/sessions/${id}`);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={swipeStyle}>
          <Touchable
            label={formatCommaList(
              [title, duration, ...details, countedDayText].filter((text) => text !== undefined),
            )}
            accessibilityHint={note}
            accessibilityActions={[{ name: 'delete', label: i18n.t('Delete') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') void onDelete(id);
            }}
            onPress={openSession}
            style={styles.row}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: isCompleted ? theme.accentTint : theme.fill },
              ]}
            >
              <Icon name={mode} tone={isCompleted ? 'accent' : 'secondaryText'} />
            </View>
            <View style={styles.texts}>
              <View style={styles.heading}>
                <Text style={styles.title}>{title}</Text>
                <Text tone={isCompleted ? 'text' : 'secondaryText'}>{duration}</Text>
              </View>
              <Text variant="caption">{details.join(' · ')}</Text>
              {countedDayText !== undefined && <Text variant="caption">{countedDayText}</Text>}
              {note !== '' && (
                <Text variant="caption" tone="text" numberOfLines={1}>
                  {note.replace(/\s+/g, ' ')}
                </Text>
              )}
            </View>
          </Touchable>
          <View aria-hidden style={[styles.deleteAction, { backgroundColor: theme.danger }]}>
            <Icon name="trash" tone="onAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  deleteAction: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: SPACING.xl,
  },
});
