import { useState, type ReactElement } from 'react';

import { canSaveMix } from '../../application/purchases/free-limits';
import { useApplication, useRecords } from '../../application/react/hooks';
import type { SoundTarget } from '../../application/sound/current-sound';
import { saveMix } from '../../application/sound/mixes';
import { findReplacedMix, getMixNameError } from '../../domain/sound/mix-list';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { getMixName } from '../../text/sound/sound-names';
import { describeFieldError } from '../../text/validation/field-errors';
import { TextField } from '../../ui/inputs/text-field';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { useAsyncAction } from '../feedback/use-async-action';
import { PurchaseSheet } from '../purchases/lifetime-offer';

interface MixNamePanelProps {
  title: string;
  /** The field's value each time that the dialog opens. */
  initialName: string;
  /** A name that matches one of these recipes is invalid, unless it replaces a recipe. */
  reservedRecipes: readonly MixRecipe[];
  /** Returns the recipe that submitting `name` replaces. */
  findReplacedRecipe?: (name: string) => MixRecipe | undefined;
  /** When it returns true, submitting `name` opens the purchase sheet. */
  exceedsFreeLimit?: (name: string) => boolean;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function MixNameDialog({
  isOpen,
  ...panelProps
}: MixNamePanelProps & { isOpen: boolean }): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <MixNamePanel {...panelProps} />
    </Overlay>
  );
}

function MixNamePanel({
  title,
  initialName,
  reservedRecipes,
  findReplacedRecipe,
  exceedsFreeLimit,
  onSubmit,
  onClose,
}: MixNamePanelProps): ReactElement {
  const { runAction, isBusy, errorMessage } = useAsyncAction('mixer');
  const [typedName, setTypedName] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = typedName ?? initialName;
  const replacedRecipe = findReplacedRecipe?.(name);
  const translatedRecipes = reservedRecipes.map((recipe) => ({
    ...recipe,
    name: getMixName(recipe),
  }));
  const nameError = replacedRecipe
    ? undefined
    : getMixNameError([...reservedRecipes, ...translatedRecipes], name);
  // While the dialog fades out, `name` matches the recipe that it has just saved.
  const isReplacing = replacedRecipe !== undefined && !isBusy && !isSaved;

  async function submitName(): Promise<void> {
    setTypedName(name);
    if (nameError !== undefined) return;
    if (exceedsFreeLimit?.(name)) return setIsSheetOpen(true);
    if (!(await runAction(() => onSubmit(name)))) return;
    setIsSaved(true);
    onClose();
  }

  return (
    <DialogPanel
      title={title}
      errorMessage={errorMessage}
      actions={[
        {
          label: isReplacing
            ? i18n.t('Replace', {}, { comment: 'A verb: overwrite the saved mix' })
            : i18n.t('Save'),
          onPress: submitName,
          isBusy,
        },
      ]}
      onClose={onClose}
    >
      <TextField
        label={i18n.t('Name')}
        value={name}
        error={typedName === undefined ? undefined : describeFieldError(nameError)}
        hint={
          isReplacing
            ? i18n.t('This replaces your saved mix. Change the name to keep both.')
            : undefined
        }
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setTypedName}
        onSubmitEditing={() => void submitName()}
      />
      <PurchaseSheet limit="mixes" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </DialogPanel>
  );
}

interface SaveMixDialogProps {
  target: SoundTarget;
  mix: MixRecipe;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveMixDialog({ target, mix, isOpen, onClose }: SaveMixDialogProps): ReactElement {
  const application = useApplication();
  const recipes = useRecords('mixes');
  return (
    <MixNameDialog
      title={i18n.t('Name this mix')}
      isOpen={isOpen}
      initialName={recipes.find(({ id, builtIn }) => id === mix.id && !builtIn)?.name ?? ''}
      reservedRecipes={recipes}
      findReplacedRecipe={(name) => findReplacedMix(recipes, mix.id, name)}
      exceedsFreeLimit={(name) => !canSaveMix(application, name)}
      onSubmit={(name) => saveMix(application, target, name)}
      onClose={onClose}
    />
  );
}
