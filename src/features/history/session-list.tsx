import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { formatRelativeDay } from '../../domain/history/format-day';
import type { DayIndex } from '../../domain/history/local-day';
import {
  buildSessionList,
  type DayHeading,
  type SessionFilter,
  type SessionListItem,
} from '../../domain/history/session-list';
import { formatTotalDuration } from '../../domain/time/format-duration';
import { Text } from '../../ui/theme/text';
import { AccentProvider, useTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { NoMatchingSessions } from './history-states';
import { SessionFilters } from './session-filters';
import { SessionRow } from './session-row';

// FlashList keeps a layout for every item, so it receives a long history one page at a time.
const PAGE_ITEM_COUNT = 60;

export interface SessionListHandle {
  /** Lists every mode from `day` backward, and scrolls to the list. The default is today. */
  showDay: (day?: DayIndex) => void;
}

interface SessionListProps {
  ref: Ref<SessionListHandle>;
  stats: HistoryStats;
  today: DayIndex;
  /** Scrolls with the list, above the filter. */
  header?: ReactElement;
  onDelete: (sessionId: string) => Promise<boolean>;
}

export function SessionList({
  ref,
  stats: { sessions, dayStartHour },
  today,
  header,
  onDelete,
}: SessionListProps): ReactElement {
  const listRef = useRef<FlashListRef<SessionListItem>>(null);
  const headerHeightRef = useRef(0);
  const [filter, setFilter] = useState<SessionFilter>({ mode: 'all' });
  const items = useMemo(
    () => buildSessionList(sessions, filter, dayStartHour),
    [sessions, filter, dayStartHour],
  );
  const [itemCount, setItemCount] = useState(PAGE_ITEM_COUNT);
  const pagedItems = useMemo(() => items.slice(0, itemCount), [items, itemCount]);
  const isFocused = useIsFocused();

  function changeFilter({ lastDay = today, ...otherFields }: SessionFilter): void {
    // Today sets no limit, so that the list follows midnight and shows future-dated sessions.
    setFilter({ ...otherFields, lastDay: lastDay < today ? lastDay : undefined });
    setItemCount(PAGE_ITEM_COUNT);
  }

  useImperativeHandle(ref, () => ({
    showDay: (day) => {
      changeFilter({ mode: 'all', lastDay: day });
      listRef.current?.scrollToOffset({ offset: headerHeightRef.current, animated: false });
    },
  }));

  return (
    <FlashList
      ref={listRef}
      data={pagedItems}
      CellRendererComponent={ListCell}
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
          <View
            onLayout={({ nativeEvent }) => {
              headerHeightRef.current = nativeEvent.layout.height;
            }}
          >
            {header}
          </View>
          <SessionFilters filter={filter} today={today} onChange={changeFilter} />
        </>
      }
      ListEmptyComponent={<NoMatchingSessions {...filter} />}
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

/**
 * The container of a FlashList item. A native layout event can arrive after the list has shrunk
 * and unmounted the item, and FlashList then throws "index out of bounds". This drops the event.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (isMountedRef.current) onLayout?.(event);
      }}
    />
  );
}
