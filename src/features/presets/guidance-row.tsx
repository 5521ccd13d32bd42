import type { ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { updateSettings } from '../../application/settings/update-settings';
import type { BreathePreset } from '../../domain/presets/preset';
import { BREATH_TONE_VOLUME_RANGE, type Settings } from '../../domain/settings/settings';
import { getBreathToneVolume } from '../../domain/sound/session-sound';
import { i18n } from '../../i18n/i18n';
import { OptionList, type Option } from '../../ui/inputs/option-list';
import { SheetRow } from '../../ui/inputs/sheet-row';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAsyncAction } from '../feedback/use-async-action';
import type { FieldsProps } from './preset-number-row';

type Guidance = BreathePreset['guidance'];

function describeHapticGuidance({ haptics }: Settings): string {
  return haptics > 0
    ? i18n.t('The screen dims. Close your eyes and follow the pulses.')
    : i18n.t('Haptics are off. Turn them on in Settings to feel the pulses.');
}

function summarizeGuidance(guidance: Guidance, settings: Settings): string {
  const { haptics, breathTonesOn } = settings;
  if (guidance === 'visual') {
    return breathTonesOn ? i18n.t('Visual, with breath tones') : i18n.t('Visual');
  }
  if (haptics === 0) return describeHapticGuidance(settings);
  return breathTonesOn ? i18n.t('Haptic, with breath tones') : i18n.t('Haptic');
}

/** A row that opens the preset's guidance, and the breath tones that all patterns share. */
export function GuidanceRow({ preset, onChange }: FieldsProps<BreathePreset>): ReactElement {
  const application = useApplication();
  const settings = useValue('settings');
  const { runAction, errorMessage } = useAsyncAction('settings');
  const options: Option<Guidance>[] = [
    {
      value: 'visual',
      label: i18n.t('Visual', {}, { comment: 'Breaths paced on the screen' }),
      detail: i18n.t('Follow the bloom on the screen.'),
    },
    {
      value: 'haptic',
      label: i18n.t('Haptic', {}, { comment: 'Breaths paced by vibration' }),
      detail: describeHapticGuidance(settings),
    },
  ];

  function changeSettings(changes: Partial<Settings>): Promise<boolean> {
    return runAction(() => updateSettings(application, changes));
  }

  return (
    <SheetRow
      label={i18n.t('Guidance', {}, { comment: 'How breaths are paced: visually or by vibration' })}
      summary={summarizeGuidance(preset.guidance, settings)}
    >
      <OptionList
        label={i18n.t('Guidance')}
        options={options}
        value={preset.guidance}
        onChange={(guidance) => onChange({ guidance })}
      />
      <Section footnote={i18n.t('Breath tones apply to every pattern.')}>
        <SwitchRow
          label={i18n.t('Breath tones')}
          detail={i18n.t('A soft tone marks each step, also on a locked phone')}
          value={settings.breathTonesOn}
          error={errorMessage}
          onChange={(breathTonesOn) => changeSettings({ breathTonesOn })}
        />
        {settings.breathTonesOn && (
          <SectionItem>
            <Slider
              label={i18n.t('Tone volume')}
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
