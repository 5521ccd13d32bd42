import { router } from 'expo-router';
import type { ReactElement } from 'react';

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
  return (
    <Screen footer={<Button label="Go back" onPress={goBack} />}>
      <EmptyState
        icon="info"
        title="Nothing here"
        message="This link leads to something that no longer exists."
      />
    </Screen>
  );
}
