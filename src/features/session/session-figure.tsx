import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '../../ui/layout/use-layout';
import { SessionBloom } from './breath-figure';
import { SessionDial } from './session-dial';
import type { PhaseProps } from './use-progress';

const MIN_FIGURE_SIZE = 64;
const MAX_FIGURE_SIZE = 480;

// The figure's maximum size, as fractions of the window's width and height.
const ONE_PANE_RATIOS = { width: 0.86, height: 0.45 };
const TWO_PANE_RATIOS = { width: 0.38, height: 0.8 };

/** The dial or the bloom. It shrinks to the height that banners and large text leave. */
export function SessionFigure({ session, phase, activity }: PhaseProps): ReactElement {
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
          <SessionDial session={session} phase={phase} activity={activity} size={size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, height: MIN_FIGURE_SIZE },
  figure: { alignItems: 'center', justifyContent: 'center' },
});
