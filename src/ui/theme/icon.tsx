import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from './text';
import { useTheme } from './theme';

function buildCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const RING_PATH = buildCirclePath(12, 12, 9);
const TRAY_PATH = 'M4 15v3a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-3';
const EYE_PATH = `M2.5 12S6 5.5 12 5.5s9.5 6.5 9.5 6.5-3.5 6.5-9.5 6.5S2.5 12 2.5 12z${buildCirclePath(12, 12, 3)}`;
const CLOUD_PATH = 'M7.5 14.5a4 4 0 0 1-.4-8 5.2 5.2 0 0 1 10 1 3.5 3.5 0 0 1-.1 7z';
const SPEAKER_PATH = 'M3.5 9.5v5H7l5 4v-13l-5 4z';

/** SVG path data on a 24 × 24 grid, to be stroked and not filled. */
const ICON_PATHS = {
  focus: `${buildCirclePath(12, 13, 8)}M12 9v4l2.5 1.5M10 2h4`,
  meditate: 'M3 12h18a7.5 7.5 0 0 1-7.5 8h-3A7.5 7.5 0 0 1 3 12zM12.5 8.5l5-5',
  breathe: `${buildCirclePath(12, 8.5, 5.5)}${buildCirclePath(8, 15.3, 5.5)}${buildCirclePath(16, 15.3, 5.5)}`,
  history: 'M5 20v-6M9.7 20V8M14.3 20v-9M19 20V4',
  settings: `M3.5 7.5H6M11 7.5h9.5M3.5 16.5H13M18 16.5h2.5${buildCirclePath(8.5, 7.5, 2.5)}${buildCirclePath(15.5, 16.5, 2.5)}`,
  chevronLeft: 'M15 5l-7 7 7 7',
  chevronRight: 'M9 5l7 7-7 7',
  chevronUp: 'M5 15l7-7 7 7',
  chevronDown: 'M5 9l7 7 7-7',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  play: 'M8 5v14l11-7z',
  pause: 'M9 5v14M15 5v14',
  stop: 'M8 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2z',
  edit: 'M4 20l1-4.5L16 4.5a2.47 2.47 0 0 1 3.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  eye: EYE_PATH,
  eyeOff: `${EYE_PATH}M4 20L20 4`,
  cup: 'M4 10h13v5a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5zM17 11h1.5a2.5 2.5 0 0 1 0 5H17M8 4v3M13 4v3',
  undo: 'M8 5L4 9l4 4M4 9h10.5a5 5 0 0 1 0 10H10',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  search: `${buildCirclePath(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  mixer: 'M4 10.5v3M8 7v10M12 4v16M16 8v8M20 10.5v3',
  bell: 'M4.5 17c1-1.5 1.5-3 1.5-7a6 6 0 0 1 12 0c0 4 .5 5.5 1.5 7zM10 20.5h4',
  volume: `${SPEAKER_PATH}M15.5 9.5a4 4 0 0 1 0 5M18.5 7a8 8 0 0 1 0 10`,
  mute: `${SPEAKER_PATH}M16 9.5l5 5M21 9.5l-5 5`,
  rain: `${CLOUD_PATH}M8.5 17.5l-1 3M12.5 17.5l-1 3M16.5 17.5l-1 3`,
  surf: [7, 12, 17].map((y) => `M3 ${y}q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0`).join(''),
  thunder: `${CLOUD_PATH}M12.5 14.5l-2 3.5h3.5l-2 3.5`,
  wind: 'M3 9h8.5A2.5 2.5 0 1 0 9.2 5.5M3 12.5h15a2.75 2.75 0 1 0-2.5-3.9M3 16h10.5a2.5 2.5 0 1 1-2.3 3.5',
  white: 'M4 7v11M8 7v11M12 7v11M16 7v11M20 7v11',
  pink: 'M4 6v12M8 7.5V18M12 9v9M16 10.5V18M20 12v6',
  brown: 'M4 5v13M8 9.5V18M12 13v5M16 15.5V18M20 17.5v.5',
  headphones: 'M4 14v-2a8 8 0 0 1 16 0v2M4 14h4v6H6a2 2 0 0 1-2-2zM20 14h-4v6h2a2 2 0 0 0 2-2z',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  badge: `${buildCirclePath(12, 9, 6)}M8.5 14L7.5 21l4.5-2.5 4.5 2.5-1-7`,
  label:
    'M4 5a1 1 0 0 1 1-1h6.5l8.4 8.4a1.5 1.5 0 0 1 0 2.1l-5.4 5.4a1.5 1.5 0 0 1-2.1 0L4 11.5zM8.5 8.4v.2',
  export: `${TRAY_PATH}M12 15V4M8 8l4-4 4 4`,
  import: `${TRAY_PATH}M12 4v11M8 11l4 4 4-4`,
  file: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4',
  backup: 'M12 3l7.5 3v5.5c0 4.5-3 8-7.5 9.5-4.5-1.5-7.5-5-7.5-9.5V6zM9 12l2 2 4-4',
  lock: 'M7 11h10a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2zM8 11V8a4 4 0 0 1 8 0v3',
  info: `${RING_PATH}M12 11v5.5M12 7.7v.1`,
  alert: `${RING_PATH}M12 7.5V13M12 16.2v.1`,
};

export type IconName = keyof typeof ICON_PATHS;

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
