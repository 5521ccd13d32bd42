import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useRecords } from '../../application/react/hooks';
import { deleteMix, renameMix } from '../../application/sound/mixes';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import {
  findUneditedRecipe,
  getMixLabel,
  SILENCE_LABEL,
  sortMixes,
} from '../../domain/sound/mix-list';
import { isMixSilent, type MixRecipe } from '../../domain/sound/mix-recipe';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { Touchable } from '../../ui/inputs/touchable';
import { LinkRow } from '../../ui/layout/row';
import { Divider, Section } from '../../ui/layout/section';
import { Dialog } from '../../ui/overlays/dialog';
import { Sheet } from '../../ui/overlays/sheet';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { MixNameDialog } from './mix-name-dialog';
import { describeMix } from './stem-options';
import type { MixEditor } from './use-mix-editor';

export function RecipePicker({ editor }: { editor: MixEditor }): ReactElement {
  const { mix, changeMix } = editor;
  const recipes = useRecords('mixes');
  const [isOpen, setIsOpen] = useState(false);
  // It stays in the list, so that trying a recipe does not lose the user's unsaved changes.
  const [unsavedMix, setUnsavedMix] = useState<MixRecipe>();
  const selectedRecipe = findUneditedRecipe(mix, recipes);
  const isUnsaved = !selectedRecipe && !isMixSilent(mix);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    setUnsavedMix(isUnsaved ? mix : undefined);
    setIsOpen(true);
  }

  return (
    <Section>
      <LinkRow label="Mix" value={getMixLabel(mix, recipes)} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        title="Mixes"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <View accessibilityRole="radiogroup" aria-label="Mixes">
          <Section>
            <RecipeRow
              label={SILENCE_LABEL}
              detail="Bells still ring"
              isSelected={isMixSilent(mix)}
              onSelect={() => changeMix(SILENT_MIX)}
            />
            {unsavedMix && (
              <RecipeRow
                label={getMixLabel(unsavedMix, recipes)}
                detail={describeMix(unsavedMix)}
                isSelected={isUnsaved}
                onSelect={() => changeMix(unsavedMix)}
              />
            )}
            {sortMixes(recipes).map((recipe) => (
              <RecipeRow
                key={recipe.id}
                label={recipe.name}
                detail={describeMix(recipe)}
                isSelected={recipe === selectedRecipe}
                onSelect={() => changeMix(recipe)}
              >
                {!recipe.builtIn && <RecipeActions recipe={recipe} />}
              </RecipeRow>
            ))}
          </Section>
        </View>
      </Sheet>
    </Section>
  );
}

const CHECK_SIZE = 20;

interface RecipeRowProps {
  label: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Buttons at the end of the row, outside its touch target. */
  children?: ReactNode;
}

function RecipeRow({
  label,
  detail,
  isSelected,
  onSelect,
  children,
}: RecipeRowProps): ReactElement {
  return (
    <PressGuardView>
      <Divider />
      <View style={styles.row}>
        <Touchable
          label={label}
          accessibilityRole="radio"
          accessibilityHint={detail}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.target}
        >
          <View style={styles.check}>
            {isSelected && <Icon name="check" size={CHECK_SIZE} tone="accent" />}
          </View>
          <View style={styles.labels}>
            <Text tone={isSelected ? 'accent' : 'text'}>{label}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </Touchable>
        {children}
      </View>
    </PressGuardView>
  );
}

/** The Rename and Delete buttons of a custom recipe, with their dialogs. */
function RecipeActions({ recipe }: { recipe: MixRecipe }): ReactElement {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  check: { width: CHECK_SIZE },
  labels: { flex: 1 },
});
