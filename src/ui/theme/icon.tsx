import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ICON_PATHS, type IconName } from './icon-paths';
import type { Tone } from './text';
import { useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon is decoration: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill="none"
          stroke={theme[tone]}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
