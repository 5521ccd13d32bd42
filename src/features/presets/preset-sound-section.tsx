import type { ReactElement } from 'react';

import { UNSAVED_MIX_ID } from '../../application/presets/presets';
import { NO_MIX_ID } from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';
import { Section } from '../../ui/layout/section';
import { MixPickerRow } from '../sound/picker-rows';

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
  const options = [
    {
      value: undefined,
      label: i18n.t('Unchanged'),
      detail: i18n.t('Selecting the preset leaves the sound alone'),
    },
    { value: NO_MIX_ID, label: i18n.t('Sound off'), detail: i18n.t('Bells still ring') },
  ];
  const unsavedOption = { value: UNSAVED_MIX_ID, label: i18n.t('Current mix') };
  const footnote = i18n.t('The current mix is saved too, under the preset’s name.');
  return (
    <Section footnote={mixId === UNSAVED_MIX_ID ? footnote : undefined}>
      <MixPickerRow
        label={i18n.t('Sound')}
        extraOptions={hasUnsavedMix ? [unsavedOption, ...options] : options}
        value={mixId}
        onChange={onChange}
      />
    </Section>
  );
}
