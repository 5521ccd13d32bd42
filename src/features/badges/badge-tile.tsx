import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Badge } from '../../domain/badges/evaluate-badges';
import { Touchable } from '../../ui/inputs/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { Medallion } from './medallion';
import { useBadgeCopy } from './use-badge-copy';

export function BadgeTile({ badge, onPress }: { badge: Badge; onPress: () => void }): ReactElement {
  const { description, shortStatus, status } = useBadgeCopy(badge);
  const { hasTwoPanes } = useLayout();
  return (
    <Touchable
      label={`${badge.name}. ${description} ${status}`}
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
        {badge.name}
      </Text>
      <Text variant="caption" isCentered>
        {shortStatus}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.xs, fontWeight: '500' },
});
