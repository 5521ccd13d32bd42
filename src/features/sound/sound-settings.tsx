import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import type { Settings } from '../../domain/settings/settings';
import { SILENCE_LABEL } from '../../domain/sound/mix-list';
import { VOLUME_RANGE } from '../../domain/sound/mix-recipe';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { FieldError } from '../../ui/inputs/text-field';
import { Section, SectionItem } from '../../ui/layout/section';
import { BellPickerRow, MixPickerRow, useBellPreview } from './picker-rows';

interface SoundSettingsProps {
  onChange: (changes: Partial<Settings>) => unknown;
}

export function SoundSettings({ onChange }: SoundSettingsProps): ReactElement {
  const settings = useValue('settings');
  const { previewBell, errorMessage } = useBellPreview();

  function changeBellVolume(bellVolume: number): unknown {
    previewBell(settings.phaseBell === 'none' ? 'bowl' : settings.phaseBell, bellVolume);
    return onChange({ bellVolume });
  }

  return (
    <Section title="Sound" footnote="The default mix plays in each mode whose sound is Default.">
      <MixPickerRow
        label="Default mix"
        extraOptions={[{ value: undefined, label: SILENCE_LABEL }]}
        value={settings.defaultMixId}
        onChange={(defaultMixId) => onChange({ defaultMixId })}
      />
      <BellPickerRow
        label="Phase bell"
        detail="Focus and Breathe"
        value={settings.phaseBell}
        onChange={(phaseBell) => onChange({ phaseBell })}
      />
      <SwitchRow
        label="Ring when silenced"
        detail="Bells play at the media volume. Uses more battery."
        value={settings.ringsWhenSilenced ?? false}
        onChange={(ringsWhenSilenced) => onChange({ ringsWhenSilenced })}
      />
      <SectionItem>
        <Slider
          label="Bell volume"
          value={settings.bellVolume}
          range={VOLUME_RANGE}
          onCommit={changeBellVolume}
        />
        <FieldError message={errorMessage} />
      </SectionItem>
    </Section>
  );
}
