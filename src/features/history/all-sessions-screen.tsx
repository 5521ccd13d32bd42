import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSessions, useValue } from '../../application/react/hooks';
import type { DayIndex } from '../../domain/history/local-day';
import { searchSessions } from '../../domain/history/search-sessions';
import { MODES } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { Input } from '../../ui/inputs/text-field';
import { Section } from '../../ui/layout/section';
import { useTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { StackScreen } from '../navigation/stack-screen';
import { DateField } from './date-field';
import { LabelFilter, ModeFilter, useHistoryFilter } from './history-filter';
import { useToday } from './history-hooks';
import { HistoryLoadScreen, NoMatchingSessions } from './history-states';
import { useSessionChanges } from './session-changes';
import { SessionList } from './session-list';

// A link can hold any parameters.
const paramsSchema = z.object({
  mode: z.enum(['all', ...MODES]).catch('all'),
  label: z.string().optional().catch(undefined),
  intent: z.enum(['browse', 'search']).catch('browse'),
});

/** The whole history as one searchable list. It opens with the filter of the History tab. */
export function AllSessionsScreen(): ReactElement {
  const theme = useTheme();
  const { intent, ...initialFilter } = paramsSchema.parse(useLocalSearchParams());
  const sessions = useSessions();
  const today = useToday();
  const { dayStartHour } = useValue('settings');
  const { deleteSession, ...footerProps } = useSessionChanges();
  const [filter, setFilter] = useHistoryFilter(initialFilter);
  const [lastDay, setLastDay] = useState<DayIndex>();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const search = useMemo(() => ({ ...filter, query, lastDay }), [filter, query, lastDay]);
  const datedSessions = useMemo(
    () => sessions && searchSessions(sessions, search, dayStartHour),
    [sessions, search, dayStartHour],
  );
  if (!datedSessions) return <HistoryLoadScreen title={i18n.t('All sessions')} />;

  return (
    <StackScreen
      title={i18n.t('All sessions')}
      headerAction={<LabelFilter filter={filter} onChange={setFilter} />}
      isScrollable={false}
      {...footerProps}
    >
      <Input
        label={i18n.t('Search notes and labels')}
        placeholder={i18n.t('Search notes and labels')}
        placeholderTextColor={theme.secondaryText}
        value={typedQuery}
        onChangeText={setTypedQuery}
        autoFocus={intent === 'search'}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={styles.search}
      />
      <SessionList
        datedSessions={datedSessions}
        resetKey={search}
        today={today}
        onDelete={deleteSession}
        emptyState={<NoMatchingSessions search={search} />}
        header={
          <View style={styles.filters}>
            <ModeFilter filter={filter} onChange={setFilter} />
            <Section>
              <DateField
                label={i18n.t('Go to date')}
                value={lastDay ?? today}
                maxDay={today}
                // Today sets no limit, so that the list follows midnight and shows later sessions.
                onChange={(day) => setLastDay(day < today ? day : undefined)}
              />
            </Section>
            {lastDay !== undefined && (
              <Button
                variant="plain"
                label={i18n.t('Show latest')}
                onPress={() => setLastDay(undefined)}
              />
            )}
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
