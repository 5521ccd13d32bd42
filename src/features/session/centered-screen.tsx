import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '../../ui/layout/screen';
import { useLayout } from '../../ui/layout/use-layout';
import { SPACING } from '../../ui/theme/tokens';
import { goBack } from '../navigation/stack-screen';

/**
 * Centers `figure` above `children`, or beside them on a phone in landscape. `banner` comes last,
 * so that it cannot push them out of view.
 */
export function CenteredScreen({
  figure,
  children,
  banner,
  ...screenProps
}: ScreenProps): ReactElement {
  const { isLandscapePhone } = useLayout();
  return (
    <Screen onBack={goBack} {...screenProps} figure={isLandscapePhone ? figure : undefined}>
      <View style={styles.column}>
        {!isLandscapePhone && figure}
        {children}
      </View>
      {banner}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
