import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import type { Settings } from '../../domain/settings/settings';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';

interface StoreSettingsProps {
  onChange: (changes: Partial<Settings>) => unknown;
}

export function StoreSettings({ onChange }: StoreSettingsProps): ReactElement {
  const { lifetime } = useValue('entitlement');
  const settings = useValue('settings');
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
      <SwitchRow
        label="Analytics"
        detail="Anonymous usage and crash reports"
        value={settings.analyticsOn}
        onChange={(analyticsOn) => onChange({ analyticsOn })}
      />
    </Section>
  );
}
