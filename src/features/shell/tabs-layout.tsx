import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../ui/layout/use-layout';
import { ActiveSessionBar } from '../session/active-session-bar';
import { DamageNotice } from '../storage/damage-notice';
import { RouteLayout } from './error-boundaries';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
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
            onSelect={(name) => navigation.navigate(name)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  railLayout: { flexDirection: 'row-reverse' },
});
