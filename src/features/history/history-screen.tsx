import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryStats } from '../../application/history/history-stats';
import { useApplication } from '../../application/react/hooks';
import { filterHistory } from '../../domain/history/filtered-history';
import type { HistoryFilter } from '../../domain/history/labels';
import type { DayIndex } from '../../domain/history/local-day';
import { i18n } from '../../i18n/i18n';
import { IconButton } from '../../ui/inputs/icon-button';
import { Screen } from '../../ui/layout/screen';
import { ScrollArea } from '../../ui/layout/scroll-area';
import { useLayout } from '../../ui/layout/use-layout';
import { SPACING } from '../../ui/theme/tokens';
import { AddedSessionBadges } from '../badges/new-badges';
import { useTabScrollRef } from '../navigation/route-hooks';
import { LabelFilter, ModeFilter, useHistoryFilter } from './history-filter';
import { useHistoryStats, useToday } from './history-hooks';
import { HistoryLoadStatus, NoSessions } from './history-states';
import { HistoryOverview } from './report/history-overview';
import { PeriodSection, type PeriodSelection } from './report/period-section';
import { useSessionChanges } from './session-changes';

export function HistoryScreen(): ReactElement {
  const { dismissUndo } = useApplication().sessionDeletion;
  const { deleteSession, ...footerProps } = useSessionChanges();
  const stats = useHistoryStats();
  const { hasTwoPanes } = useLayout();
  const [filter, setFilter] = useHistoryFilter({ mode: 'all' });
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'history',
  );
  const hasSessions = stats !== undefined && stats.sessions.length > 0;

  // Undo has no timeout, and stays while another screen is open over this tab.
  useEffect(() => {
    if (!isTabSelected) dismissUndo();
  }, [isTabSelected, dismissUndo]);

  function openSearch(): void {
    router.navigate({ pathname: '/sessions', params: { ...filter, intent: 'search' } });
  }

  return (
    <Screen
      title={i18n.t('History')}
      headerAction={
        <>
          <LabelFilter filter={filter} onChange={setFilter} />
          {hasSessions && (
            <IconButton icon="search" label={i18n.t('Search sessions')} onPress={openSearch} />
          )}
          <IconButton
            icon="plus"
            label={i18n.t('Add a session')}
            onPress={() => router.navigate('/sessions/new')}
          />
        </>
      }
      isScrollable={!stats}
      isWide={hasTwoPanes}
      {...footerProps}
    >
      {hasSessions && (
        <View style={styles.filter}>
          <ModeFilter filter={filter} onChange={setFilter} />
          <AddedSessionBadges />
        </View>
      )}
      {stats ? (
        <LoadedHistory stats={stats} filter={filter} onDelete={deleteSession} />
      ) : (
        <HistoryLoadStatus />
      )}
    </Screen>
  );
}

interface LoadedHistoryProps {
  stats: HistoryStats;
  filter: HistoryFilter;
  onDelete: (sessionId: string) => Promise<boolean>;
}

function LoadedHistory({ stats, filter, onDelete }: LoadedHistoryProps): ReactElement {
  const { hasTwoPanes } = useLayout();
  const today = useToday();
  const { sessions, dayStartHour } = stats;
  const history = useMemo(
    () => filterHistory(sessions, filter, dayStartHour),
    [sessions, filter, dayStartHour],
  );
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'week' });
  const firstPaneRef = useTabScrollRef();
  const secondPaneRef = useTabScrollRef();

  const showDay = useCallback(
    (day: DayIndex) => {
      setSelection({ unit: 'week', periodDay: day, barDay: day });
      firstPaneRef.current?.scrollTo({ y: 0, animated: false });
    },
    [firstPaneRef],
  );

  const figureProps = { history, filter, today };
  const overview = <HistoryOverview {...figureProps} stats={stats} onShowDay={showDay} />;
  return (
    <View style={styles.panes}>
      <ScrollArea ref={firstPaneRef}>
        {sessions.length === 0 ? (
          <NoSessions />
        ) : (
          <PeriodSection
            {...figureProps}
            selection={selection}
            onSelect={setSelection}
            onDelete={onDelete}
          />
        )}
        {!hasTwoPanes && overview}
      </ScrollArea>
      {hasTwoPanes && <ScrollArea ref={secondPaneRef}>{overview}</ScrollArea>}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg },
  panes: { flex: 1, flexDirection: 'row' },
});
