import type { ReactElement } from 'react';

import { adjustSetup, getSetup, selectPreset } from '../../../application/presets/setups';
import { useApplication, useSelector } from '../../../application/react/hooks';
import type { PresetChanges } from '../../../domain/presets/preset-changes';
import type { Mode } from '../../../domain/session/session';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { getModeLabel } from '../../../text/session/session-labels';
import { formatDuration, formatMinutes } from '../../../text/time/format-duration';
import { Stepper } from '../../../ui/inputs/stepper';
import { FooterRow, Screen } from '../../../ui/layout/screen';
import { AccentProvider } from '../../../ui/theme/theme';
import { useAsyncAction } from '../../feedback/use-async-action';
import { useTabScrollRef } from '../../navigation/route-hooks';
import { NotificationBanner } from '../../notifications/notification-status';
import { StartButton } from '../../session/start-button';
import { SoundButton } from '../../sound/sound-button';
import { SaveAsPresetButton } from '../preset-buttons';
import { PresetFields } from '../preset-fields';
import type { NumberRowProps } from '../preset-number-row';
import { PresetPicker } from './preset-picker';
import { SetupCaption } from './setup-caption';
import { SetupFigure } from './setup-figure';

function StepperRow({ unit, ...stepperProps }: NumberRowProps): ReactElement {
  function formatValue(value: number): string {
    if (value === 0) return i18n.t('Off');
    if (unit === undefined) return formatNumber(value);
    if (unit === 'min') return formatMinutes(value);
    // `formatDuration` would drop the half second of a breath step.
    return value < 60 ? i18n.t('{seconds, number} s', { seconds: value }) : formatDuration(value);
  }
  return <Stepper {...stepperProps} formatValue={formatValue} />;
}

/** The tab of one mode. Each change is stored at once, and Start runs what is shown. */
export function SetupScreen({ mode }: { mode: Mode }): ReactElement {
  const application = useApplication();
  const preset = useSelector((core) => getSetup(core, mode).preset);
  const { runAction, errorMessage } = useAsyncAction('presets');
  const scrollViewRef = useTabScrollRef();

  function changeSetup(changes: PresetChanges): Promise<boolean> {
    return runAction(() => adjustSetup(application, mode, changes));
  }

  return (
    <AccentProvider name={mode}>
      <Screen
        title={getModeLabel(mode)}
        scrollViewRef={scrollViewRef}
        headerAction={
          <PresetPicker
            preset={preset}
            onSelect={(nextPreset) => runAction(() => selectPreset(application, nextPreset))}
          />
        }
        banner={<NotificationBanner />}
        figure={<SetupFigure preset={preset} onChange={changeSetup} />}
        errorMessage={errorMessage}
        footer={
          <FooterRow>
            <StartButton mode={mode} />
            <SoundButton mode={mode} />
          </FooterRow>
        }
      >
        <SetupCaption preset={preset} />
        <PresetFields
          preset={preset}
          errors={{}}
          onChange={changeSetup}
          isCompact
          NumberRow={StepperRow}
        />
        <SaveAsPresetButton mode={mode} />
      </Screen>
    </AccentProvider>
  );
}
