import type { ReactElement } from 'react';

import { useValue } from '../../application/react/store-hooks';
import type { Settings } from '../../domain/settings/settings';
import { SILENCE_LABEL } from '../../domain/sound/mix-list';
import { VOLUME_RANGE } from '../../domain/sound/mix-recipe';
import { FieldError } from '../../ui/field-error';
import { Section, SectionItem } from '../../ui/section';
import { Slider } from '../../ui/slider';
import { SwitchRow } from '../../ui/switch-row';
import { BellPickerRow } from './bell-picker-row';
import { MixPickerRow } from './mix-picker-row';
import { useBellPreview } from './use-bell-preview';

interface SoundSettingsProps {
  changeSettings: (changes: Partial<Settings>) => Promise<unknown>;
}

export function SoundSettings({ changeSettings }: SoundSettingsProps): ReactElement {
  const settings = useValue('settings');
  const { previewBell, errorMessage } = useBellPreview();

  function changeBellVolume(bellVolume: number): Promise<unknown> {
    previewBell(settings.phaseBell === 'none' ? 'bowl' : settings.phaseBell, bellVolume);
    return changeSettings({ bellVolume });
  }

  return (
    <Section
      title="Sound"
      footnote="The default mix plays unless a preset or a mode’s mixer has its own."
    >
      <MixPickerRow
        label="Default mix"
        emptyLabel={SILENCE_LABEL}
        value={settings.defaultMixId}
        onChange={(defaultMixId) => changeSettings({ defaultMixId })}
      />
      <BellPickerRow
        label="Phase bell"
        detail="Focus and Breathe"
        value={settings.phaseBell}
        onChange={(phaseBell) => changeSettings({ phaseBell })}
      />
      <SectionItem>
        <Slider
          label="Bell volume"
          value={settings.bellVolume}
          range={VOLUME_RANGE}
          onCommit={changeBellVolume}
        />
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
      </SectionItem>
      <SwitchRow
        label="Breath tones"
        detail="A soft tone marks each phase, also on a locked phone"
        value={settings.breathTonesOn}
        onChange={(breathTonesOn) => changeSettings({ breathTonesOn })}
      />
    </Section>
  );
}
