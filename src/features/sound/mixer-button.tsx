import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecords } from '../../application/react/storage-hooks';
import type { Mode } from '../../domain/session/mode';
import { getMixLabel } from '../../domain/sound/mix-list';
import { isMixSilent } from '../../domain/sound/stems';
import { IconButton } from '../../ui/inputs/icon-button';
import { useModeMix } from './use-mode-mix';

/** It is tinted while the mode has a soundscape. */
export function MixerButton({ mode }: { mode: Mode }): ReactElement {
  const mix = useModeMix(mode);
  const recipes = useRecords('mixes');
  return (
    <IconButton
      icon="mixer"
      label={`Mixer: ${getMixLabel(mix, recipes)}`}
      size="large"
      variant={isMixSilent(mix) ? 'filled' : 'tinted'}
      onPress={() => router.navigate({ pathname: '/mixer', params: { mode } })}
    />
  );
}
