import { useState, type ReactElement } from 'react';

import { useApplication, useRecords } from '../../application/react/hooks';
import { deleteMix, renameMix } from '../../application/sound/mixes';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { sortMixes } from '../../text/sound/sound-names';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Row } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { Dialog } from '../../ui/overlays/dialog';
import { Sheet } from '../../ui/overlays/sheet';
import { useAsyncAction } from '../feedback/use-async-action';
import { MixNameDialog } from './mix-name-dialog';
import { describeMix } from './stem-options';

/** Opens a sheet in which the user's mixes are renamed and deleted. Without one, it is hidden. */
export function EditMixesButton(): ReactElement {
  const recipes = sortMixes(useRecords('mixes')).filter(({ builtIn }) => !builtIn);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      {recipes.length > 0 && (
        <Button variant="plain" label={i18n.t('Edit mixes')} onPress={() => setIsOpen(true)} />
      )}
      <Sheet isOpen={isOpen} title={i18n.t('Your mixes')} onClose={closeSheet}>
        <Section>
          {recipes.length === 0 && <Row label={i18n.t('No saved mixes')} />}
          {recipes.map((recipe) => (
            <Row key={recipe.id} label={recipe.name} detail={describeMix(recipe)}>
              <RecipeActions recipe={recipe} />
            </Row>
          ))}
        </Section>
      </Sheet>
    </>
  );
}

/** The Rename and Delete buttons of a custom recipe, with their dialogs. */
function RecipeActions({ recipe }: { recipe: MixRecipe }): ReactElement {
  const { name } = recipe;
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
        label={i18n.t('Rename {name}', { name })}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon="trash"
        size="small"
        tone="secondaryText"
        label={i18n.t('Delete {name}', { name })}
        onPress={() => setOpenDialog('delete')}
      />
      <MixNameDialog
        title={i18n.t('Rename mix')}
        isOpen={openDialog === 'rename'}
        initialName={name}
        reservedRecipes={recipes.filter(({ id }) => id !== recipe.id)}
        onSubmit={(name) => renameMix(application, recipe.id, name)}
        onClose={closeDialog}
      />
      <Dialog
        isOpen={openDialog === 'delete'}
        title={i18n.t('Delete “{name}”?', { name })}
        message={i18n.t(
          'A mode that plays it returns to your default mix. A preset that names it will leave the sound alone.',
        )}
        errorMessage={errorMessage}
        actions={[
          { label: i18n.t('Delete'), variant: 'destructive', onPress: deleteRecipe, isBusy },
        ]}
        onClose={closeDialog}
      />
    </>
  );
}
