import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Text, useFontScale } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

const MAX_DIALOG_WIDTH = 400;

interface DialogPanelProps {
  title: string;
  message?: string;
  children?: ReactNode;
  errorMessage?: string;
  /** Stacked above the button that closes the dialog. */
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
}

export function Dialog({
  isOpen,
  ...panelProps
}: DialogPanelProps & { isOpen: boolean }): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

/** The content of a dialog, for a caller that changes panels inside one `Overlay`. */
export function DialogPanel({
  title,
  message,
  children,
  errorMessage,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
}: DialogPanelProps): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={[styles.frame, safeAreaStyle]}>
      <View
        style={[
          styles.panel,
          {
            maxWidth: MAX_DIALOG_WIDTH * fontScale,
            backgroundColor: theme.surface,
            borderColor: theme.border,
          },
        ]}
      >
        <ScrollArea fitsContent contentStyle={styles.content}>
          <View style={styles.group}>
            <Text variant="title" accessibilityRole="header">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondaryText">{message}</Text>}
          </View>
          {children}
          {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
          <View style={styles.group}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button variant="plain" label={closeLabel} onPress={onClose} />
          </View>
        </ScrollArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.overlay,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.md },
  group: { gap: SPACING.sm },
});
