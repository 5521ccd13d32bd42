import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeUnlockedCount } from '../../domain/badges/badge-copy';
import { BADGE_GROUPS, type BadgeGroup } from '../../domain/badges/badge-definitions';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { HistoryLoadStatus } from '../history/history-load-status';
import { useHistoryStats } from '../history/use-history-stats';
import { StackScreen } from '../navigation/stack-screen';
import { BadgeDetail } from './badge-detail';
import { BadgeTile } from './badge-tile';

const GROUP_TITLES: Record<BadgeGroup, string> = {
  hours: 'Total hours',
  streak: 'Days in a row',
  mode: 'Focus, meditate and breathe',
  timeOfDay: 'Time of day',
};

const MIN_TILE_WIDTH = 112;
// Each count divides every group into full rows.
const COLUMN_COUNTS = [6, 4, 3, 2];

export function BadgesScreen(): ReactElement {
  const stats = useHistoryStats();
  return (
    <StackScreen
      title="Badges"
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
      {stats ? <BadgeGrid badges={stats.badges} /> : <HistoryLoadStatus />}
    </StackScreen>
  );
}

function BadgeGrid({ badges }: { badges: readonly Badge[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [selectedBadge, setSelectedBadge] = useState<Badge>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const columnCount =
    COLUMN_COUNTS.find((count) => count * MIN_TILE_WIDTH * fontScale <= width) ?? 1;
  const getGroupBadges = (group: BadgeGroup): Badge[] =>
    badges.filter((badge) => badge.group === group);

  function openBadge(badge: Badge): void {
    setSelectedBadge(badge);
    setIsSheetOpen(true);
  }

  return (
    <>
      <FlashList
        data={BADGE_GROUPS.flatMap((group) => [group, ...getGroupBadges(group)])}
        numColumns={columnCount}
        keyExtractor={(item) => (typeof item === 'string' ? item : String(item.id))}
        getItemType={(item) => typeof item}
        overrideItemLayout={(layout, item) => {
          layout.span = typeof item === 'string' ? columnCount : 1;
        }}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View accessible accessibilityRole="header" style={styles.heading}>
              <Text variant="label" style={styles.title}>
                {GROUP_TITLES[item]}
              </Text>
              <Text variant="secondary">{describeUnlockedCount(getGroupBadges(item))}</Text>
            </View>
          ) : (
            <BadgeTile badge={item} onPress={() => openBadge(item)} />
          )
        }
      />
      {selectedBadge && (
        <Sheet
          isOpen={isSheetOpen}
          title={selectedBadge.name}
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
});
