import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { PresetEditor } from './preset-editor';

export function EditPresetScreen(): ReactElement {
  const { storage } = useApplication();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Not a subscription, because the editor stays on screen while it closes after a deletion.
  const preset = useMemo(() => storage.getRecord('presets', id), [storage, id]);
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
