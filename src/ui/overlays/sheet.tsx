import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '../../i18n/i18n';
import { IconButton } from '../inputs/icon-button';
import { PressGuardView } from '../inputs/press-guard';
import { ScreenHeader } from '../layout/screen';
import { ScrollArea } from '../layout/scroll-area';
import { useLayout } from '../layout/use-layout';
import { useTheme } from '../theme/theme';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Overlay } from './overlay';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A scrolling panel at the bottom of a phone, or in the center of a wider window. */
export function Sheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

/** The content of a sheet, for a caller that changes panels inside one `Overlay`. */
export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { hasSideRail, isLandscapePhone } = useLayout();
  const isCentered = hasSideRail && !isLandscapePhone;
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.xl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const positionStyle = isCentered
    ? { marginBottom: insets.bottom + SPACING.xl }
    : [styles.bottomPanel, { paddingBottom: insets.bottom }];
  return (
    <View style={[styles.frame, isCentered && styles.centered, safeAreaStyle]}>
      <PressGuardView
        style={[
          styles.panel,
          positionStyle,
          { backgroundColor: theme.background, borderColor: theme.border },
        ]}
      >
        <ScreenHeader
          title={title}
          action={
            <IconButton
              icon="close"
              label={i18n.t('Close', {}, { comment: 'A verb: close this sheet' })}
              onPress={onClose}
            />
          }
        />
        <ScrollArea shouldFitContent contentStyle={styles.content}>
          {children}
        </ScrollArea>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </PressGuardView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.overlay,
    borderWidth: 1,
  },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
