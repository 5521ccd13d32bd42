import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useFontScale } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';

// `children` move under the labels when the labels would be narrower than this.
const MIN_LABELS_WIDTH = 120;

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
  const fontScale = useFontScale();
  return (
    <View style={styles.heading}>
      <View
        accessible
        accessibilityRole="header"
        aria-label={`${title}: ${description}`}
        style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}
      >
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  labels: {
    minHeight: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
});
