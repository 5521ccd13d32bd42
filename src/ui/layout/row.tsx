import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PressGuardView } from '../inputs/press-guard';
import { FieldError } from '../inputs/text-field';
import { Touchable } from '../inputs/touchable';
import { Icon, type IconName } from '../theme/icon';
import { Text, useFontScale, type Tone } from '../theme/text';
import { SIZES, SPACING } from '../theme/tokens';
import { useFieldRef } from './invalid-fields';
import { Divider } from './section';

// The control moves under the label when the label would be narrower than this.
const MIN_LABEL_WIDTH = 96;
// The largest part of the form's width that a value takes before it wraps.
const MAX_VALUE_WIDTH_RATIO = 0.41;
// Keeps a control as high as its touch target off the dividers.
const ROW_PADDING = 2;

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  error?: string;
}

/** A row of a `Section`. `children` is the control at its end. */
export function Row({
  label,
  detail,
  icon,
  tone,
  error,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  const fieldRef = useFieldRef(label, error);
  return (
    <PressGuardView>
      <Divider />
      <View ref={fieldRef} style={styles.row}>
        <View style={[styles.heading, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {icon && <Icon name={icon} tone={tone ?? 'secondaryText'} />}
          <View style={styles.labels}>
            <Text tone={tone}>{label}</Text>
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
          </View>
        </View>
        {Boolean(children) && <View style={styles.control}>{children}</View>}
      </View>
      <FieldError message={error} style={styles.error} />
    </PressGuardView>
  );
}

function RowValue({ value }: { value: string }): ReactElement {
  const formWidth = Math.min(useWindowDimensions().width, SIZES.maxFormWidth);
  const maxWidth = formWidth * MAX_VALUE_WIDTH_RATIO * useFontScale();
  return (
    <Text tone="secondaryText" style={[styles.value, { maxWidth }]}>
      {value}
    </Text>
  );
}

export function ValueRow({ value, ...rowProps }: RowProps & { value: string }): ReactElement {
  return (
    <View accessible>
      <Row {...rowProps}>
        <RowValue value={value} />
      </Row>
    </View>
  );
}

interface LinkRowProps extends RowProps {
  value?: string;
  onPress: () => unknown;
  /** False for a row that acts in place and opens nothing. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function LinkRow({
  value,
  onPress,
  hasChevron = true,
  isDisabled,
  ...rowProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      label={rowProps.label}
      aria-valuetext={value}
      accessibilityHint={rowProps.error ?? rowProps.detail}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <Row {...rowProps}>
        {value !== undefined && <RowValue value={value} />}
        {hasChevron && <Icon name="chevronRight" size={16} tone="secondaryText" />}
      </Row>
    </Touchable>
  );
}

/** A note about the row above it in a `Section`. */
export function RowNote({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="info" size={18} tone="secondaryText" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: ROW_PADDING,
  },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm - ROW_PADDING,
  },
  labels: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
  value: { flexShrink: 1, paddingVertical: SPACING.sm, textAlign: 'right' },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  message: { flex: 1 },
});
