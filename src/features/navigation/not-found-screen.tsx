import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { goBack } from './go-back';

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
