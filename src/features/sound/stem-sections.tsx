import type { ReactElement, ReactNode } from 'react';

import {
  CARRIER_HZ_RANGE,
  STEM_DEFAULTS,
  switchStem,
  updateStem,
  VOLUME_RANGE,
  type Mix,
  type StemName,
} from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { PickerRow } from '../../ui/inputs/picker-row';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Banner } from '../../ui/layout/banner';
import { Section, SectionItem } from '../../ui/layout/section';
import {
  formatFrequency,
  getAccentOptions,
  getAmbienceOptions,
  getBandOptions,
  getBeatOptions,
  getRateOptions,
  getSolfeggioOptions,
} from './stem-options';
import type { MixEditor } from './use-mix-editor';

interface StemSectionProps {
  editor: MixEditor;
  stemName: StemName;
  label: string;
  detail: string;
  volumeLabel: string;
  /** The stem's own rows, shown above its volume while it is on. */
  children: ReactNode;
}

function StemSection({
  editor,
  stemName,
  label,
  detail,
  volumeLabel,
  children,
}: StemSectionProps): ReactElement {
  const { mix, changeMix, previewChange } = editor;
  const isOn = mix[stemName].kind !== 'off';
  return (
    <Section>
      <SwitchRow
        label={label}
        detail={detail}
        value={isOn}
        onChange={(nextIsOn) => changeMix(switchStem(mix, stemName, nextIsOn))}
      />
      {isOn && (
        <>
          {children}
          <SectionItem>
            <Slider
              label={volumeLabel}
              value={mix[stemName].vol}
              range={VOLUME_RANGE}
              onChange={(vol) => previewChange(updateStem(mix, stemName, { vol }))}
              onCommit={(vol) => changeMix(updateStem(mix, stemName, { vol }))}
            />
          </SectionItem>
        </>
      )}
    </Section>
  );
}

export function AmbienceSection({ editor }: { editor: MixEditor }): ReactElement {
  const { mix, changeMix } = editor;
  return (
    <StemSection
      editor={editor}
      stemName="ambience"
      label={i18n.t('Ambience', {}, { comment: 'A layer of a mix: rain, wind or noise' })}
      detail={i18n.t('Rain, surf, thunder, wind or noise')}
      volumeLabel={i18n.t('Ambience volume')}
    >
      <PickerRow
        label={i18n.t('Sound')}
        options={getAmbienceOptions()}
        value={mix.ambience.kind}
        onChange={(kind) => changeMix(updateStem(mix, 'ambience', { kind }))}
        shouldStayOpen
      />
    </StemSection>
  );
}

export function BeatSection({ editor }: { editor: MixEditor }): ReactElement {
  const beat = { ...STEM_DEFAULTS.beat, ...editor.mix.beat };

  function changeBeat(changes: Partial<Mix['beat']>): void {
    editor.changeMix(updateStem(editor.mix, 'beat', { ...beat, ...changes }));
  }

  return (
    <StemSection
      editor={editor}
      stemName="beat"
      label={i18n.t('Beat', {}, { comment: 'A layer of a mix: a binaural beat or a steady tone' })}
      detail={i18n.t('A binaural beat or a drone')}
      volumeLabel={i18n.t('Beat volume')}
    >
      <SectionItem>
        <SegmentedControl
          label={i18n.t('Beat type')}
          options={getBeatOptions()}
          value={beat.kind}
          onChange={(kind) => changeBeat({ kind })}
        />
        {beat.kind === 'binaural' && (
          <Banner
            icon="headphones"
            message={i18n.t('Use headphones: each ear gets its own tone.')}
          />
        )}
      </SectionItem>
      {beat.kind === 'binaural' ? (
        <>
          <PickerRow
            label={i18n.t(
              'Band',
              {},
              { comment: 'A brainwave band: delta, theta, alpha or gamma' },
            )}
            options={getBandOptions()}
            value={beat.band}
            onChange={(band) => changeBeat({ band })}
            shouldStayOpen
          />
          <SectionItem>
            <Slider
              label={i18n.t('Carrier', {}, { comment: 'The base frequency of a binaural beat' })}
              value={beat.carrierHz}
              range={CARRIER_HZ_RANGE}
              formatValue={formatFrequency}
              onCommit={(carrierHz) => changeBeat({ carrierHz })}
            />
          </SectionItem>
        </>
      ) : (
        <PickerRow
          label={i18n.t('Frequency')}
          options={getSolfeggioOptions()}
          value={beat.solfeggioHz}
          onChange={(solfeggioHz) => changeBeat({ solfeggioHz })}
          shouldStayOpen
        />
      )}
    </StemSection>
  );
}

export function AccentSection({ editor }: { editor: MixEditor }): ReactElement {
  const { mix, changeMix } = editor;
  return (
    <StemSection
      editor={editor}
      stemName="accent"
      label={i18n.t('Accent', {}, { comment: 'A layer of a mix: an occasional bell' })}
      detail={i18n.t('An occasional bowl or chime')}
      volumeLabel={i18n.t('Accent volume')}
    >
      <SectionItem>
        <SegmentedControl
          label={i18n.t('Accent type')}
          options={getAccentOptions()}
          value={mix.accent.kind}
          onChange={(kind) => changeMix(updateStem(mix, 'accent', { kind }))}
        />
        <SegmentedControl
          label={i18n.t('Accent rate')}
          options={getRateOptions()}
          value={mix.accent.rate}
          onChange={(rate) => changeMix(updateStem(mix, 'accent', { rate }))}
        />
      </SectionItem>
    </StemSection>
  );
}
