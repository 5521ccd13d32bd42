import type { ReactElement, ReactNode } from 'react';

import { VOLUME_RANGE } from '../../domain/sound/mix-recipe';
import { switchStem, updateStem, type StemName } from '../../domain/sound/stems';
import { Slider } from '../../ui/inputs/slider';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section, SectionItem } from '../../ui/layout/section';
import type { MixEditor } from './use-mix-editor';

interface StemSectionProps {
  editor: MixEditor;
  stemName: StemName;
  label: string;
  detail: string;
  /** The stem's own rows, shown above its volume while it is on. */
  children: ReactNode;
}

export function StemSection({
  editor: { mix, changeMix, previewChange },
  stemName,
  label,
  detail,
  children,
}: StemSectionProps): ReactElement {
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
