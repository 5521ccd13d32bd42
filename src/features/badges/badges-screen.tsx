import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HistoryStats } from '../../application/history/history-stats';
import { useValue } from '../../application/react/hooks';
import {
  applyCurrentStreak,
  getGroupName,
  groupBadges,
  listLatestBadges,
  listNextBadges,
  omitHiddenBadges,
  type BadgeGroupName,
} from '../../domain/badges/badge-highlights';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { getCurrentStreak } from '../../domain/history/streak';
import { i18n } from '../../i18n/i18n';
import { getBadgeName } from '../../text/badges/badge-names';
import { describeUnlockedCount } from '../../text/badges/describe-badge';
import { Touchable } from '../../ui/inputs/touchable';
import { Divider, Section } from '../../ui/layout/section';
import { useLayout } from '../../ui/layout/use-layout';
import { Sheet } from '../../ui/overlays/sheet';
import { Text, useFontScale } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useHistoryStats, useToday } from '../history/history-hooks';
import { HistoryLoadStatus } from '../history/history-states';
import { StackScreen } from '../navigation/stack-screen';
import { Medallion, useBadgeCopy } from './badge-parts';

const GROUP_TITLES: Record<BadgeGroupName, () => string> = {
  hours: () => i18n.t('Total hours'),
  streak: () => i18n.t('Days in a row'),
  focus: () => i18n.t('Focus sessions'),
  meditate: () => i18n.t('Meditations'),
  breathe: () => i18n.t('Breathing sessions'),
  timeOfDay: () => i18n.t('Time of day'),
};

type BadgeListItem = { key: string } & (
  | { type: 'heading'; title: string; countText?: string }
  | { type: 'badge'; badge: Badge }
  | { type: 'next'; badges: Badge[] }
);

const MIN_TILE_WIDTH = 104;
// Each count divides every group into full rows.
const COLUMN_COUNTS = [6, 4, 3, 2];

function buildTileItems(title: string, badges: Badge[], countText?: string): BadgeListItem[] {
  if (badges.length === 0) return [];
  return [
    { type: 'heading', key: title, title, countText },
    ...badges.map((badge): BadgeListItem => ({
      type: 'badge',
      key: `${title} ${badge.id}`,
      badge,
    })),
  ];
}

function buildNextItems(badges: Badge[]): BadgeListItem[] {
  if (badges.length === 0) return [];
  return [
    {
      type: 'heading',
      key: 'next-heading',
      title: i18n.t('Next (badges)', {}, { message: 'Next' }),
    },
    { type: 'next', key: 'next-badges', badges },
  ];
}

/** Returns one row of the latest badges, the next badge of each group, and then all groups. */
function useBadgeList(stats: HistoryStats, columnCount: number): BadgeListItem[] {
  const { streakHidden } = useValue('settings');
  const currentStreak = getCurrentStreak(stats.dailySeconds, useToday());
  const badges = applyCurrentStreak(stats.badges, streakHidden ? 0 : currentStreak);
  const shownBadges = omitHiddenBadges(badges, streakHidden);
  return [
    ...buildTileItems(
      i18n.t('Latest', {}, { comment: 'A heading: the badges that were earned last' }),
      listLatestBadges(shownBadges).slice(0, columnCount),
    ),
    ...buildNextItems(listNextBadges(shownBadges)),
    ...groupBadges(badges).flatMap((group) =>
      buildTileItems(GROUP_TITLES[group.name](), group.badges, describeUnlockedCount(group.badges)),
    ),
  ];
}

export function BadgesScreen(): ReactElement {
  const stats = useHistoryStats();
  return (
    <StackScreen
      title={i18n.t('Badges')}
      headerAction={
        stats && (
          <Text variant="secondary" style={styles.total}>
            {describeUnlockedCount(stats.badges)}
          </Text>
        )
      }
      isScrollable={!stats}
      isWide
    >
      {stats ? <BadgeGrid stats={stats} /> : <HistoryLoadStatus />}
    </StackScreen>
  );
}

function BadgeGrid({ stats }: { stats: HistoryStats }): ReactElement {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const fontScale = useFontScale();
  const [selectedBadge, setSelectedBadge] = useState<Badge>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const columnCount =
    COLUMN_COUNTS.find((count) => count * MIN_TILE_WIDTH * fontScale <= width) ?? 1;
  const items = useBadgeList(stats, columnCount);

  function openBadge(badge: Badge): void {
    setSelectedBadge(badge);
    setIsSheetOpen(true);
  }

  function renderItem({ item }: { item: BadgeListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View accessible accessibilityRole="header" style={styles.heading}>
            <Text variant="label" style={styles.title}>
              {item.title}
            </Text>
            <Text variant="secondary">{item.countText}</Text>
          </View>
        );
      case 'badge':
        return <BadgeTile badge={item.badge} onPress={() => openBadge(item.badge)} />;
      case 'next':
        return (
          <View style={styles.next}>
            <Section>
              {item.badges.map((badge) => (
                <NextBadgeRow key={badge.id} badge={badge} onPress={() => openBadge(badge)} />
              ))}
            </Section>
          </View>
        );
    }
  }

  return (
    <>
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        overrideItemLayout={(layout, item) => {
          layout.span = item.type === 'badge' ? 1 : columnCount;
        }}
        contentContainerStyle={styles.grid}
        renderItem={renderItem}
      />
      {selectedBadge && (
        <Sheet
          isOpen={isSheetOpen}
          title={getBadgeName(selectedBadge)}
          onClose={() => setIsSheetOpen(false)}
        >
          <BadgeDetail badge={selectedBadge} />
        </Sheet>
      )}
    </>
  );
}

interface BadgeButtonProps {
  badge: Badge;
  onPress: () => void;
}

function NextBadgeRow({ badge, onPress }: BadgeButtonProps): ReactElement {
  const { name, description, shortStatus } = useBadgeCopy(badge);
  return (
    <Touchable
      label={i18n.t('Next: {name}. {description} {shortStatus}', {
        name,
        description,
        shortStatus,
      })}
      onPress={onPress}
    >
      <Divider />
      <View style={styles.nextRow}>
        <Medallion badge={badge} size={44} />
        <View style={styles.nextTexts}>
          <View>
            <Text>{name}</Text>
            <Text variant="caption">{GROUP_TITLES[getGroupName(badge)]()}</Text>
          </View>
          <Text variant="secondary" isTabular>
            {shortStatus}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

function BadgeTile({ badge, onPress }: BadgeButtonProps): ReactElement {
  const { name, description, shortStatus, status } = useBadgeCopy(badge);
  const { hasTwoPanes } = useLayout();
  return (
    <Touchable
      label={i18n.t('{name}. {description} {status}', { name, description, status })}
      onPress={onPress}
      style={styles.tile}
    >
      <Medallion badge={badge} size={hasTwoPanes ? 96 : 76} />
      <Text
        variant="secondary"
        tone={badge.unlockedAt ? 'text' : 'secondaryText'}
        isCentered
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" isCentered>
        {shortStatus}
      </Text>
    </Touchable>
  );
}

function BadgeDetail({ badge }: { badge: Badge }): ReactElement {
  const { description, status } = useBadgeCopy(badge);
  return (
    <View style={styles.detail}>
      <Medallion badge={badge} size={160} />
      <Text isCentered>{description}</Text>
      <Text variant="secondary" isCentered>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.md },
  grid: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  next: { padding: SPACING.sm },
  nextRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  nextTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.xs, fontWeight: '500' },
  detail: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
