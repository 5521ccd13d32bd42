import { useWindowDimensions } from 'react-native';

const MIN_SIDE_RAIL_WIDTH = 600;
const MIN_TWO_PANE_WIDTH = 840;

interface Layout {
  hasSideRail: boolean;
  hasTwoPanes: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { hasSideRail: width >= MIN_SIDE_RAIL_WIDTH, hasTwoPanes: width >= MIN_TWO_PANE_WIDTH };
}
