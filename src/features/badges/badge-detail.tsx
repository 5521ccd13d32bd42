import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Badge } from '../../domain/badges/evaluate-badges';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { Medallion } from './medallion';
import { useBadgeCopy } from './use-badge-copy';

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
  detail: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
