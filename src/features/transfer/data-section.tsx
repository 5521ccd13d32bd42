import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { DeleteAllDataRow } from './delete-all-data-row';

export function DataSection(): ReactElement {
  return (
    <Section
      title="Your data"
      footnote="There is no account. A backup moves your data to a new phone."
    >
      <LinkRow label="Export" onPress={() => router.navigate('/export')} />
      <LinkRow label="Import" onPress={() => router.navigate('/import')} />
      <LinkRow label="Back up" onPress={() => router.navigate('/backup')} />
      <LinkRow label="Restore a backup" onPress={() => router.navigate('/restore')} />
      <DeleteAllDataRow />
    </Section>
  );
}
