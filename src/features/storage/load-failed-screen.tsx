import type { ReactElement } from 'react';

import { loadCore } from '../../application/core';
import { useApplication } from '../../application/react/hooks';
import { getStorageFault } from '../../domain/storage/storage-fault';
import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
import { describeFailure } from '../feedback/use-async-action';

const UNCHANGED_MESSAGE = 'Nothing was changed or deleted.';

function describeLoadError(error: unknown): { title: string; message: string } {
  if (getStorageFault(error) === 'newer-version') {
    return {
      title: 'Update the app',
      message: `Your data was saved by a newer version. ${UNCHANGED_MESSAGE}`,
    };
  }
  return {
    title: 'Your data could not be opened',
    message: describeFailure(
      UNCHANGED_MESSAGE,
      error,
      'If this happens again, restart your device.',
    ),
  };
}

export function LoadFailedScreen(): ReactElement {
  const application = useApplication();
  return (
    <Screen footer={<Button label="Try again" onPress={() => loadCore(application)} />}>
      <EmptyState icon="alert" {...describeLoadError(application.storage.getLoadError())} />
    </Screen>
  );
}
