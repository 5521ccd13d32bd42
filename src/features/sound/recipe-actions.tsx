import { useState, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useRecords } from '../../application/react/storage-hooks';
import { deleteMix, renameMix } from '../../application/sound/mixes';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { IconButton } from '../../ui/inputs/icon-button';
import { Dialog } from '../../ui/overlays/dialog';
import { useAsyncAction } from '../feedback/use-async-action';
import { MixNameDialog } from './mix-name-dialog';

/** The Rename and Delete buttons of a custom recipe, with their dialogs. */
export function RecipeActions({ recipe }: { recipe: MixRecipe }): ReactElement {
  const application = useApplication();
  const recipes = useRecords('mixes');
  const { runAction, isBusy, errorMessage, clearError } = useAsyncAction('mixer');
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const deleteRecipe = (): Promise<boolean> => runAction(() => deleteMix(application, recipe.id));

  function closeDialog(): void {
    setOpenDialog(undefined);
    clearError();
  }

  return (
    <>
      <IconButton
        icon="edit"
        size="small"
        tone="secondaryText"
        label={`Rename ${recipe.name}`}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon="trash"
        size="small"
        tone="secondaryText"
        label={`Delete ${recipe.name}`}
        onPress={() => setOpenDialog('delete')}
      />
      <MixNameDialog
        title="Rename mix"
        isOpen={openDialog === 'rename'}
        initialName={recipe.name}
        reservedRecipes={recipes.filter(({ id }) => id !== recipe.id)}
        onSubmit={(name) => renameMix(application, recipe.id, name)}
        onClose={closeDialog}
      />
      <Dialog
        isOpen={openDialog === 'delete'}
        title={`Delete “${recipe.name}”?`}
        message="A preset that uses it will play your default mix."
        errorMessage={errorMessage}
        actions={[{ label: 'Delete', variant: 'destructive', onPress: deleteRecipe, isBusy }]}
        onClose={closeDialog}
      />
    </>
  );
}
