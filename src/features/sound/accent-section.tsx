import type { ReactElement } from 'react';

import { updateStem } from '../../domain/sound/stems';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { SectionItem } from '../../ui/layout/section';
import { ACCENT_OPTIONS, RATE_OPTIONS } from './stem-options';
import { StemSection } from './stem-section';
import type { MixEditor } from './use-mix-editor';

export function AccentSection({ editor }: { editor: MixEditor }): ReactElement {
  const { mix, changeMix } = editor;
  return (
    <StemSection
      editor={editor}
      stemName="accent"
      label="Accent"
      detail="An occasional bowl or chime"
    >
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
