import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../domain/history/local-day';
import type { SessionFilter } from '../../domain/history/session-list';
import { MODE_OPTIONS } from '../../domain/session/session';
import { Button } from '../../ui/inputs/button';
import type { Option } from '../../ui/inputs/option-list';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { DateField } from './date-field';

const MODE_FILTER_OPTIONS: Option<SessionFilter['mode']>[] = [
  { value: 'all', label: 'All' },
  ...MODE_OPTIONS,
];

interface SessionFiltersProps {
  filter: SessionFilter;
  today: DayIndex;
  onChange: (filter: SessionFilter) => void;
}

export function SessionFilters({ filter, today, onChange }: SessionFiltersProps): ReactElement {
  const changeLastDay = (lastDay: DayIndex): void => onChange({ ...filter, lastDay });
  return (
    <PressGuardView style={styles.filters}>
      <View style={styles.heading}>
        <Text variant="label" accessibilityRole="header">
          Sessions
        </Text>
        {filter.lastDay !== undefined && (
          <Button variant="plain" label="Show latest" onPress={() => changeLastDay(today)} />
        )}
      </View>
      <SegmentedControl
        label="Filter by mode"
        options={MODE_FILTER_OPTIONS}
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
      <Section>
        <DateField
          label="Go to date"
          value={filter.lastDay ?? today}
          maxDay={today}
          onChange={changeLastDay}
        />
      </Section>
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.xs,
  },
});
