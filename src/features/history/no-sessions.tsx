import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';

export function NoSessions(): ReactElement {
  return (
    <EmptyState
      icon="history"
      title="No sessions yet"
      message="Focus, meditate or breathe for a minute or more, and it will appear here."
    >
      <Button
        variant="plain"
        label="Import from another app"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
