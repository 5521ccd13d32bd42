import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRecords } from '../../application/react/hooks';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import {
  findUneditedRecipe,
  getMixLabel,
  SILENCE_LABEL,
  sortMixes,
} from '../../domain/sound/mix-list';
import { isMixSilent, type MixRecipe } from '../../domain/sound/mix-recipe';
import { Button } from '../../ui/inputs/button';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { Sheet } from '../../ui/overlays/sheet';
import { RecipeActions, RecipeRow } from './recipe-row';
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
