import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildBreathLoop } from '../../../domain/breath/breath-steps';
import {
  FOCUS_MINUTES_RANGE,
  MEDITATE_MINUTES_RANGE,
  type BreathePreset,
  type Preset,
} from '../../../domain/presets/preset';
import type { PresetChanges } from '../../../domain/presets/preset-changes';
import { listBellOffsetsMin } from '../../../domain/sound/meditation-bells';
import { SECOND_MS } from '../../../domain/time/units';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { getBreathStepLabel } from '../../../text/breath/describe-breath';
import { Bloom } from '../../../ui/figures/bloom';
import { Dial } from '../../../ui/figures/dial';
import { MinutesDial } from '../../../ui/figures/minutes-dial';
import { clampValue } from '../../../ui/inputs/value-range';
import { useLayout } from '../../../ui/layout/use-layout';
import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext, Text } from '../../../ui/theme/text';
import { SPACING } from '../../../ui/theme/tokens';

// The header, the caption, four rows, the footer and the tabs.
const CONTROLS_HEIGHT = 468;
// "Save as preset" and the gap above it.
const SAVE_BUTTON_HEIGHT = 64;
const MIN_SIZE = 136;
const MAX_PHONE_SIZE = 300;
const MAX_TABLET_SIZE = 400;

interface FigureLayout {
  maxSize: number;
  /** In a tall window, the pane takes the spare height, so that the rows stay near Start. */
  minPaneHeight?: number;
}

function useFigureLayout(): FigureLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasSideRail, hasTwoPanes, isLandscapePhone } = useLayout();
  if (hasTwoPanes || isLandscapePhone) {
    return { maxSize: Math.min(width * 0.36, height * 0.6, MAX_TABLET_SIZE) };
  }
  // The tabs hide the bottom inset from their screens. It is about as high as the top inset.
  const spareHeight = height - 2 * insets.top - CONTROLS_HEIGHT;
  const sizeRange = { min: MIN_SIZE, max: hasSideRail ? MAX_TABLET_SIZE : MAX_PHONE_SIZE };
  return {
    maxSize: clampValue(spareHeight, sizeRange),
    minPaneHeight: Math.max(0, spareHeight - SAVE_BUTTON_HEIGHT),
  };
}

// The open ring stands for the first hour.
const OPEN_RING_MIN = 60;
const OPEN_RING_PROGRESS = 11 / 12;

interface SetupFigureProps {
  preset: Preset;
  onChange: (changes: PresetChanges) => unknown;
}

export function SetupFigure(props: SetupFigureProps): ReactElement {
  // In landscape, the rail, the form and the system's bars leave a small phone a narrow pane.
  const [paneWidth, setPaneWidth] = useState(Infinity);
  const { maxSize, minPaneHeight } = useFigureLayout();
  const size = clampValue(paneWidth - SPACING.sm, { min: MIN_SIZE, max: maxSize });
  return (
    <View
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
      style={[
        styles.pane,
        { minHeight: minPaneHeight },
        size < MAX_PHONE_SIZE && styles.compactPane,
      ]}
    >
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <ModeFigure {...props} size={size} />
      </MaxFontScaleContext>
    </View>
  );
}

function ModeFigure({ preset, size, onChange }: SetupFigureProps & { size: number }): ReactElement {
  switch (preset.mode) {
    case 'focus':
      if (preset.isOpenEnded) return <OpenRing size={size} />;
      return (
        <MinutesDial
          label={i18n.t('Work dial')}
          size={size}
          range={FOCUS_MINUTES_RANGE}
          value={preset.workMin}
          onChange={(workMin) => onChange({ workMin })}
        />
      );
    case 'meditate':
      if (preset.kind === 'open' || preset.durationMin === undefined)
        return <OpenRing size={size} markedMinutes={listBellOffsetsMin(preset, OPEN_RING_MIN)} />;
      return (
        <MinutesDial
          label={i18n.t('Length dial')}
          size={size}
          range={MEDITATE_MINUTES_RANGE}
          value={preset.durationMin}
          markedMinutes={listBellOffsetsMin(preset, MEDITATE_MINUTES_RANGE.max)}
          onChange={(durationMin) => onChange({ durationMin })}
        />
      );
    case 'breathe':
      return <PatternFigure preset={preset} size={size} />;
  }
}

interface OpenRingProps {
  size: number;
  markedMinutes?: number[];
}

function OpenRing({ size, markedMinutes = [] }: OpenRingProps): ReactElement {
  const progress = useSharedValue(OPEN_RING_PROGRESS);
  return (
    <Dial
      size={size}
      progress={progress}
      marks={markedMinutes.map((minute) => minute / OPEN_RING_MIN)}
    >
      <Text variant="display">
        {i18n.t(
          'Open (dial)',
          {},
          { message: 'Open', comment: 'One short word inside the dial: open-ended' },
        )}
      </Text>
    </Dial>
  );
}

const STEPS_HEIGHT = 50;
const CAUTION_HEIGHT = 22;

interface PatternFigureProps {
  preset: BreathePreset;
  size: number;
}

/** Shows the durations of one breath's steps, under an open bloom that takes the rest of `size`. */
function PatternFigure({ preset, size }: PatternFigureProps): ReactElement {
  const fullness = useSharedValue(1);
  const steps = buildBreathLoop(preset).steps.filter(({ breathIndex }) => breathIndex === 0);
  const textHeight = STEPS_HEIGHT + (preset.accelerates ? CAUTION_HEIGHT : 0);
  return (
    <View style={styles.figure}>
      <Bloom size={size - textHeight} fullness={fullness} />
      <View style={styles.steps}>
        {steps.map(({ kind, startMs, endMs }) => {
          const seconds = (endMs - startMs) / SECOND_MS;
          const label = getBreathStepLabel(kind);
          const duration = i18n.t('{seconds, plural, one {# second} other {# seconds}}', {
            seconds,
          });
          return (
            <View key={startMs} accessible aria-label={`${label} ${duration}`} style={styles.step}>
              <Text variant="title" isTabular style={styles.seconds}>
                {formatNumber(seconds)}
              </Text>
              <Text variant="caption">{label}</Text>
            </View>
          );
        })}
      </View>
      {preset.accelerates && (
        <Text variant="caption" tone="text" isCentered>
          {i18n.t(
            'Sit down for this one, and stop if you feel dizzy.',
            {},
            { comment: 'About a fast breathing pattern. One line of up to 50 characters' },
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -SPACING.xs,
  },
  // A low window has no room for the screen's gap above the caption.
  compactPane: { marginBottom: -SPACING.lg },
  figure: { alignItems: 'center', gap: SPACING.xs },
  steps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  step: { alignItems: 'center', minWidth: 52, paddingHorizontal: SPACING.sm },
  seconds: { fontWeight: '300' },
});
