import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { loadCore } from '../../application/core';
import { useApplication, useObservable } from '../../application/react/hooks';
import type { SessionSearch } from '../../domain/history/search-sessions';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';
import { ProgressIndicator } from '../../ui/layout/progress-indicator';
import { StackScreen } from '../navigation/stack-screen';

/** The content of a screen that needs the history, until the history has loaded. */
export function HistoryLoadStatus(): ReactElement {
  const application = useApplication();
  const historyStatus = useObservable(application.storage.historyStatus);
  if (historyStatus !== 'failed')
    return <ProgressIndicator label={i18n.t('Loading your history')} />;
  return (
    <EmptyState
      icon="alert"
      title={i18n.t('Your history could not be opened')}
      message={i18n.t(
        'Nothing was changed or deleted. If this happens again, restart your device.',
      )}
    >
      <Button label={i18n.t('Try again')} onPress={() => loadCore(application)} />
    </EmptyState>
  );
}

export function HistoryLoadScreen({ title }: { title: string }): ReactElement {
  return (
    <StackScreen title={title}>
      <HistoryLoadStatus />
    </StackScreen>
  );
}

export function NoSessions(): ReactElement {
  return (
    <EmptyState
      icon="history"
      title={i18n.t('No sessions yet')}
      message={i18n.t('Focus, meditate or breathe for a minute or more, and it will appear here.')}
    >
      <Button
        variant="plain"
        label={i18n.t('Import from another app')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function NoMatchingSessions({ search }: { search: SessionSearch }): ReactElement {
  if (search.lastDay !== undefined) {
    return (
      <EmptyState
        icon="calendar"
        title={i18n.t('None by this date')}
        message={i18n.t('Choose a later date.')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={i18n.t('Nothing found')}
      message={i18n.t('Try other words or another filter.')}
    />
  );
}
