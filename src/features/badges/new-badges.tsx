import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import {
  listEarnedBadges,
  listLatestBadges,
  omitHiddenBadges,
} from '../../domain/badges/badge-highlights';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { formatCommaList } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getBadgeName } from '../../text/badges/badge-names';
import { Touchable } from '../../ui/inputs/touchable';
import { Row } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Sheet } from '../../ui/overlays/sheet';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useHistoryStats } from '../history/history-hooks';
import { Medallion, useBadgeCopy } from './badge-parts';

const MAX_PREVIEW_COUNT = 3;

interface NewBadgesProps {
  sessionIds: readonly string[];
}

function useEarnedBadges(sessionIds: readonly string[]): Badge[] {
  const stats = useHistoryStats();
  const { streakHidden } = useValue('settings');
  return useMemo(() => {
    const badges = stats ? listEarnedBadges(stats, sessionIds) : [];
    return listLatestBadges(omitHiddenBadges(badges, streakHidden));
  }, [stats, sessionIds, streakHidden]);
}

function describeBadgeCount(count: number): string {
  return i18n.t('{count, plural, =1 {New badge} other {# new badges}}', { count });
}

/** One row of a `Section` for the badges that the sessions earned. It renders nothing without any. */
export function NewBadgesRow({ sessionIds }: NewBadgesProps): ReactElement | null {
  const badges = useEarnedBadges(sessionIds);
  return badges.length === 0 ? null : <BadgesRow badges={badges} />;
}

/** `NewBadgesRow` in a section of its own, which the screen reader announces. */
export function NewBadges({ sessionIds }: NewBadgesProps): ReactElement | null {
  const badges = useEarnedBadges(sessionIds);
  useAnnouncement(badges.length === 0 ? undefined : describeBadgeCount(badges.length));
  if (badges.length === 0) return null;
  return (
    <Section>
      <BadgesRow badges={badges} />
    </Section>
  );
}

/** The badges of the session that the user has just added manually. */
export function AddedSessionBadges(): ReactElement | null {
  const session = useObservable(useApplication().lastAddedSession);
  const sessionIds = useMemo(() => session && [session.id], [session]);
  return sessionIds ? <NewBadges sessionIds={sessionIds} /> : null;
}

function BadgesRow({ badges }: { badges: readonly Badge[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = describeBadgeCount(badges.length);
  const names =
    badges.length > MAX_PREVIEW_COUNT ? undefined : formatCommaList(badges.map(getBadgeName));
  return (
    <>
      <Touchable label={title} aria-valuetext={names} onPress={() => setIsOpen(true)}>
        <Row label={title} detail={names}>
          {badges.slice(0, MAX_PREVIEW_COUNT).map((badge) => (
            <Medallion key={badge.id} badge={badge} size={36} />
          ))}
          <Icon name="chevronRight" size={16} tone="secondaryText" />
        </Row>
      </Touchable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Section>
          {badges.map((badge) => (
            <BadgeItem key={badge.id} badge={badge} />
          ))}
        </Section>
      </Sheet>
    </>
  );
}

function BadgeItem({ badge }: { badge: Badge }): ReactElement {
  const { name, description } = useBadgeCopy(badge);
  return (
    <SectionItem>
      <View accessible style={styles.item}>
        <Medallion badge={badge} size={56} />
        <View style={styles.texts}>
          <Text variant="label">{name}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
    </SectionItem>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
