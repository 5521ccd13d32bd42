import { useMemo, type ReactElement } from 'react';

import { createPresetDraft } from '../../application/presets/presets';
import { useApplication } from '../../application/react/application-context';
import { useModeParam } from '../navigation/use-mode-param';
import { PresetEditor } from './preset-editor';

export function NewPresetScreen(): ReactElement {
  const application = useApplication();
  const mode = useModeParam();
  const preset = useMemo(() => createPresetDraft(application, mode), [application, mode]);
  return <PresetEditor key={preset.id} title={`New ${mode} preset`} initialPreset={preset} />;
}
