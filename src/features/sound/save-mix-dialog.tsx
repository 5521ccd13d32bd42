import type { ReactElement } from 'react';

import { canSaveMix } from '../../application/purchases/free-limits';
import { useApplication } from '../../application/react/application-context';
import { useRecords } from '../../application/react/storage-hooks';
import { saveMix } from '../../application/sound/mixes';
import type { Mode } from '../../domain/session/mode';
import { findReplacedMix } from '../../domain/sound/mix-list';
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
  return (
    <MixNameDialog
      title="Name this mix"
      isOpen={isOpen}
      initialName={recipes.find(({ id, builtIn }) => id === mix.id && !builtIn)?.name ?? ''}
      reservedRecipes={recipes}
      findReplacedRecipe={(name) => findReplacedMix(recipes, mix.id, name)}
      exceedsFreeLimit={(name) => !canSaveMix(application, name)}
      onSubmit={(name) => saveMix(application, mode, name)}
      onClose={onClose}
    />
  );
}
