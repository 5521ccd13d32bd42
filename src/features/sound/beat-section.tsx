import type { ReactElement } from 'react';

import { CARRIER_HZ_RANGE } from '../../domain/sound/mix-recipe';
import type { Mix } from '../../domain/sound/sound-plan';
import { STEM_DEFAULTS, updateStem } from '../../domain/sound/stems';
import { PickerRow } from '../../ui/inputs/picker-row';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { Slider } from '../../ui/inputs/slider';
import { Banner } from '../../ui/layout/banner';
import { SectionItem } from '../../ui/layout/section';
import { BAND_OPTIONS, BEAT_OPTIONS, SOLFEGGIO_OPTIONS } from './stem-options';
import { StemSection } from './stem-section';
import type { MixEditor } from './use-mix-editor';

export function BeatSection({ editor }: { editor: MixEditor }): ReactElement {
  const beat = { ...STEM_DEFAULTS.beat, ...editor.mix.beat };

  function changeBeat(changes: Partial<Mix['beat']>): void {
    editor.changeMix(updateStem(editor.mix, 'beat', { ...beat, ...changes }));
  }

  return (
    <StemSection editor={editor} stemName="beat" label="Beat" detail="A binaural beat or a drone">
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
            staysOpen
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
          staysOpen
        />
      )}
    </StemSection>
  );
}
