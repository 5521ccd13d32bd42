import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { deletePreset } from '../../application/presets/presets';
import { canAddPreset } from '../../application/purchases/free-limits';
import { useApplication } from '../../application/react/hooks';
import type { Preset } from '../../domain/presets/preset';
import type { Mode } from '../../domain/session/session';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Dialog } from '../../ui/overlays/dialog';
import { useAsyncAction } from '../feedback/use-async-action';
import { PurchaseSheet } from '../purchases/lifetime-offer';

interface NewPresetButtonProps extends Omit<ButtonProps, 'onPress'> {
  mode: Mode;
  onOpenEditor?: () => void;
}

/** Opens the editor for a new preset, or the purchase sheet at the free limit. */
export function NewPresetButton({
  mode,
  onOpenEditor,
  ...buttonProps
}: NewPresetButtonProps): ReactElement {
  const application = useApplication();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEditor(): void {
    if (!canAddPreset(application, mode)) return setIsSheetOpen(true);
    onOpenEditor?.();
    router.navigate({ pathname: '/presets/new', params: { mode } });
  }

  return (
    <>
      <Button {...buttonProps} onPress={openEditor} />
      <PurchaseSheet limit="presets" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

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
