import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { i18n } from '../../i18n/i18n';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { AnalyticsSwitchRow } from '../analytics/analytics-consent';

export function StoreSettings(): ReactElement {
  const { lifetime } = useValue('entitlement');
  return (
    <Section
      title={i18n.t('Store and privacy')}
      footnote={i18n.t('Analytics never includes your notes, names or check-ins.')}
    >
      <LinkRow
        label={i18n.t('Store', {}, { comment: 'The screen that sells Lifetime' })}
        detail={lifetime ? i18n.t('Lifetime unlocked') : i18n.t('Remove ads and limits')}
        onPress={() => router.navigate('/store')}
      />
      <AnalyticsSwitchRow />
    </Section>
  );
}
