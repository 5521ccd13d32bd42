import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { deletePreset } from '../../application/presets/presets';
import { getSetup, getStartPreset } from '../../application/presets/setups';
import { canAddMix, canAddPreset } from '../../application/purchases/free-limits';
import { useApplication, useSelector } from '../../application/react/hooks';
import type { Preset } from '../../domain/presets/preset';
import { FREE_LIMIT } from '../../domain/purchases/entitlement';
import type { Mode } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Dialog } from '../../ui/overlays/dialog';
import { useAsyncAction } from '../feedback/use-async-action';
import { PurchaseSheet } from '../purchases/lifetime-offer';

interface NewPresetButtonProps extends Omit<ButtonProps, 'onPress'> {
  mode: Mode;
  /** The new preset gets the mode's sound, and is selected once it is saved. */
  isFromSetup?: boolean;
  onOpenEditor?: () => void;
}

/** Opens the editor for a new preset, after saying what a free limit keeps from being saved. */
export function NewPresetButton({
  mode,
  isFromSetup = false,
  onOpenEditor,
  ...buttonProps
}: NewPresetButtonProps): ReactElement {
  const application = useApplication();
  const [openOverlay, setOpenOverlay] = useState<'presetOffer' | 'mixNotice' | 'mixOffer'>();
  const closeOverlay = (): void => setOpenOverlay(undefined);

  function openEditor(): void {
    closeOverlay();
    onOpenEditor?.();
    const params = isFromSetup ? { mode, source: 'setup' } : { mode };
    router.navigate({ pathname: '/presets/new', params });
  }

  function handlePress(): void {
    const savesMix = isFromSetup && getSetup(application, mode).sound.type === 'unsaved';
    if (!canAddPreset(application, mode)) setOpenOverlay('presetOffer');
    else if (savesMix && !canAddMix(application)) setOpenOverlay('mixNotice');
    else openEditor();
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      <PurchaseSheet
        limit="presets"
        isOpen={openOverlay === 'presetOffer'}
        onClose={closeOverlay}
      />
      <Dialog
        isOpen={openOverlay === 'mixNotice' || openOverlay === 'mixOffer'}
        title={i18n.t('This mix cannot be saved')}
        message={i18n.t(
          'The free version keeps {count, plural, one {# mix} other {# mixes}}. Delete one in the mixer, or save the preset without its sound.',
          { count: FREE_LIMIT },
        )}
        actions={[
          { label: i18n.t('Save without the mix'), onPress: openEditor },
          {
            label: i18n.t('Unlock more mixes'),
            variant: 'secondary',
            onPress: () => setOpenOverlay('mixOffer'),
          },
        ]}
        onClose={closeOverlay}
      >
        <PurchaseSheet limit="mixes" isOpen={openOverlay === 'mixOffer'} onClose={handlePress} />
      </Dialog>
    </>
  );
}

/** Appears only while the mode's screen shows an edited preset. */
export function SaveAsPresetButton({ mode }: { mode: Mode }): ReactElement | null {
  const isEdited = useSelector((core) => getStartPreset(core, getSetup(core, mode)).isEdited);
  if (!isEdited) return null;
  return (
    <NewPresetButton mode={mode} isFromSetup variant="plain" label={i18n.t('Save as preset')} />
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
    i18n.t('The preset could not be deleted.'),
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
      <IconButton
        icon="trash"
        label={i18n.t('Delete preset')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title={i18n.t('Delete “{name}”?', { name: preset.name })}
        message={i18n.t('Sessions that you ran with it stay in your history.')}
        errorMessage={errorMessage}
        actions={[
          { label: i18n.t('Delete'), variant: 'destructive', isBusy, onPress: confirmDeletion },
        ]}
        onClose={closeDialog}
      />
    </>
  );
}
