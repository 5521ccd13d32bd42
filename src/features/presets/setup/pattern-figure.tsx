import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BREATH_STEP_LABELS, buildBreathLoop } from '../../../domain/breath/breath-steps';
import type { BreathePreset } from '../../../domain/presets/preset';
import { formatCount } from '../../../domain/text/format-text';
import { SECOND_MS } from '../../../domain/time/units';
import { Bloom } from '../../../ui/figures/bloom';
import { Text } from '../../../ui/theme/text';
import { SPACING } from '../../../ui/theme/tokens';

const STEPS_HEIGHT = 58;

interface PatternFigureProps {
  preset: BreathePreset;
  size: number;
}

/** Shows the `Bloom` figure at full size, above the durations of one breath's steps. */
export function PatternFigure({ preset, size }: PatternFigureProps): ReactElement {
  const fullness = useSharedValue(1);
  const steps = buildBreathLoop(preset).steps.filter(({ breathIndex }) => breathIndex === 0);
  return (
    <View style={styles.figure}>
      <Bloom size={size - STEPS_HEIGHT} fullness={fullness} />
      <View style={styles.steps}>
        {steps.map(({ kind, startMs, endMs }) => {
          const seconds = (endMs - startMs) / SECOND_MS;
          const label = BREATH_STEP_LABELS[kind];
          return (
            <View
              key={startMs}
              accessible
              aria-label={`${label} ${formatCount(seconds, 'second')}`}
              style={styles.step}
            >
              <Text variant="title" isTabular style={styles.seconds}>
                {seconds}
              </Text>
              <Text variant="caption">{label}</Text>
            </View>
          );
        })}
      </View>
      {preset.accelerates && (
        <Text variant="secondary" tone="text" isCentered style={styles.caution}>
          Sit down for this one, and stop if you feel dizzy.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: SPACING.md },
  steps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  step: { alignItems: 'center', minWidth: 64, paddingHorizontal: SPACING.sm },
  caution: { paddingHorizontal: SPACING.sm },
  seconds: { fontWeight: '300' },
});
