import type { ReactElement } from 'react';

import { loadCore } from '../../application/core';
import { useApplication } from '../../application/react/application-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function LoadFailedScreen(): ReactElement {
  const application = useApplication();
  return (
    <Screen footer={<Button label="Try again" onPress={() => loadCore(application)} />}>
      <EmptyState
        icon="alert"
        title="Your data could not be opened"
        message="Nothing was changed or deleted. If this happens again, free up some storage or restart your device."
      />
    </Screen>
  );
}
