import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const TEACUP_PATH =
  'M56 42h42v8a21 21 0 0 1-42 0zM98 46h4a7 7 0 0 1 0 14h-6M52 76h50M69 18c-5 6 5 10 0 16M85 18c-5 6 5 10 0 16';

/** A still picture in place of the video of `FakeAds`. */
export function SampleAdVideo(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 90">
      <Rect width={160} height={90} fill="#35523F" />
      <Path d={TEACUP_PATH} fill="none" stroke="#F1E9D2" strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
