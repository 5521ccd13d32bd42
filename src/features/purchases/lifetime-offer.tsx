import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useValue } from '../../application/react/hooks';
import { Bloom } from '../../ui/figures/bloom';
import { Row } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';

const BLOOM_SIZE = 64;
const UNLOCKED_TITLE = 'Lifetime unlocked';

export function LifetimeOffer(): ReactElement {
  const { lifetime } = useValue('entitlement');
  const fullness = useSharedValue(1);
  useAnnouncement(lifetime ? UNLOCKED_TITLE : undefined);
  return (
    <Section>
      <SectionItem>
        <View style={styles.heading}>
          <Bloom size={BLOOM_SIZE} fullness={fullness} />
          <View style={styles.titles}>
            <Text variant="title" accessibilityRole="header">
              {lifetime ? UNLOCKED_TITLE : 'Lifetime'}
            </Text>
            <Text variant="secondary">
              {lifetime ? 'Thank you for your support.' : 'Pay once. No subscription.'}
            </Text>
          </View>
        </View>
      </SectionItem>
      <Row icon="check" label="No ads, ever" />
      <Row icon="check" label="Unlimited presets and mixes" />
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
