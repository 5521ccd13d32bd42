import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { HOUR_MS } from '../../domain/time/units';
import { Dial } from '../../ui/figures/dial';
import { getDialFontSize } from '../../ui/figures/dial-geometry';
import { useLayout } from '../../ui/layout/use-layout';
import { SessionBloom } from './breath-figure';
import { SessionTime } from './session-time';
import { useAnimatedElapsedMs, type PhaseProps } from './use-progress';

const MIN_FIGURE_SIZE = 64;
const MAX_FIGURE_SIZE = 480;

// The figure's maximum size, as fractions of the window's width and height.
const ONE_PANE_RATIOS = { width: 0.86, height: 0.45 };
const TWO_PANE_RATIOS = { width: 0.38, height: 0.8 };

/** The dial or the bloom. It shrinks to the height that banners and large text leave. */
export function SessionFigure({ session, phase }: PhaseProps): ReactElement {
  const { preset } = session;
  const { width, height } = useWindowDimensions();
  const ratios = useLayout().isLandscapePhone ? TWO_PANE_RATIOS : ONE_PANE_RATIOS;
  const maxSize = Math.min(width * ratios.width, height * ratios.height, MAX_FIGURE_SIZE);
  const [size, setSize] = useState(maxSize);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(Math.max(nativeEvent.layout.height, MIN_FIGURE_SIZE))}
      style={[styles.frame, { width: maxSize, maxHeight: maxSize }]}
    >
      {/* The absolute position keeps the figure's size out of the layout that measures it. */}
      <View style={[StyleSheet.absoluteFill, styles.figure]}>
        {preset.mode === 'breathe' ? (
          <SessionBloom session={session} pattern={preset} size={size} />
        ) : (
          <SessionDial session={session} phase={phase} size={size} />
        )}
      </View>
    </View>
  );
}

// The arc is redrawn only when it has moved by one step, which is less than a pixel.
const ARC_STEP_COUNT = 3000;
const FONT_TO_RING_RATIO = { withHours: 0.2, withoutHours: 0.28 };
// The time would be unreadable inside a smaller ring, so it is shown alone.
const MIN_DIAL_SIZE = 136;
const RINGLESS_FONT_SIZE = 52;

interface SessionDialProps extends PhaseProps {
  size: number;
}

/** The ring empties over a countdown, and fills once an hour in an `open` phase. */
function SessionDial({ session, phase, size }: SessionDialProps): ReactElement {
  const { startMs, durationMs, end } = phase;
  const elapsedMs = useAnimatedElapsedMs(session);
  const arcFraction = useDerivedValue(() => {
    const phaseElapsedMs = Math.min(Math.max(elapsedMs.get() - startMs, 0), durationMs);
    const fraction =
      end === 'open' ? (phaseElapsedMs % HOUR_MS) / HOUR_MS : 1 - phaseElapsedMs / durationMs;
    return Math.round(fraction * ARC_STEP_COUNT) / ARC_STEP_COUNT;
  });
  const fontRatio = FONT_TO_RING_RATIO[durationMs >= HOUR_MS ? 'withHours' : 'withoutHours'];
  const fontSize = getDialFontSize(size, fontRatio);

  if (size < MIN_DIAL_SIZE) {
    return (
      <SessionTime session={session} variant="timer" style={{ fontSize: RINGLESS_FONT_SIZE }} />
    );
  }
  return (
    <Dial size={size} progress={arcFraction}>
      <SessionTime session={session} variant="timer" style={{ fontSize }} />
    </Dial>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, height: MIN_FIGURE_SIZE },
  figure: { alignItems: 'center', justifyContent: 'center' },
});
