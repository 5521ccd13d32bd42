import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocaleUpdates } from '../../application/react/hooks';
import { MODES } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';
import { getModeLabel } from '../../text/session/session-labels';
import { Touchable } from '../../ui/inputs/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { AccentProvider, useTheme } from '../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../ui/theme/tokens';
import { ActiveSessionBar } from '../session/active-session-bar';
import { DamageNotice } from '../storage/load-errors';
import { RouteLayout } from './route-layout';

/** `tabPress` makes a screen that uses `useScrollToTop` scroll, if its tab is already selected. */
function selectTab(
  { state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>,
  name: string,
): void {
  const target = state.routes.find((route) => route.name === name)?.key;
  navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
  navigation.navigate(name);
}

export function TabsLayout(): ReactElement {
  useLocaleUpdates();
  const { hasSideRail } = useLayout();
  const insets = useSafeAreaInsets();
  // This layout pads the other three edges.
  const screenInsets = { top: insets.top, right: 0, bottom: 0, left: 0 };
  const paddingStyle = {
    paddingRight: insets.right,
    paddingBottom: hasSideRail ? insets.bottom : 0,
  };

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      // `layout` draws the tabs, so that a bar can be placed under the screens and beside the rail.
      tabBar={() => null}
      layout={({ state, navigation, children }) => (
        <View style={[styles.fill, hasSideRail && styles.railLayout]}>
          <View style={[styles.fill, paddingStyle]}>
            <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
            <DamageNotice />
            <ActiveSessionBar />
          </View>
          <TabBar
            isRail={hasSideRail}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => selectTab({ state, navigation }, name)}
          />
        </View>
      )}
    />
  );
}

const RAIL_WIDTH = 88;
// Five labels share the width of a phone. iOS shows a larger one on a long press.
const MAX_LABEL_FONT_SCALE = 1.2;

const TABS = [
  ...MODES.map((mode) => ({ name: mode, getLabel: () => getModeLabel(mode), accent: mode })),
  { name: 'history', getLabel: () => i18n.t('History'), accent: 'breathe' },
  { name: 'settings', getLabel: () => i18n.t('Settings'), accent: 'breathe' },
] as const;

interface TabBarProps {
  isRail: boolean;
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

function TabBar(props: TabBarProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      // VoiceOver names tabs only inside a native view of role `tabbar`, which Android rejects.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[
        props.isRail ? [styles.rail, { paddingTop: insets.top }] : styles.bar,
        { paddingLeft: insets.left, paddingBottom: insets.bottom, borderColor: theme.border },
      ]}
    >
      {TABS.map((tab) => (
        <AccentProvider key={tab.name} name={tab.accent}>
          <Tab tab={tab} {...props} />
        </AccentProvider>
      ))}
    </View>
  );
}

function Tab({
  tab,
  isRail,
  selectedName,
  onSelect,
}: TabBarProps & { tab: (typeof TABS)[number] }): ReactElement {
  const theme = useTheme();
  const label = tab.getLabel();
  const isSelected = tab.name === selectedName;
  const tone = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      label={label}
      accessibilityRole="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(tab.name)}
      style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: theme.accentTint }]}>
        <Icon name={tab.name} size={22} tone={tone} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  railLayout: { flexDirection: 'row-reverse' },
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { justifyContent: 'center', borderRightWidth: StyleSheet.hairlineWidth },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.mainButton,
  },
  // A tab with a long label takes width from the others.
  barTab: { flexGrow: 1, flexShrink: 1 },
  railTab: { flexShrink: 1, width: RAIL_WIDTH, height: 76 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
