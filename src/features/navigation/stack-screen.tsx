import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocaleUpdates } from '../../application/react/hooks';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen, type ScreenProps } from '../../ui/layout/screen';

/** A route that a link opened has no previous route, and is replaced by the tabs instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen above the tabs, with a title and a back button. */
export function StackScreen(props: ScreenProps & { title: string }): ReactElement {
  return <Screen onBack={goBack} {...props} />;
}

export function NotFoundScreen(): ReactElement {
  useLocaleUpdates();
  return (
    <Screen footer={<Button label={i18n.t('Go back')} onPress={goBack} />}>
      <EmptyState
        icon="info"
        title={i18n.t('Nothing here')}
        message={i18n.t('This link leads to something that no longer exists.')}
      />
    </Screen>
  );
}
