import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../ui/use-layout';

const MAX_FIGURE_SIZE = 480;

// The largest parts of the window's width and height that the figure takes.
const ONE_PANE_RATIOS = { width: 0.86, height: 0.45 };
const TWO_PANE_RATIOS = { width: 0.42, height: 0.8 };

export function useSessionFigureSize(): number {
  const { width, height } = useWindowDimensions();
  const ratios = useLayout().hasTwoPanes ? TWO_PANE_RATIOS : ONE_PANE_RATIOS;
  return Math.min(width * ratios.width, height * ratios.height, MAX_FIGURE_SIZE);
}
