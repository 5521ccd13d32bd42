import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '../../i18n/i18n';
import { Button, type ButtonProps } from '../inputs/button';
import { HoldButton, type HoldButtonProps } from '../inputs/hold-button';
import { PressGuardView } from '../inputs/press-guard';
import { Banner } from '../layout/banner';
import { ScrollArea } from '../layout/scroll-area';
import { useLayout, useShouldHideButtons } from '../layout/use-layout';
import { Text, useFontScale } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Overlay } from './overlay';

const MAX_DIALOG_WIDTH = 400;
const MAX_LANDSCAPE_DIALOG_WIDTH = 560;

interface DialogPanelProps {
  title: string;
  message?: string;
  children?: ReactNode;
  errorMessage?: string;
  /** Come before the button that closes the dialog. */
  actions?: ButtonProps[];
  /** Follows `actions`. */
  holdAction?: HoldButtonProps;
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
  ...buttonProps
}: DialogPanelProps): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const maxWidth = useLayout().isLandscapePhone ? MAX_LANDSCAPE_DIALOG_WIDTH : MAX_DIALOG_WIDTH;
  const safeAreaStyle = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={[styles.frame, safeAreaStyle]}>
      <PressGuardView
        style={[
          styles.panel,
          {
            maxWidth: maxWidth * fontScale,
            backgroundColor: theme.surface,
            borderColor: theme.border,
          },
        ]}
      >
        <ScrollArea shouldFitContent contentStyle={styles.content}>
          <View style={styles.group}>
            <Text variant="title" accessibilityRole="header">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondaryText">{message}</Text>}
          </View>
          {children}
        </ScrollArea>
        {errorMessage !== undefined && (
          <ScrollArea shouldFitContent contentStyle={styles.error}>
            <Banner tone="error" message={errorMessage} />
          </ScrollArea>
        )}
        <DialogButtons {...buttonProps} />
      </PressGuardView>
    </View>
  );
}

/** Pinned under the scrolling content: a column, or a row on a phone in landscape. */
function DialogButtons({
  actions = [],
  holdAction,
  closeLabel = i18n.t('Cancel'),
  onClose,
}: Pick<DialogPanelProps, 'actions' | 'holdAction' | 'closeLabel' | 'onClose'>): ReactElement {
  const { isLandscapePhone } = useLayout();
  const isHidden = useShouldHideButtons();
  const buttonStyle = isLandscapePhone && styles.rowButton;
  return (
    <View style={[styles.buttons, isLandscapePhone && styles.buttonRow, isHidden && styles.hidden]}>
      {actions.map((action) => (
        <Button key={action.actionId ?? action.label} style={buttonStyle} {...action} />
      ))}
      {holdAction && <HoldButton style={buttonStyle} {...holdAction} />}
      <Button variant="plain" label={closeLabel} style={buttonStyle} onPress={onClose} />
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
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.lg },
  group: { gap: SPACING.sm },
  error: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACING.lg },
  rowButton: { flexGrow: 1 },
  hidden: { display: 'none' },
});
