import type { ReactElement } from 'react';

import { canSaveMix } from '../../application/purchases/free-limits';
import { useApplication } from '../../application/react/application-context';
import { useRecords } from '../../application/react/store-hooks';
import { saveMix } from '../../application/sound/mix-recipes';
import type { Mode } from '../../domain/session/mode';
import { MixNameDialog } from './mix-name-dialog';
import { useModeMix } from './use-mode-mix';

interface SaveMixDialogProps {
  mode: Mode;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveMixDialog({ mode, isOpen, onClose }: SaveMixDialogProps): ReactElement {
  const application = useApplication();
  const mix = useModeMix(mode);
  const recipes = useRecords('mixes');
  const customRecipes = recipes.filter(({ builtIn }) => !builtIn);
  return (
    <MixNameDialog
      title="Name this mix"
      isOpen={isOpen}
      initialName={customRecipes.find(({ id }) => id === mix.id)?.name ?? ''}
      reservedRecipes={recipes.filter(({ builtIn }) => builtIn)}
      replaceableRecipes={customRecipes}
      exceedsFreeLimit={(name) => !canSaveMix(application, name)}
      onSubmit={(name) => saveMix(application, mode, name)}
      onClose={onClose}
    />
  );
}
