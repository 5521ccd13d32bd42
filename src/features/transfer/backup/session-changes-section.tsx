import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../application/react/system';
import { MODE_LABELS, type Session } from '../../../domain/session/session';
import { formatCount } from '../../../domain/text/format-text';
import type { ChangedRecord } from '../../../domain/transfer/backup/plan-restore';
import {
  formatSessionInstant,
  listSessionDifferences,
  sortSessionChanges,
  type FieldDifference,
} from '../../../domain/transfer/backup/session-differences';
import { LinkRow } from '../../../ui/layout/row';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';

const PAGE_SESSION_COUNT = 20;

function FieldDifferenceText({ label, before, after }: FieldDifference): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="secondary" tone="text">{`This phone: ${before}`}</Text>
      <Text variant="secondary" tone="text">{`Backup: ${after}`}</Text>
    </View>
  );
}

function SessionChangeItem({ change }: { change: ChangedRecord<Session> }): ReactElement {
  const { uses24HourClock } = useLocale();
  const startText = formatSessionInstant(change.before, 'startedAt', uses24HourClock);
  const differences = listSessionDifferences(change, uses24HourClock);
  return (
    <SectionItem>
      <Text>{`${MODE_LABELS[change.before.mode]} · ${startText}`}</Text>
      {differences.map((difference) => (
        <FieldDifferenceText key={difference.label} {...difference} />
      ))}
      {differences.length === 0 && (
        <Text variant="caption">Only details differ, such as its preset or plan.</Text>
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
    <Section title="Sessions that differ">
      {sortedChanges.slice(0, visibleCount).map((change) => (
        <SessionChangeItem key={change.before.id} change={change} />
      ))}
      {hiddenCount > 0 && (
        <LinkRow
          label="Show more"
          value={formatCount(hiddenCount, 'session')}
          tone="accent"
          hasChevron={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SESSION_COUNT)}
        />
      )}
    </Section>
  );
}
