import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useRecords } from '../../application/react/hooks';
import { deleteMix, renameMix } from '../../application/sound/mixes';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { IconButton } from '../../ui/inputs/icon-button';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { Touchable } from '../../ui/inputs/touchable';
import { Divider } from '../../ui/layout/section';
import { Dialog } from '../../ui/overlays/dialog';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { MixNameDialog } from './mix-name-dialog';

const CHECK_SIZE = 20;

interface RecipeRowProps {
  label: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Buttons at the end of the row, outside its touch target. */
  children?: ReactNode;
}

export function RecipeRow({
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
