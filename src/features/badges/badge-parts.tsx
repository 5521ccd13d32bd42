import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import type { BadgeMetric } from '../../domain/badges/badge-definitions';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { i18n } from '../../i18n/i18n';
import { getBadgeName } from '../../text/badges/badge-names';
import { describeBadge, describeBadgeProgress } from '../../text/badges/describe-badge';
import { formatDay } from '../../text/time/format-day';
import { useTheme } from '../../ui/theme/theme';
import type { AccentName } from '../../ui/theme/tokens';
import { getBadgeDrawing } from './icons/badge-drawings';

interface BadgeCopy {
  name: string;
  description: string;
  /** The unlock date, or the progress. */
  shortStatus: string;
  status: string;
}

export function useBadgeCopy(badge: Badge): BadgeCopy {
  const { uses24HourClock } = useLocale();
  const { badgeCopyVariant } = useValue('flags');
  const { streakHidden } = useValue('settings');
  const name = getBadgeName(badge);
  const description = describeBadge(badge, badgeCopyVariant, uses24HourClock);
  if (badge.unlockedDay !== undefined) {
    const date = formatDay(badge.unlockedDay, 'date');
    return { name, description, shortStatus: date, status: i18n.t('Unlocked {date}', { date }) };
  }
  if (streakHidden && badge.metric === 'streak') {
    const status = i18n.t('Locked', {}, { comment: 'A badge that is not earned yet' });
    return { name, description, shortStatus: status, status };
  }
  const progress = describeBadgeProgress(badge);
  const status =
    badge.metric === 'streak'
      ? i18n.t('Locked. Current streak: {progress}', { progress })
      : i18n.t('Locked. So far: {progress}', { progress });
  return { name, description, shortStatus: progress, status };
}

const RING_RADIUS = 30;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
// The share of the line color in the fill of a shape.
const SHAPE_TINT_RATIO = 0.22;

const METRIC_ACCENTS: Record<BadgeMetric, AccentName> = {
  hours: 'breathe',
  streak: 'meditate',
  focus: 'focus',
  meditate: 'meditate',
  breathe: 'breathe',
  dawn: 'focus',
  morning: 'focus',
  midday: 'breathe',
  afternoon: 'breathe',
  evening: 'meditate',
  night: 'meditate',
};

/** An unlocked badge is a filled disc. A locked one is an outline whose ring shows the progress. */
export function Medallion({ badge, size }: { badge: Badge; size: number }): ReactElement {
  const theme = useTheme();
  const { lines = [], shapes = [] } = getBadgeDrawing(badge);
  const isUnlocked = badge.unlockedAt !== undefined;
  const accent = theme.accents[METRIC_ACCENTS[badge.metric]];
  const lineColor = isUnlocked ? theme.onAccent : theme.outline;
  const shapeColor = isUnlocked ? scaleLinear([accent, lineColor])(SHAPE_TINT_RATIO) : theme.fill;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-32 -32 64 64">
        <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          {isUnlocked ? (
            <>
              <Circle r={RING_RADIUS + 1} fill={accent} />
              <Circle r={RING_RADIUS - 2.5} stroke={shapeColor} strokeWidth={1} />
            </>
          ) : (
            <Circle r={RING_RADIUS} stroke={theme.border} />
          )}
          {!isUnlocked && badge.progress > 0 && (
            <Circle
              r={RING_RADIUS}
              stroke={accent}
              strokeWidth={2}
              strokeDasharray={[(RING_LENGTH * badge.progress) / badge.threshold, RING_LENGTH]}
              transform="rotate(-90)"
            />
          )}
          <Path d={lines.join(' ')} stroke={lineColor} />
          {shapes.map((shape, shapeIndex) => (
            <Path key={shapeIndex} d={shape} fill={shapeColor} stroke={lineColor} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
