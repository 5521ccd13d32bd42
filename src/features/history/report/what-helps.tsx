import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords, useValue } from '../../../application/react/hooks';
import type { DayPeriod } from '../../../domain/badges/badge-definitions';
import {
  MIN_CLARITY_SESSION_COUNT,
  type ClarityAverage,
  type ClarityReport,
} from '../../../domain/history/clarity-report';
import { formatCount } from '../../../domain/text/format-text';
import { formatClarityShift } from '../../../text/history/describe-session';
import { getModeLabel } from '../../../text/session/session-labels';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';
import { SIZES, SPACING } from '../../../ui/theme/tokens';

const DAY_PERIOD_NAMES: Record<DayPeriod, string> = {
  dawn: 'Dawn',
  morning: 'Morning',
  midday: 'Midday',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

function findName(
  records: readonly { id: string; name: string }[],
  id: string,
): string | undefined {
  return records.find((record) => record.id === id)?.name;
}

export function WhatHelps({ report }: { report: ClarityReport }): ReactElement | null {
  const { checkinsOn } = useValue('settings');
  const presets = useRecords('presets');
  const mixes = useRecords('mixes');
  const { byMode, byPresetId, byMixId, byDayPeriod } = report;

  if (byMode.length + byMixId.length + byDayPeriod.length === 0) {
    if (!checkinsOn) return null;
    return (
      <Section title="What helps">
        <SectionItem>
          <Text variant="secondary">
            {`Check in before and after ${MIN_CLARITY_SESSION_COUNT} sessions of one kind to see how they change your clarity.`}
          </Text>
        </SectionItem>
      </Section>
    );
  }
  return (
    <Section
      title="What helps"
      footnote={`The average clarity shift, from ${MIN_CLARITY_SESSION_COUNT} sessions with both check-ins.`}
    >
      <AverageList title="Mode" averages={byMode} getName={(mode) => getModeLabel(mode)} />
      <AverageList title="Preset" averages={byPresetId} getName={(id) => findName(presets, id)} />
      <AverageList
        title="Soundscape"
        averages={byMixId}
        getName={(id) => (id === undefined ? 'Silence' : findName(mixes, id))}
      />
      <AverageList
        title="Time of day"
        averages={byDayPeriod}
        getName={(dayPeriod) => DAY_PERIOD_NAMES[dayPeriod]}
      />
    </Section>
  );
}

interface AverageListProps<Key> {
  title: string;
  averages: ClarityAverage<Key>[];
  /** Returns undefined for a record that was deleted, which is then left out. */
  getName: (key: Key) => string | undefined;
}

function AverageList<Key>({
  title,
  averages,
  getName,
}: AverageListProps<Key>): ReactElement | null {
  const rows = averages.flatMap(({ key, sessionCount, averageShift }) => {
    const name = getName(key);
    if (name === undefined) return [];
    const shift = formatClarityShift(averageShift);
    const count = formatCount(sessionCount, 'session');
    return (
      <View
        key={String(key)}
        accessible
        aria-label={`${name}: ${shift}, ${count}`}
        style={styles.row}
      >
        <Text style={styles.name}>{name}</Text>
        <Text variant="caption">{count}</Text>
        <Text variant="label" isTabular style={styles.shift}>
          {shift}
        </Text>
      </View>
    );
  });
  if (rows.length === 0) return null;

  return (
    <SectionItem>
      <Text variant="caption" accessibilityRole="header">
        {title}
      </Text>
      {rows}
    </SectionItem>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  shift: { minWidth: SIZES.touchTarget, textAlign: 'right' },
});
