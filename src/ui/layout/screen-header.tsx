import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../inputs/icon-button';
import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext, Text } from '../theme/text';
import { SIZES, SPACING } from '../theme/tokens';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.mainButton,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  leadingTitle: { marginLeft: SPACING.md },
});
