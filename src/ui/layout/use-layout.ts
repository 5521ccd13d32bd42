import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_LANDSCAPE_PHONE_WIDTH = 560;
const MIN_SIDE_RAIL_WIDTH = 600;
const MIN_TWO_PANE_WIDTH = 840;
const MIN_REGULAR_HEIGHT = 480;

interface Layout {
  hasSideRail: boolean;
  /** Two forms or lists fit side by side. */
  hasTwoPanes: boolean;
  /** The window is so low that a figure above the content would fill it. */
  isLandscapePhone: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isLandscapePhone = width >= MIN_LANDSCAPE_PHONE_WIDTH && height < MIN_REGULAR_HEIGHT;
  return {
    hasSideRail: width >= MIN_SIDE_RAIL_WIDTH || isLandscapePhone,
    hasTwoPanes: width >= MIN_TWO_PANE_WIDTH,
    isLandscapePhone,
  };
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A phone in landscape has no room for a field between pinned buttons and the keyboard. */
export function useShouldHideButtons(): boolean {
  const { isLandscapePhone } = useLayout();
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible()) && isLandscapePhone;
}
