import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../application/react/system';
import type { Session } from '../../../domain/session/session';
import type { ChangedRecord } from '../../../domain/transfer/backup/plan-restore';
import { i18n } from '../../../i18n/i18n';
import { formatSessionCount } from '../../../text/history/describe-totals';
import { getModeLabel } from '../../../text/session/session-labels';
import {
  formatSessionInstant,
  listSessionDifferences,
  sortSessionChanges,
  type FieldDifference,
} from '../../../text/transfer/session-differences';
import { LinkRow } from '../../../ui/layout/row';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';

const PAGE_SESSION_COUNT = 20;

function FieldDifferenceText({ label, before, after }: FieldDifference): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="secondary" tone="text">
        {i18n.t('This phone: {value}', { value: before })}
      </Text>
      <Text variant="secondary" tone="text">
        {i18n.t('Backup: {value}', { value: after })}
      </Text>
    </View>
  );
}

function SessionChangeItem({ change }: { change: ChangedRecord<Session> }): ReactElement {
  const { uses24HourClock } = useLocale();
  const startText = formatSessionInstant(change.before, 'startedAt', uses24HourClock);
  const differences = listSessionDifferences(change, uses24HourClock);
  return (
    <SectionItem>
      <Text>{`${getModeLabel(change.before.mode)} · ${startText}`}</Text>
      {differences.map((difference) => (
        <FieldDifferenceText key={difference.label} {...difference} />
      ))}
      {differences.length === 0 && (
        <Text variant="caption">{i18n.t('Only details differ, such as its preset or plan.')}</Text>
      )}
    </SectionItem>
  );
}

/** Shows both copies of each session, a page at a time. */
export function SessionChangesSection({
  changes,
}: {
  changes: readonly ChangedRecord<Session>[];
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SESSION_COUNT);
  const sortedChanges = useMemo(() => sortSessionChanges(changes), [changes]);
  const hiddenCount = changes.length - visibleCount;
  return (
    <Section title={i18n.t('Sessions that differ')}>
      {sortedChanges.slice(0, visibleCount).map((change) => (
        <SessionChangeItem key={change.before.id} change={change} />
      ))}
      {hiddenCount > 0 && (
        <LinkRow
          label={i18n.t('Show more')}
          value={formatSessionCount(hiddenCount)}
          tone="accent"
          hasChevron={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SESSION_COUNT)}
        />
      )}
    </Section>
  );
}
