import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ActiveSession } from '../../domain/session/active-session';
import type { Phase } from '../../domain/session/timeline';
import { useLayout } from '../../ui/layout/use-layout';
import { SessionBloom } from './session-bloom';
import { SessionDial } from './session-dial';

const MIN_SIZE = 64;
const MAX_SIZE = 480;

// The figure's maximum size, as fractions of the window's width and height.
const ONE_PANE_RATIOS = { width: 0.86, height: 0.45 };
const TWO_PANE_RATIOS = { width: 0.38, height: 0.8 };

interface SessionFigureProps {
  session: ActiveSession;
  phase: Phase;
}

/** The dial or the bloom. It shrinks to the height that banners and large text leave. */
export function SessionFigure({ session, phase }: SessionFigureProps): ReactElement {
  const { preset } = session;
  const { width, height } = useWindowDimensions();
  const ratios = useLayout().isLandscapePhone ? TWO_PANE_RATIOS : ONE_PANE_RATIOS;
  const maxSize = Math.min(width * ratios.width, height * ratios.height, MAX_SIZE);
  const [size, setSize] = useState(maxSize);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(Math.max(nativeEvent.layout.height, MIN_SIZE))}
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

const styles = StyleSheet.create({
  frame: { flexGrow: 1, height: MIN_SIZE },
  figure: { alignItems: 'center', justifyContent: 'center' },
});
