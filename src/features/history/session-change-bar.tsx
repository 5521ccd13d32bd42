import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/session/session';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useSessionName } from './history-hooks';

interface SessionChangeBarProps {
  change: 'Added' | 'Deleted';
  session: Session;
  onUndo?: () => unknown;
  onDismiss: () => void;
}

/** Confirms a change to a row, which a filter or the scroll position can hide. */
export function SessionChangeBar({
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
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.surface },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
