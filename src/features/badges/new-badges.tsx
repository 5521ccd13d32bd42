import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useValue } from '../../application/react/hooks';
import { getEarnedBadges, type Badge } from '../../domain/badges/evaluate-badges';
import { Section, SectionItem } from '../../ui/layout/section';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useHistoryStats } from '../history/history-hooks';
import { Medallion } from './medallion';
import { useBadgeCopy } from './use-badge-copy';

/** Lists the badges that a session unlocked. It renders nothing when there are none. */
export function NewBadges({ sessionId }: { sessionId: string }): ReactElement | null {
  const stats = useHistoryStats();
  const { streakHidden } = useValue('settings');
  const session = stats?.sessions.find(({ id }) => id === sessionId);
  const badges = stats && session ? getEarnedBadges(stats.badges, session, streakHidden) : [];
  if (badges.length === 0) return null;
  return (
    <Section title={badges.length === 1 ? 'New badge' : 'New badges'}>
      {badges.map((badge) => (
        <BadgeRow key={badge.id} badge={badge} />
      ))}
    </Section>
  );
}

function BadgeRow({ badge }: { badge: Badge }): ReactElement {
  const { description } = useBadgeCopy(badge);
  return (
    <SectionItem>
      <View accessible style={styles.row}>
        <Medallion badge={badge} size={56} />
        <View style={styles.texts}>
          <Text variant="label">{badge.name}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
    </SectionItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
