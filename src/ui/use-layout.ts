import { useWindowDimensions } from 'react-native';

const MIN_SIDE_RAIL_WIDTH = 600;
const MIN_TWO_PANE_WIDTH = 840;
const MIN_REGULAR_HEIGHT = 480;

interface Layout {
  hasSideRail: boolean;
  hasTwoPanes: boolean;
  /** True for a phone in landscape. */
  hasCompactHeight: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const hasSideRail = width >= MIN_SIDE_RAIL_WIDTH;
  const hasCompactHeight = height < MIN_REGULAR_HEIGHT;
  // At a compact height, a figure above the content would fill the window.
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH || (hasSideRail && hasCompactHeight);
  return { hasSideRail, hasTwoPanes, hasCompactHeight };
}
