import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { Bloom } from './bloom';

jest.useFakeTimers();

test.each([
  { isMotionReduced: false, expectedOpacity: 1 },
  { isMotionReduced: true, expectedOpacity: 0.25 },
])(
  'a closed bloom has opacity $expectedOpacity when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, expectedOpacity }) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);

    render(<Bloom size={200} fullness={makeMutable(0)} />);
    await act(() => Promise.resolve());
    act(() => jest.runOnlyPendingTimers());

    const bloom = screen.getByTestId('bloom', { includeHiddenElements: true });
    expect(getAnimatedStyle(bloom)).toMatchObject({ opacity: expectedOpacity });
  },
);
