import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { SIZES, SPACING } from '../../ui/tokens';

interface HeatmapHeadingProps {
  title: string;
  description: string;
  children?: ReactNode;
}

export function HeatmapHeading({
  title,
  description,
  children,
}: HeatmapHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View
        accessible
        accessibilityRole="header"
        aria-label={`${title}: ${description}`}
        style={styles.labels}
      >
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
  labels: { flex: 1, paddingLeft: SPACING.xs },
});
