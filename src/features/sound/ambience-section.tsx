import type { ReactElement } from 'react';

import { updateStem } from '../../domain/sound/stems';
import { PickerRow } from '../../ui/inputs/picker-row';
import { AMBIENCE_OPTIONS } from './stem-options';
import { StemSection } from './stem-section';
import type { MixEditor } from './use-mix-editor';

export function AmbienceSection({ editor }: { editor: MixEditor }): ReactElement {
  const { mix, changeMix } = editor;
  return (
    <StemSection
      editor={editor}
      stemName="ambience"
      label="Ambience"
      detail="Rain, surf, thunder, wind or noise"
    >
      <PickerRow
        label="Sound"
        options={AMBIENCE_OPTIONS}
        value={mix.ambience.kind}
        onChange={(kind) => changeMix(updateStem(mix, 'ambience', { kind }))}
        staysOpen
      />
    </StemSection>
  );
}
