import { useState, type ReactElement } from 'react';

import { deletePreset } from '../../application/presets/presets';
import { useApplication } from '../../application/react/application-context';
import type { Preset } from '../../domain/presets/preset';
import { IconButton } from '../../ui/inputs/icon-button';
import { Dialog } from '../../ui/overlays/dialog';
import { useAsyncAction } from '../feedback/use-async-action';

interface DeletePresetButtonProps {
  preset: Preset;
  onDeleted: () => void;
}

export function DeletePresetButton({ preset, onDeleted }: DeletePresetButtonProps): ReactElement {
  const application = useApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isBusy, errorMessage, clearError } = useAsyncAction(
    'presets',
    'The preset could not be deleted.',
  );

  function closeDialog(): void {
    setIsConfirming(false);
    clearError();
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await runAction(() => deletePreset(application, preset.id)))) return;
    closeDialog();
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash" label="Delete preset" onPress={() => setIsConfirming(true)} />
      <Dialog
        isOpen={isConfirming}
        title={`Delete “${preset.name}”?`}
        message="Sessions that you ran with it stay in your history."
        errorMessage={errorMessage}
        actions={[{ label: 'Delete', variant: 'destructive', isBusy, onPress: confirmDeletion }]}
        onClose={closeDialog}
      />
    </>
  );
}
