import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords, useValue } from '../../../application/react/hooks';
import type { DayPeriod } from '../../../domain/badges/badge-definitions';
import {
  MIN_CLARITY_SESSION_COUNT,
  type ClarityAverage,
  type ClarityReport,
} from '../../../domain/history/clarity-report';
import { findMix } from '../../../domain/sound/mix-list';
import { i18n } from '../../../i18n/i18n';
import { formatClarityShift } from '../../../text/history/describe-session';
import { formatSessionCount } from '../../../text/history/describe-totals';
import { getPresetName } from '../../../text/presets/preset-names';
import { getModeLabel } from '../../../text/session/session-labels';
import { getMixName } from '../../../text/sound/sound-names';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';
import { SIZES, SPACING } from '../../../ui/theme/tokens';

const DAY_PERIOD_NAMES: Record<DayPeriod, () => string> = {
  dawn: () => i18n.t('Dawn'),
  morning: () => i18n.t('Morning'),
  midday: () => i18n.t('Midday'),
  afternoon: () => i18n.t('Afternoon'),
  evening: () => i18n.t('Evening'),
  night: () => i18n.t('Night'),
};

export function WhatHelps({ report }: { report: ClarityReport }): ReactElement | null {
  const { checkinsOn } = useValue('settings');
  const presets = useRecords('presets');
  const mixes = useRecords('mixes');
  const { byMode, byPresetId, byMixId, byDayPeriod } = report;

  function findPresetName(presetId: string): string | undefined {
    const preset = presets.find(({ id }) => id === presetId);
    return preset && getPresetName(preset);
  }

  function findMixName(mixId: string | undefined): string | undefined {
    if (mixId === undefined) return i18n.t('Silence');
    const mix = findMix(mixes, mixId);
    return mix && getMixName(mix);
  }

  if (byMode.length + byMixId.length + byDayPeriod.length === 0) {
    if (!checkinsOn) return null;
    return (
      <Section title={i18n.t('What helps')}>
        <SectionItem>
          <Text variant="secondary">
            {i18n.t(
              'Check in before and after {count, plural, one {# session} other {# sessions}} of one kind to see how they change your clarity.',
              { count: MIN_CLARITY_SESSION_COUNT },
            )}
          </Text>
        </SectionItem>
      </Section>
    );
  }
  return (
    <Section
      title={i18n.t('What helps')}
      footnote={i18n.t(
        'The average clarity shift, from at least {count, plural, one {# session} other {# sessions}} with both check-ins.',
        { count: MIN_CLARITY_SESSION_COUNT },
      )}
    >
      <AverageList title={i18n.t('Mode')} averages={byMode} getName={getModeLabel} />
      <AverageList title={i18n.t('Preset')} averages={byPresetId} getName={findPresetName} />
      <AverageList title={i18n.t('Soundscape')} averages={byMixId} getName={findMixName} />
      <AverageList
        title={i18n.t('Time of day')}
        averages={byDayPeriod}
        getName={(dayPeriod) => DAY_PERIOD_NAMES[dayPeriod]()}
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
    const count = formatSessionCount(sessionCount);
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
