import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { canAddPreset } from '../../application/purchases/free-limits';
import { useApplication } from '../../application/react/application-context';
import type { Mode } from '../../domain/session/mode';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { PurchaseSheet } from '../purchases/purchase-sheet';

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
