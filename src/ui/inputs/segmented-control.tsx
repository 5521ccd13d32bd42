import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout/row';
import { Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { RadioOptions, type ChoiceProps } from './option-list';
import { PressGuardView } from './press-guard';

// The track and the selected segment are drawn smaller than the touch target.
const TRACK_INSET = 5;
const SEGMENT_INSET = 3;
// The width of a stepper, so that the two line up in neighboring rows.
const MIN_COMPACT_WIDTH = 148;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** For two options at the end of a `Row`. Otherwise the control takes the available width. */
  isCompact?: boolean;
}

/** For two to four short options. */
export function SegmentedControl<Value>({
  label,
  isCompact = false,
  ...choiceProps
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme();
  const selectedStyle = { backgroundColor: theme.isDark ? theme.accentTint : theme.surface };
  return (
    <PressGuardView
      accessibilityRole="radiogroup"
      aria-label={label}
      style={[styles.group, isCompact && styles.compact]}
    >
      <View style={[styles.track, { backgroundColor: theme.fill }]} />
      <RadioOptions
        {...choiceProps}
        optionStyle={styles.target}
        renderOption={(option, isSelected) => (
          <View style={[styles.segment, isSelected && selectedStyle]}>
            <Text
              variant="secondary"
              tone={isSelected ? 'accent' : 'secondaryText'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </View>
        )}
      />
    </PressGuardView>
  );
}

/** A row of a `Section` with two options at its end. */
export function SegmentedRow<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={props.label}>
      <SegmentedControl isCompact {...props} />
    </Row>
  );
}

/** The first row of a `Section`, filled by options that need no visible label. */
export function SegmentedItem<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View style={styles.item}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs / 2 },
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  compact: { flexShrink: 1, minWidth: MIN_COMPACT_WIDTH },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.surface,
  },
  target: {
    flexGrow: 1,
    paddingHorizontal: SEGMENT_INSET,
    paddingVertical: TRACK_INSET + SEGMENT_INSET,
  },
  segment: {
    minHeight: SIZES.touchTarget - 2 * (TRACK_INSET + SEGMENT_INSET),
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.surface - SEGMENT_INSET,
    overflow: 'hidden',
  },
  label: { fontWeight: '500' },
});
