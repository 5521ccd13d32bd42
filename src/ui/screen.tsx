import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './banner';
import { ScreenHeader } from './screen-header';
import { ScrollArea } from './scroll-area';
import { useTheme } from './theme';
import { SIZES, SPACING } from './tokens';
import { useKeyboardVisible } from './use-keyboard-visible';
import { useLayout } from './use-layout';

const PANE_CONTENT_HEIGHT = 560;

export interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Comes first in the content, above the figure. */
  banner?: ReactNode;
  /** Sits above `children`, or in a left pane of its own when the window has two panes. */
  figure?: ReactNode;
  children?: ReactNode;
  /** Pinned above the footer, so that it is seen at any scroll position. */
  errorMessage?: string;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding. For a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Lifts the width limit of a form. */
  isWide?: boolean;
}

export function Screen({
  title,
  onBack,
  headerAction,
  banner,
  figure,
  children,
  errorMessage,
  footer,
  isScrollable = true,
  isWide = false,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { hasTwoPanes, hasCompactHeight } = useLayout();
  const hasFigurePane = hasTwoPanes && figure !== undefined;
  const isFormCentered = hasFigurePane && !hasCompactHeight;
  const columnStyle = !isWide && styles.formColumn;
  // The minimum keeps a centered form still when a row comes or goes.
  const paneContentStyle = { minHeight: Math.min(PANE_CONTENT_HEIGHT, 0.7 * height) };
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = (
    <>
      {banner}
      {figure !== undefined && !hasFigurePane && <View style={styles.figure}>{figure}</View>}
      {children}
    </>
  );

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <View style={[styles.panes, safeAreaStyle]}>
        {hasFigurePane && <View style={[styles.figure, styles.pane]}>{figure}</View>}
        <View style={hasFigurePane ? [styles.pane, styles.formPane] : styles.fill}>
          {title !== undefined && (
            <View style={columnStyle}>
              <ScreenHeader title={title} onBack={onBack} action={headerAction} />
            </View>
          )}
          {isScrollable ? (
            <ScrollArea
              fitsContent={isFormCentered}
              contentStyle={[styles.content, columnStyle, isFormCentered && paneContentStyle]}
            >
              {content}
            </ScrollArea>
          ) : (
            <View style={[styles.fill, columnStyle]}>{content}</View>
          )}
          {(Boolean(footer) || errorMessage !== undefined) && (
            <Footer>
              {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
              {footer}
            </Footer>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { hasCompactHeight } = useLayout();
  // A phone in landscape has no room for a field between the header, the footer and the keyboard.
  const isHidden = useKeyboardVisible() && hasCompactHeight;
  return (
    <View style={[styles.footer, styles.formColumn, isHidden && styles.hidden]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  pane: { flex: 1, maxWidth: SIZES.maxFormWidth },
  formPane: { justifyContent: 'center', paddingRight: SPACING.lg },
  formColumn: { width: '100%', maxWidth: SIZES.maxFormWidth, alignSelf: 'center' },
  figure: { alignItems: 'center', justifyContent: 'center' },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  hidden: { display: 'none' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
