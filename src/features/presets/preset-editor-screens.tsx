import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { createPresetDraft } from '../../application/presets/save-preset';
import { useApplication } from '../../application/react/application-context';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useModeParam } from '../navigation/use-mode-param';
import { PresetEditor } from './preset-editor';

export function NewPresetScreen(): ReactElement {
  const application = useApplication();
  const mode = useModeParam();
  const preset = useMemo(() => createPresetDraft(application, mode), [application, mode]);
  return <PresetEditor key={preset.id} title={`New ${mode} preset`} initialPreset={preset} />;
}

export function EditPresetScreen(): ReactElement {
  const { store } = useApplication();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Not a subscription, because the editor stays on screen while it closes after a deletion.
  const preset = useMemo(() => store.getRecord('presets', id), [store, id]);
  if (!preset) return <NotFoundScreen />;
  return (
    <PresetEditor
      key={id}
      title="Edit preset"
      initialPreset={preset}
      isDeletable={!preset.builtIn}
    />
  );
}
