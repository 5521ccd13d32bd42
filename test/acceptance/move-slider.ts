import { fireEvent, screen } from 'expo-router/testing-library';

import { runAndFlush } from '../harness/render-app';

export function moveSlider(
  label: string,
  eventName: 'valueChange' | 'slidingComplete',
  value: number,
) {
  const slider = screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
  return runAndFlush(() => fireEvent(slider, eventName, value));
}
