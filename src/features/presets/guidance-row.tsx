import type { ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { updateSettings } from '../../application/settings/update-settings';
import type { BreathePreset } from '../../domain/presets/preset';
import { BREATH_TONE_VOLUME_RANGE, type Settings } from '../../domain/settings/settings';
import { getBreathToneVolume } from '../../domain/sound/session-sound';
import { OptionList, type Option } from '../../ui/inputs/option-list';
import { SheetRow } from '../../ui/inputs/sheet-row';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAsyncAction } from '../feedback/use-async-action';
import type { FieldsProps } from './preset-number-row';

const SUMMARIES = {
  visual: { withTones: 'Visual, with breath tones', withoutTones: 'Visual' },
  haptic: { withTones: 'Haptic, with breath tones', withoutTones: 'Haptic' },
};
const HAPTICS_OFF_MESSAGE = 'Haptics are off. Turn them on in Settings to feel the pulses.';

/** A row that opens the preset's guidance, and the breath tones that all patterns share. */
export function GuidanceRow({ preset, onChange }: FieldsProps<BreathePreset>): ReactElement {
  const application = useApplication();
  const settings = useValue('settings');
  const { runAction, errorMessage } = useAsyncAction('settings');
  const areHapticsOn = settings.haptics > 0;
  const options: Option<BreathePreset['guidance']>[] = [
    { value: 'visual', label: 'Visual', detail: 'Follow the bloom on the screen.' },
    {
      value: 'haptic',
      label: 'Haptic',
      detail: areHapticsOn
        ? 'The screen dims. Close your eyes and follow the pulses.'
        : HAPTICS_OFF_MESSAGE,
    },
  ];
  const summary =
    preset.guidance === 'haptic' && !areHapticsOn
      ? HAPTICS_OFF_MESSAGE
      : SUMMARIES[preset.guidance][settings.breathTonesOn ? 'withTones' : 'withoutTones'];

  function changeSettings(changes: Partial<Settings>): Promise<boolean> {
    return runAction(() => updateSettings(application, changes));
  }

  return (
    <SheetRow label="Guidance" summary={summary}>
      <OptionList
        label="Guidance"
        options={options}
        value={preset.guidance}
        onChange={(guidance) => onChange({ guidance })}
      />
      <Section footnote="Breath tones apply to every pattern.">
        <SwitchRow
          label="Breath tones"
          detail="A soft tone marks each step, also on a locked phone"
          value={settings.breathTonesOn}
          error={errorMessage}
          onChange={(breathTonesOn) => changeSettings({ breathTonesOn })}
        />
        {settings.breathTonesOn && (
          <SectionItem>
            <Slider
              label="Tone volume"
              value={getBreathToneVolume(settings)}
              range={BREATH_TONE_VOLUME_RANGE}
              onCommit={(breathToneVolume) => changeSettings({ breathToneVolume })}
            />
          </SectionItem>
        )}
      </Section>
    </SheetRow>
  );
}
