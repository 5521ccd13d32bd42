import { createContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '../../i18n/i18n';
import { IconButton } from '../inputs/icon-button';
import { PressGuardView, PressGuardViewport } from '../inputs/press-guard';
import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext, Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { SIZES, SPACING } from '../theme/tokens';
import { Banner } from './banner';
import { ScrollArea } from './scroll-area';
import { useLayout, useShouldHideButtons } from './use-layout';

// The form beside a figure has a fixed height, so that adding a row does not shift it.
const MAX_FORM_PANE_HEIGHT = 520;

/** The screen's `errorMessage`, for a sheet that covers it. */
export const ScreenErrorContext = createContext<string | undefined>(undefined);

export interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Replaces the header that `title`, `onBack` and `headerAction` describe. */
  header?: ReactNode;
  /** Comes first in the content, above the figure. */
  banner?: ReactNode;
  /** Placed above `children`, or in a left pane of its own in a wide or low window. */
  figure?: ReactNode;
  children?: ReactNode;
  /** Pinned above the footer, so that it is seen at any scroll position. */
  errorMessage?: string;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding. For a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Removes the width limit of a form. */
  isWide?: boolean;
}

export function Screen({
  title,
  onBack,
  headerAction,
  header = title !== undefined && (
    <ScreenHeader title={title} onBack={onBack} action={headerAction} />
  ),
  banner,
  figure,
  children,
  errorMessage,
  footer,
  isScrollable = true,
  scrollViewRef,
  isWide = false,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { hasTwoPanes, isLandscapePhone } = useLayout();
  const hasFigurePane = (hasTwoPanes || isLandscapePhone) && figure !== undefined;
  const columnStyle = !isWide && styles.formColumn;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = (
    <ScreenErrorContext value={errorMessage}>
      {banner}
      {figure !== undefined && !hasFigurePane && <View style={styles.figure}>{figure}</View>}
      {children}
    </ScreenErrorContext>
  );

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, so `keyboardVerticalOffset` subtracts it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <View style={[styles.panes, safeAreaStyle]}>
        {hasFigurePane && <View style={[styles.figure, styles.figurePane]}>{figure}</View>}
        <View style={hasFigurePane ? styles.formPane : styles.fill}>
          {Boolean(header) && <View style={columnStyle}>{header}</View>}
          <PressGuardViewport>
            {isScrollable ? (
              <ScrollArea ref={scrollViewRef} contentStyle={[styles.content, columnStyle]}>
                {content}
              </ScrollArea>
            ) : (
              <View style={[styles.fill, columnStyle]}>{content}</View>
            )}
          </PressGuardViewport>
          {(Boolean(footer) || errorMessage !== undefined) && (
            <Footer>
              {/* A long error in large text scrolls, so that the buttons stay on screen. */}
              {errorMessage !== undefined && (
                <ScrollArea shouldFitContent>
                  <Banner tone="error" message={errorMessage} />
                </ScrollArea>
              )}
              {footer}
            </Footer>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Places a footer's main button, styled `BUTTON_STYLES.fill`, beside an icon button. */
export function FooterRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footerRow}>{children}</View>;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useShouldHideButtons();
  return (
    <PressGuardView style={[styles.footer, styles.formColumn, isHidden && styles.hidden]}>
      {children}
    </PressGuardView>
  );
}

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevronLeft"
          label={i18n.t('Back', {}, { comment: 'Returns to the previous screen' })}
          onPress={onBack}
        />
      )}
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Text
          variant="title"
          accessibilityRole="header"
          numberOfLines={2}
          style={[styles.title, !onBack && styles.leadingTitle]}
        >
          {title}
        </Text>
        {action}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  figurePane: { flex: 1, maxWidth: SIZES.maxFormWidth },
  formPane: {
    alignSelf: 'center',
    width: '50%',
    minWidth: SIZES.minFormWidth,
    maxWidth: SIZES.maxFormWidth,
    height: '100%',
    maxHeight: MAX_FORM_PANE_HEIGHT,
  },
  formColumn: { width: '100%', maxWidth: SIZES.maxFormWidth, alignSelf: 'center' },
  figure: { alignItems: 'center', justifyContent: 'center' },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hidden: { display: 'none' },
  footer: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.mainButton,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  // The title does not grow, so an action with `flex: 1` gets all of the remaining width.
  title: { flexShrink: 1, marginRight: 'auto' },
  leadingTitle: { marginLeft: SPACING.md },
});
