import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../ui/layout/use-layout';
import { SPACING } from '../../ui/theme/tokens';
import { StackScreen } from '../navigation/stack-screen';

/**
 * Centers `figure` above `children`, or beside them on a phone in landscape. `banner` comes last,
 * so that it cannot push them out of view.
 */
export function CenteredScreen({
  figure,
  children,
  banner,
  ...screenProps
}: ComponentProps<typeof StackScreen>): ReactElement {
  const { isLandscapePhone } = useLayout();
  return (
    <StackScreen {...screenProps} figure={isLandscapePhone ? figure : undefined}>
      <CenteredColumn>
        {!isLandscapePhone && figure}
        {children}
      </CenteredColumn>
      {banner}
    </StackScreen>
  );
}

/** Centers its children in the remaining height of a screen. */
export function CenteredColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
