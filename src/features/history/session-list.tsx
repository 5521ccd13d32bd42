import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { formatRelativeDay } from '../../domain/history/format-day';
import { formatTotalDuration } from '../../domain/history/format-total-duration';
import type { DayIndex } from '../../domain/history/local-day';
import {
  buildSessionList,
  type DayHeading,
  type ModeFilter,
} from '../../domain/history/session-list';
import { MODE_LABELS, MODE_OPTIONS } from '../../domain/session/mode';
import { EmptyState } from '../../ui/empty-state';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { AccentProvider, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { SessionRow } from './session-row';

// FlashList keeps a layout for every item, so it receives a long history one page at a time.
const PAGE_ITEM_COUNT = 60;

const FILTER_OPTIONS: Option<ModeFilter>[] = [{ value: 'all', label: 'All' }, ...MODE_OPTIONS];

interface SessionListProps {
  stats: HistoryStats;
  today: DayIndex;
  /** Scrolls with the list, above the filter. */
  header?: ReactElement;
  onDelete: (sessionId: string) => Promise<boolean>;
}

export function SessionList({
  stats: { sessions, dayStartHour },
  today,
  header,
  onDelete,
}: SessionListProps): ReactElement {
  const [modeFilter, setModeFilter] = useState<ModeFilter>('all');
  const items = useMemo(
    () => buildSessionList(sessions, modeFilter, dayStartHour),
    [sessions, modeFilter, dayStartHour],
  );
  const [itemCount, setItemCount] = useState(PAGE_ITEM_COUNT);
  const pagedItems = useMemo(() => items.slice(0, itemCount), [items, itemCount]);
  const isFocused = useIsFocused();

  return (
    <FlashList
      data={pagedItems}
      // A hidden list can measure its rows as empty, and would then ask for every page.
      onEndReached={isFocused ? () => setItemCount(pagedItems.length + PAGE_ITEM_COUNT) : undefined}
      onEndReachedThreshold={2}
      keyExtractor={(item) => (item.type === 'day' ? String(item.day) : item.session.id)}
      getItemType={(item) => item.type}
      // Following a visible row would scroll the filter away when the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.filter}>
            <Text variant="label" accessibilityRole="header" style={styles.title}>
              Sessions
            </Text>
            <SegmentedControl
              label="Filter by mode"
              options={FILTER_OPTIONS}
              value={modeFilter}
              onChange={setModeFilter}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        modeFilter === 'all' ? undefined : (
          <EmptyState
            icon={modeFilter}
            title="None in this mode"
            message={`Start a session from the ${MODE_LABELS[modeFilter]} tab.`}
          />
        )
      }
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeadingRow heading={item} today={today} />
        ) : (
          <AccentProvider name={item.session.mode}>
            <SessionRow session={item.session} onDelete={onDelete} />
          </AccentProvider>
        )
      }
    />
  );
}

function DayHeadingRow({ heading, today }: { heading: DayHeading; today: DayIndex }): ReactElement {
  const theme = useTheme();
  return (
    <View accessible accessibilityRole="header" style={[styles.day, { borderColor: theme.border }]}>
      <Text variant="caption" style={styles.dayLabel}>
        {formatRelativeDay(heading.day, today)}
      </Text>
      <Text variant="caption">{formatTotalDuration(heading.completedSec)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  filter: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  title: { paddingLeft: SPACING.xs },
  day: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg + SPACING.xs,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  dayLabel: { flex: 1, fontWeight: '600' },
});
