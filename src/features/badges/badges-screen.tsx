import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeUnlockedCount } from '../../domain/badges/badge-copy';
import type { BadgeMetric } from '../../domain/badges/badge-definitions';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { Touchable } from '../../ui/inputs/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Sheet } from '../../ui/overlays/sheet';
import { Text, useFontScale } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useHistoryStats } from '../history/history-hooks';
import { HistoryLoadStatus } from '../history/history-states';
import { StackScreen } from '../navigation/stack-screen';
import { Medallion, useBadgeCopy } from './badge-parts';

const SECTIONS: { title: string; metrics: BadgeMetric[] }[] = [
  { title: 'Total hours', metrics: ['hours'] },
  { title: 'Days in a row', metrics: ['streak'] },
  { title: 'Focus sessions', metrics: ['focus'] },
  { title: 'Meditations', metrics: ['meditate'] },
  { title: 'Breathing sessions', metrics: ['breathe'] },
  { title: 'Time of day', metrics: ['dawn', 'morning', 'midday', 'afternoon', 'evening', 'night'] },
];

type BadgeListItem =
  { type: 'heading'; title: string; badges: Badge[] } | { type: 'badge'; badge: Badge };

const MIN_TILE_WIDTH = 104;
// Each count divides every section into full rows.
const COLUMN_COUNTS = [6, 4, 3, 2];

function buildBadgeList(allBadges: readonly Badge[]): BadgeListItem[] {
  return SECTIONS.flatMap(({ title, metrics }): BadgeListItem[] => {
    const badges = allBadges.filter(({ metric }) => metrics.includes(metric));
    const tiles = badges.map((badge): BadgeListItem => ({ type: 'badge', badge }));
    return [{ type: 'heading', title, badges }, ...tiles];
  });
}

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
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const fontScale = useFontScale();
  const [selectedBadge, setSelectedBadge] = useState<Badge>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const columnCount =
    COLUMN_COUNTS.find((count) => count * MIN_TILE_WIDTH * fontScale <= width) ?? 1;

  function openBadge(badge: Badge): void {
    setSelectedBadge(badge);
    setIsSheetOpen(true);
  }

  return (
    <>
      <FlashList
        data={buildBadgeList(badges)}
        numColumns={columnCount}
        keyExtractor={(item) => (item.type === 'heading' ? item.title : String(item.badge.id))}
        getItemType={(item) => item.type}
        overrideItemLayout={(layout, item) => {
          layout.span = item.type === 'heading' ? columnCount : 1;
        }}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <View accessible accessibilityRole="header" style={styles.heading}>
              <Text variant="label" style={styles.title}>
                {item.title}
              </Text>
              <Text variant="secondary">{describeUnlockedCount(item.badges)}</Text>
            </View>
          ) : (
            <BadgeTile badge={item.badge} onPress={() => openBadge(item.badge)} />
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

function BadgeTile({ badge, onPress }: { badge: Badge; onPress: () => void }): ReactElement {
  const { description, shortStatus, status } = useBadgeCopy(badge);
  const { hasTwoPanes } = useLayout();
  return (
    <Touchable
      label={`${badge.name}. ${description} ${status}`}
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
        {badge.name}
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
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.xs, fontWeight: '500' },
  detail: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
