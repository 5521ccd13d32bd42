import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecords, useSelector } from '../../application/react/hooks';
import { getModeMix } from '../../application/sound/mixes';
import type { Mode } from '../../domain/session/session';
import { getMixLabel } from '../../domain/sound/mix-list';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { IconButton } from '../../ui/inputs/icon-button';

/** It is tinted while the mode has a soundscape. */
export function MixerButton({ mode }: { mode: Mode }): ReactElement {
  const mix = useSelector((core) => getModeMix(core, mode));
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
