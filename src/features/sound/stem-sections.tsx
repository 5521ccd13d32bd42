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
import { PickerRow } from '../../ui/inputs/picker-row';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Banner } from '../../ui/layout/banner';
import { Section, SectionItem } from '../../ui/layout/section';
import {
  ACCENT_OPTIONS,
  AMBIENCE_OPTIONS,
  BAND_OPTIONS,
  BEAT_OPTIONS,
  RATE_OPTIONS,
  SOLFEGGIO_OPTIONS,
} from './stem-options';
import type { MixEditor } from './use-mix-editor';

const STEM_TEXTS: Record<StemName, { label: string; detail: string }> = {
  ambience: { label: 'Ambience', detail: 'Rain, surf, thunder, wind or noise' },
  beat: { label: 'Beat', detail: 'A binaural beat or a drone' },
  accent: { label: 'Accent', detail: 'An occasional bowl or chime' },
};

interface StemSectionProps {
  editor: MixEditor;
  stemName: StemName;
  /** The stem's own rows, shown above its volume while it is on. */
  children: ReactNode;
}

function StemSection({ editor, stemName, children }: StemSectionProps): ReactElement {
  const { mix, changeMix, previewChange } = editor;
  const { label, detail } = STEM_TEXTS[stemName];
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
              label={`${label} volume`}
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
    <StemSection editor={editor} stemName="ambience">
      <PickerRow
        label="Sound"
        options={AMBIENCE_OPTIONS}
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
    <StemSection editor={editor} stemName="beat">
      <SectionItem>
        <SegmentedControl
          label="Beat type"
          options={BEAT_OPTIONS}
          value={beat.kind}
          onChange={(kind) => changeBeat({ kind })}
        />
        {beat.kind === 'binaural' && (
          <Banner icon="headphones" message="Use headphones: each ear gets its own tone." />
        )}
      </SectionItem>
      {beat.kind === 'binaural' ? (
        <>
          <PickerRow
            label="Band"
            options={BAND_OPTIONS}
            value={beat.band}
            onChange={(band) => changeBeat({ band })}
            shouldStayOpen
          />
          <SectionItem>
            <Slider
              label="Carrier"
              value={beat.carrierHz}
              range={CARRIER_HZ_RANGE}
              formatValue={(carrierHz) => `${carrierHz} Hz`}
              onCommit={(carrierHz) => changeBeat({ carrierHz })}
            />
          </SectionItem>
        </>
      ) : (
        <PickerRow
          label="Frequency"
          options={SOLFEGGIO_OPTIONS}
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
    <StemSection editor={editor} stemName="accent">
      <SectionItem>
        <SegmentedControl
          label="Accent type"
          options={ACCENT_OPTIONS}
          value={mix.accent.kind}
          onChange={(kind) => changeMix(updateStem(mix, 'accent', { kind }))}
        />
        <SegmentedControl
          label="Accent rate"
          options={RATE_OPTIONS}
          value={mix.accent.rate}
          onChange={(rate) => changeMix(updateStem(mix, 'accent', { rate }))}
        />
      </SectionItem>
    </StemSection>
  );
}
