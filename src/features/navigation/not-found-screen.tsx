import type { ReactElement } from 'react';

import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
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
