import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { DayIndex } from '../../domain/history/local-day';
import {
  buildSessionList,
  type DatedSession,
  type DayHeading,
  type SessionListItem,
} from '../../domain/history/session-list';
import { i18n } from '../../i18n/i18n';
import { formatRelativeDay } from '../../text/time/format-day';
import { formatTotalDuration } from '../../text/time/format-duration';
import { Button } from '../../ui/inputs/button';
import { PressGuardScope, PressGuardView } from '../../ui/inputs/press-guard';
import { Text } from '../../ui/theme/text';
import { AccentProvider, useTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { SessionRow } from './session-row';

const COLLAPSED_SESSION_COUNT = 5;
// FlashList keeps a layout for every item, so it too receives a long history one page at a time.
const PAGE_SESSION_COUNT = 40;

interface ListProps {
  datedSessions: readonly DatedSession[];
  today: DayIndex;
  onDelete: (sessionId: string) => Promise<boolean>;
}

function getItemKey(item: SessionListItem): string {
  return item.type === 'day' ? String(item.day) : item.session.id;
}

/** For a scroll view with content below the list. It starts with all of today, and grows on request. */
export function ShortSessionList({ datedSessions, ...itemProps }: ListProps): ReactElement {
  const [addedCount, setAddedCount] = useState(0);
  const todayCount = datedSessions.filter(({ day }) => day >= itemProps.today).length;
  const sessionCount = Math.max(todayCount, COLLAPSED_SESSION_COUNT) + addedCount;
  return (
    <PressGuardView>
      {datedSessions.length === 0 && (
        <Text variant="secondary" isCentered style={styles.empty}>
          {i18n.t('No sessions in this period.')}
        </Text>
      )}
      {buildSessionList(datedSessions, sessionCount).map((item) => (
        <PressGuardView key={getItemKey(item)}>
          <ListItem item={item} {...itemProps} />
        </PressGuardView>
      ))}
      {datedSessions.length > sessionCount && (
        <Button
          variant="plain"
          label={i18n.t('Show more')}
          onPress={() => setAddedCount(addedCount + PAGE_SESSION_COUNT)}
        />
      )}
    </PressGuardView>
  );
}

interface SessionListProps extends ListProps {
  /** A change returns the list to the top of its first page. */
  resetKey: unknown;
  /** Scrolls with the list. */
  header: ReactElement;
  emptyState: ReactElement;
}

/** A list of any length that scrolls by itself. */
export function SessionList({
  datedSessions,
  resetKey,
  header,
  emptyState,
  ...itemProps
}: SessionListProps): ReactElement {
  const listRef = useRef<FlashListRef<SessionListItem>>(null);
  const [pages, setPages] = useState({ resetKey, pageCount: 1 });
  const pageCount = pages.resetKey === resetKey ? pages.pageCount : 1;
  const items = useMemo(
    () => buildSessionList(datedSessions, pageCount * PAGE_SESSION_COUNT),
    [datedSessions, pageCount],
  );
  // A hidden list can measure its rows as empty, and would then ask for every page.
  const canAddPage = useIsFocused() && datedSessions.length > pageCount * PAGE_SESSION_COUNT;

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      CellRendererComponent={ListCell}
      onEndReached={canAddPage ? () => setPages({ resetKey, pageCount: pageCount + 1 }) : undefined}
      onEndReachedThreshold={2}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Following a visible row would scroll the filter away when the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <PressGuardScope resetKey={index}>
          <ListItem item={item} {...itemProps} />
        </PressGuardScope>
      )}
    />
  );
}

function ListItem({
  item,
  today,
  onDelete,
}: Omit<ListProps, 'datedSessions'> & { item: SessionListItem }): ReactElement {
  if (item.type === 'day') return <DayHeadingRow heading={item} today={today} />;
  return (
    <AccentProvider name={item.session.mode}>
      <SessionRow session={item.session} onDelete={onDelete} />
    </AccentProvider>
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

const styles = StyleSheet.create({
  empty: { padding: SPACING.xl, paddingBottom: SPACING.sm },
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
