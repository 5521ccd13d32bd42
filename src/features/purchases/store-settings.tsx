import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { AnalyticsSwitchRow } from '../analytics/analytics-consent';

export function StoreSettings(): ReactElement {
  const { lifetime } = useValue('entitlement');
  return (
    <Section
      title="Store and privacy"
      footnote="Analytics never includes your notes, names or check-ins."
    >
      <LinkRow
        label="Store"
        detail={lifetime ? 'Lifetime unlocked' : 'Remove ads and limits'}
        onPress={() => router.navigate('/store')}
      />
      <AnalyticsSwitchRow />
    </Section>
  );
}
