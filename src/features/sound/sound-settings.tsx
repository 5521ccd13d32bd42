import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import type { Settings } from '../../domain/settings/settings';
import { VOLUME_RANGE } from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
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
    <Section
      title={i18n.t('Sound')}
      footnote={i18n.t('The default mix plays in each mode whose sound is Default.')}
    >
      <MixPickerRow
        label={i18n.t('Default mix')}
        extraOptions={[{ value: undefined, label: i18n.t('Sound off') }]}
        value={settings.defaultMixId}
        onChange={(defaultMixId) => onChange({ defaultMixId })}
      />
      <BellPickerRow
        label={i18n.t('Phase bell', {}, { comment: 'The bell at the end of each phase' })}
        detail={i18n.t('Focus and Breathe')}
        value={settings.phaseBell}
        onChange={(phaseBell) => onChange({ phaseBell })}
      />
      <SwitchRow
        label={i18n.t('Ring when silenced')}
        detail={i18n.t('Bells play at the media volume. Uses more battery.')}
        value={settings.ringsWhenSilenced ?? false}
        onChange={(ringsWhenSilenced) => onChange({ ringsWhenSilenced })}
      />
      <SectionItem>
        <Slider
          label={i18n.t('Bell volume')}
          value={settings.bellVolume}
          range={VOLUME_RANGE}
          onCommit={changeBellVolume}
        />
        <FieldError message={errorMessage} />
      </SectionItem>
    </Section>
  );
}
