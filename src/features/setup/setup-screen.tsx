import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { adjustSetup } from '../../application/presets/adjust-setup';
import { selectPreset } from '../../application/presets/select-preset';
import { useApplication } from '../../application/react/application-context';
import type { PresetChanges } from '../../domain/presets/preset-changes';
import { MODE_LABELS, type Mode } from '../../domain/session/mode';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { AccentProvider } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { MixerButton } from '../mixer/mixer-button';
import type { NumberRowProps } from '../presets/fields-props';
import { NewPresetButton } from '../presets/new-preset-button';
import { PresetFields } from '../presets/preset-fields';
import { NotificationBanner } from '../session/notification-banner';
import { StartButton } from '../session/start-button';
import { PresetPicker } from './preset-picker';
import { SetupFigure } from './setup-figure';
import { useSetupPreset } from './use-setup-preset';

function StepperRow({ unit, ...stepperProps }: NumberRowProps): ReactElement {
  function formatValue(value: number): string {
    if (value === 0) return 'Off';
    return unit ? `${value} ${unit}` : String(value);
  }
  return <Stepper {...stepperProps} formatValue={formatValue} />;
}

/** The tab of one mode. Each change is stored at once, and Start runs what is shown. */
export function SetupScreen({ mode }: { mode: Mode }): ReactElement {
  const application = useApplication();
  const preset = useSetupPreset(mode);
  const { runAction, errorMessage } = useAsyncAction('presets');

  function changeSetup(changes: PresetChanges): Promise<boolean> {
    return runAction(() => adjustSetup(application, mode, changes));
  }

  return (
    <AccentProvider name={mode}>
      <Screen
        title={MODE_LABELS[mode]}
        headerAction={
          <PresetPicker
            preset={preset}
            onSelect={(selected) => runAction(() => selectPreset(application, selected))}
          />
        }
        banner={<NotificationBanner />}
        figure={<SetupFigure preset={preset} onChange={changeSetup} />}
        errorMessage={errorMessage}
        footer={
          <View style={styles.actions}>
            <StartButton mode={mode} style={styles.start} />
            <MixerButton mode={mode} />
          </View>
        }
      >
        <PresetFields preset={preset} errors={{}} onChange={changeSetup} NumberRow={StepperRow} />
        <NewPresetButton mode={mode} variant="plain" label="Save as preset" />
      </Screen>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  start: { flex: 1 },
});
