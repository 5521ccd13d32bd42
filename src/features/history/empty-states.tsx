import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SessionFilter } from '../../domain/history/session-list';
import { MODE_LABELS } from '../../domain/session/session';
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

export function NoMatchingSessions({ mode, lastDay }: SessionFilter): ReactElement {
  if (mode !== 'all' && lastDay === undefined) {
    const message = `Start a session from the ${MODE_LABELS[mode]} tab.`;
    return <EmptyState icon={mode} title="None in this mode" message={message} />;
  }
  return <EmptyState icon="calendar" title="None by this date" message="Choose a later date." />;
}
