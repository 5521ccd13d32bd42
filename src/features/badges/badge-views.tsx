import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGroupName } from '../../domain/badges/badge-highlights';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { i18n } from '../../i18n/i18n';
import { getBadgeGroupTitle } from '../../text/badges/describe-badge';
import { Touchable } from '../../ui/inputs/touchable';
import { Divider } from '../../ui/layout/section';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { Medallion, useBadgeCopy } from './badge-parts';

interface BadgeButtonProps {
  badge: Badge;
  onPress: () => void;
}

export function NextBadgeRow({ badge, onPress }: BadgeButtonProps): ReactElement {
  const { name, description, shortStatus } = useBadgeCopy(badge);
  return (
    <Touchable
      label={i18n.t('Next: {name}. {description} {shortStatus}', {
        name,
        description,
        shortStatus,
      })}
      onPress={onPress}
    >
      <Divider />
      <View style={styles.nextRow}>
        <Medallion badge={badge} size={44} />
        <View style={styles.nextTexts}>
          <View>
            <Text>{name}</Text>
            <Text variant="caption">{getBadgeGroupTitle(getGroupName(badge))}</Text>
          </View>
          <Text variant="secondary" isTabular>
            {shortStatus}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function BadgeTile({ badge, onPress }: BadgeButtonProps): ReactElement {
  const { name, description, shortStatus, status } = useBadgeCopy(badge);
  const { hasTwoPanes } = useLayout();
  return (
    <Touchable
      label={i18n.t('{name}. {description} {status}', { name, description, status })}
      onPress={onPress}
      style={styles.tile}
    >
      <Medallion badge={badge} size={hasTwoPanes ? 96 : 76} />
      <Text
        variant="secondary"
        tone={badge.unlockedAt ? 'text' : 'secondaryText'}
        isCentered
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" isCentered>
        {shortStatus}
      </Text>
    </Touchable>
  );
}

export function BadgeDetail({ badge }: { badge: Badge }): ReactElement {
  const { description, status } = useBadgeCopy(badge);
  return (
    <View style={styles.detail}>
      <Medallion badge={badge} size={160} />
      <Text isCentered>{description}</Text>
      <Text variant="secondary" isCentered>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  nextRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  nextTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.xs, fontWeight: '500' },
  detail: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
