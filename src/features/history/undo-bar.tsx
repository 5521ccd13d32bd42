import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

const MESSAGE = 'Session deleted';

interface UndoBarProps {
  onUndo: () => unknown;
  onDismiss: () => void;
}

export function UndoBar({ onUndo, onDismiss }: UndoBarProps): ReactElement {
  const theme = useTheme();
  useAnnouncement(`${MESSAGE}. Undo is below the list.`);
  return (
    <View style={[styles.bar, { backgroundColor: theme.fill }]}>
      <Text variant="secondary" tone="text" style={styles.message}>
        {MESSAGE}
      </Text>
      <Button variant="plain" label="Undo" onPress={onUndo} />
      <IconButton icon="close" label="Dismiss" size="small" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.surface },
  message: { flex: 1, paddingLeft: SPACING.lg },
});
