import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/store-hooks';
import { formatSessionTime } from '../../domain/history/describe-session';
import { formatRelativeDay } from '../../domain/history/format-day';
import { getSessionDay } from '../../domain/history/local-day';
import { MODE_LABELS } from '../../domain/session/mode';
import type { Session } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/format-duration';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { useToday } from './use-today';

interface UndoBarProps {
  session: Session;
  onUndo: () => unknown;
  onDismiss: () => void;
}

export function UndoBar({ session, onUndo, onDismiss }: UndoBarProps): ReactElement {
  const theme = useTheme();
  const { device } = useApplication().services;
  const { dayStartHour } = useValue('settings');
  const day = formatRelativeDay(getSessionDay(session, dayStartHour), useToday());
  const time = formatSessionTime(session, 'startedAt', device.uses24HourClock());
  // Non-breaking spaces keep the duration on one line.
  const duration = formatDuration(session.actualSec).replaceAll(' ', '\u00a0');
  const title = `Deleted ${MODE_LABELS[session.mode]}, ${duration}`;
  const detail = `${day}, ${time}`;
  useAnnouncement(`${title}. ${detail}. Undo is below the list.`);
  return (
    <View style={[styles.bar, { backgroundColor: theme.fill }]}>
      <View accessible style={styles.message}>
        <Text variant="secondary" tone="text">
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Button variant="plain" label="Undo" onPress={onUndo} />
      <IconButton icon="close" label="Dismiss" size="small" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.surface },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
