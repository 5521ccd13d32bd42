import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useApplication,
  useObservable,
  useSelector,
  useValue,
} from '../../../application/react/hooks';
import { useClock, useLocale } from '../../../application/react/system';
import type { Preset } from '../../../domain/presets/preset';
import { SECOND_MS } from '../../../domain/time/units';
import { describePlan } from '../../../text/presets/describe-plan';
import { MAX_FIXED_FONT_SCALE, Text, useFontScale } from '../../../ui/theme/text';
import { SIZES, SPACING } from '../../../ui/theme/tokens';
import { GoalLine } from '../../history/daily-goal';
import { ModeLabelChip } from '../../history/labels/label-controls';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const MIN_LABEL_WIDTH = 108;

/** Stands above a mode's rows, with what Start commits to, the daily goal and the label. */
export function SetupCaption({ preset }: { preset: Preset }): ReactElement {
  const hasLabel = useValue('selectedLabels')[preset.mode] !== undefined;
  const isTextLarge = useFontScale() > MAX_FIXED_FONT_SCALE;
  return (
    <View style={[styles.caption, hasLabel && isTextLarge && styles.wrappedCaption]}>
      <View style={styles.lines}>
        <PlanLine preset={preset} />
        <GoalLine mode={preset.mode} />
      </View>
      <View
        style={[styles.label, hasLabel && { minWidth: isTextLarge ? '100%' : MIN_LABEL_WIDTH }]}
      >
        <ModeLabelChip mode={preset.mode} />
      </View>
    </View>
  );
}

function PlanLine({ preset }: { preset: Preset }): ReactElement {
  const clock = useClock();
  const { uses24HourClock } = useLocale();
  const isFocused = useIsFocused();
  const isVisible = useObservable(useApplication().isForeground) && isFocused;
  const [refreshCount, refreshText] = useReducer((count: number) => count + 1, 0);
  const text = useSelector((_, nowMs) =>
    describePlan(preset, { nowMs, timeZone: clock, uses24HourClock }),
  );

  useEffect(
    () => (isVisible ? clock.startTimer(REFRESH_INTERVAL_MS, refreshText) : undefined),
    [clock, isVisible, refreshCount],
  );

  return (
    <Text variant="secondary" isTabular>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    // The label's touch target is taller than its chip, and replaces most of the screen's gap.
    marginBottom: -SPACING.md,
  },
  wrappedCaption: { flexWrap: 'wrap' },
  lines: { flexShrink: 1, alignItems: 'flex-start' },
  label: { flex: 1, minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
