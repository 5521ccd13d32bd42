import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HistoryStats } from '../../application/history/history-stats';
import { useValue } from '../../application/react/hooks';
import {
  applyCurrentStreak,
  groupBadges,
  listLatestBadges,
  listNextBadges,
  omitHiddenBadges,
} from '../../domain/badges/badge-highlights';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { getCurrentStreak } from '../../domain/history/streak';
import { i18n } from '../../i18n/i18n';
import { getBadgeName } from '../../text/badges/badge-names';
import { describeUnlockedCount, getBadgeGroupTitle } from '../../text/badges/describe-badge';
import { Section } from '../../ui/layout/section';
import { Sheet } from '../../ui/overlays/sheet';
import { Text, useFontScale } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useHistoryStats, useToday } from '../history/history-hooks';
import { HistoryLoadStatus } from '../history/history-states';
import { StackScreen } from '../navigation/stack-screen';
import { BadgeDetail, BadgeTile, NextBadgeRow } from './badge-views';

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
      buildTileItems(
        getBadgeGroupTitle(group.name),
        group.badges,
        describeUnlockedCount(group.badges),
      ),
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
});
