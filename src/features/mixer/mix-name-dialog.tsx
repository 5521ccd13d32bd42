import { useState, type ReactElement } from 'react';

import { findMixByName, getMixNameError } from '../../domain/sound/mix-list';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/text-field';
import { useAsyncAction } from '../feedback/use-async-action';
import { PurchaseSheet } from '../store/purchase-sheet';

interface MixNameDialogProps {
  title: string;
  isOpen: boolean;
  /** The field's value until the user types. Typed text is kept when the dialog is dismissed. */
  initialName: string;
  /** A name that matches one of these recipes is invalid. */
  reservedRecipes: readonly MixRecipe[];
  /** A name that matches one of these recipes replaces it. */
  replaceableRecipes?: readonly MixRecipe[];
  /** When it returns true, submitting `name` opens the purchase sheet. */
  exceedsFreeLimit?: (name: string) => boolean;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function MixNameDialog({
  initialName,
  reservedRecipes,
  replaceableRecipes = [],
  exceedsFreeLimit,
  onSubmit,
  ...dialogProps
}: MixNameDialogProps): ReactElement {
  const { runAction, isBusy, errorMessage } = useAsyncAction('mixer');
  const [typedName, setTypedName] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = typedName ?? initialName;
  const nameError = getMixNameError(reservedRecipes, name);
  const replacedRecipe = isBusy ? undefined : findMixByName(replaceableRecipes, name);

  async function submitName(): Promise<void> {
    setTypedName(name);
    if (nameError !== undefined) return;
    if (exceedsFreeLimit?.(name)) return setIsSheetOpen(true);
    if (!(await runAction(() => onSubmit(name)))) return;
    setTypedName(undefined);
    dialogProps.onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      errorMessage={errorMessage}
      actions={[{ label: replacedRecipe ? 'Replace' : 'Save', onPress: submitName, isBusy }]}
    >
      <TextField
        label="Name"
        value={name}
        error={typedName === undefined ? undefined : nameError}
        hint={replacedRecipe && 'This replaces your saved mix. Change the name to keep both.'}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setTypedName}
        onSubmitEditing={() => void submitName()}
      />
      <PurchaseSheet limit="mixes" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Dialog>
  );
}
