import type { ReactElement } from 'react';

import type { Preset } from '../../domain/presets/preset';
import { BreatheFields } from './breathe-fields';
import { FocusFields } from './focus-fields';
import { MeditateFields } from './meditate-fields';
import type { FieldsProps } from './preset-number-row';

export function PresetFields({ preset, ...fieldsProps }: FieldsProps<Preset>): ReactElement {
  switch (preset.mode) {
    case 'focus':
      return <FocusFields preset={preset} {...fieldsProps} />;
    case 'meditate':
      return <MeditateFields preset={preset} {...fieldsProps} />;
    case 'breathe':
      return <BreatheFields preset={preset} {...fieldsProps} />;
  }
}
