import type { ReactElement } from 'react';

import { UNSAVED_MIX_ID } from '../../application/presets/presets';
import { NO_MIX_ID } from '../../domain/presets/preset';
import { SILENCE_LABEL } from '../../domain/sound/mix-list';
import { Section } from '../../ui/layout/section';
import { MixPickerRow } from '../sound/picker-rows';

const OPTIONS = [
  { value: undefined, label: 'Unchanged', detail: 'Selecting the preset leaves the sound alone' },
  { value: NO_MIX_ID, label: SILENCE_LABEL, detail: 'Bells still ring' },
];

const UNSAVED_MIX_OPTION = { value: UNSAVED_MIX_ID, label: 'Current mix' };

interface PresetSoundSectionProps {
  mixId: string | undefined;
  /** Offers the mode's unsaved mix too. */
  hasUnsavedMix: boolean;
  onChange: (mixId: string | undefined) => void;
}

export function PresetSoundSection({
  mixId,
  hasUnsavedMix,
  onChange,
}: PresetSoundSectionProps): ReactElement {
  const footnote = 'The current mix is saved too, under the preset’s name.';
  return (
    <Section footnote={mixId === UNSAVED_MIX_ID ? footnote : undefined}>
      <MixPickerRow
        label="Sound"
        extraOptions={hasUnsavedMix ? [UNSAVED_MIX_OPTION, ...OPTIONS] : OPTIONS}
        value={mixId}
        onChange={onChange}
      />
    </Section>
  );
}
