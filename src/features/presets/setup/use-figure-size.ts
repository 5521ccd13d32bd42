import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../../ui/inputs/value-range';
import { useLayout } from '../../../ui/layout/use-layout';

// The header, three and a half rows, the footer and the tabs. The half row shows that more follows.
const CONTROLS_HEIGHT = 420;
const ONE_PANE_RANGE = { min: 196, max: 300 };
const MAX_TWO_PANE_SIZE = 400;

export function useFigureSize(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasTwoPanes, isLandscapePhone } = useLayout();
  if (hasTwoPanes || isLandscapePhone) {
    return Math.min(width * 0.36, height * 0.6, MAX_TWO_PANE_SIZE);
  }
  // The tabs hide the bottom inset from their screens. It is about as high as the top inset.
  return clampValue(height - 2 * insets.top - CONTROLS_HEIGHT, ONE_PANE_RANGE);
}
