import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import {
  FOCUS_MINUTES_RANGE,
  MEDITATE_MINUTES_RANGE,
  type Preset,
} from '../../domain/presets/preset';
import type { PresetChanges } from '../../domain/presets/preset-changes';
import { Dial } from '../../ui/dial';
import { MinutesDial } from '../../ui/minutes-dial';
import { MAX_FIXED_FONT_SCALE, Text } from '../../ui/text';
import { PatternFigure } from './pattern-figure';
import { useFigureSize } from './use-figure-size';

const OPEN_RING_PROGRESS = 11 / 12;

interface SetupFigureProps {
  preset: Preset;
  onChange: (changes: PresetChanges) => unknown;
}

export function SetupFigure({ preset, onChange }: SetupFigureProps): ReactElement {
  const size = useFigureSize();
  switch (preset.mode) {
    case 'focus':
      return (
        <MinutesDial
          label="Work dial"
          size={size}
          range={FOCUS_MINUTES_RANGE}
          value={preset.workMin}
          onChange={(workMin) => onChange({ workMin })}
        />
      );
    case 'meditate':
      if (preset.kind === 'open' || preset.durationMin === undefined)
        return <OpenRing size={size} />;
      return (
        <MinutesDial
          label="Length dial"
          size={size}
          range={MEDITATE_MINUTES_RANGE}
          value={preset.durationMin}
          onChange={(durationMin) => onChange({ durationMin })}
        />
      );
    case 'breathe':
      return <PatternFigure preset={preset} size={size} />;
  }
}

function OpenRing({ size }: { size: number }): ReactElement {
  const progress = useSharedValue(OPEN_RING_PROGRESS);
  return (
    <Dial size={size} progress={progress}>
      <Text variant="display" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        Open
      </Text>
      <Text variant="secondary" isCentered maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        End when ready
      </Text>
    </Dial>
  );
}
