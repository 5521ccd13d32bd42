import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { previewHaptics, updateSettings } from '../../application/settings/update-settings';
import type { Settings } from '../../domain/settings/settings';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { LinkRow } from '../../ui/layout/row';
import { Screen } from '../../ui/layout/screen';
import { Section, SectionItem } from '../../ui/layout/section';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';
import { HistorySettings } from '../history/history-settings';
import { useTabScrollRef } from '../navigation/use-tab-scroll-ref';
import { NotificationsRow } from '../notifications/notification-status';
import { RemindersRow } from '../notifications/reminders-row';
import { StoreSettings } from '../purchases/store-settings';
import { SoundSettings } from '../sound/sound-settings';
import { DataSection } from '../transfer/data-section';
import { AboutSection } from './about-section';

const HAPTICS_OPTIONS: Option<number>[] = [
  { value: 0, label: 'Off' },
  { value: 1, label: 'Gentle' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Strong' },
];

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'black', label: 'Black' },
];

export function SettingsScreen(): ReactElement {
  const application = useApplication();
  const settings = useValue('settings');
  const { runAction, errorMessage } = useAsyncAction('settings');
  const scrollViewRef = useTabScrollRef();

  function changeSettings(changes: Partial<Settings>): Promise<boolean> {
    return runAction(() => updateSettings(application, changes));
  }

  function changeHaptics(haptics: number): Promise<boolean> {
    previewHaptics(application, haptics);
    return changeSettings({ haptics });
  }

  return (
    <Screen title="Settings" scrollViewRef={scrollViewRef} errorMessage={errorMessage}>
      <Section title="Sessions">
        <LinkRow label="Presets" onPress={() => router.navigate('/presets')} />
        <NotificationsRow />
        <RemindersRow />
        <SwitchRow
          label="Check-ins"
          detail="Rate your clarity before and after"
          value={settings.checkinsOn}
          onChange={(checkinsOn) => changeSettings({ checkinsOn })}
        />
        <SwitchRow
          label="Keep screen on"
          detail="While a session is on screen"
          value={settings.keepsScreenOn ?? false}
          onChange={(keepsScreenOn) => changeSettings({ keepsScreenOn })}
        />
        <SectionItem>
          <Text>Haptics</Text>
          <SegmentedControl
            label="Haptics"
            options={HAPTICS_OPTIONS}
            value={settings.haptics}
            onChange={changeHaptics}
          />
        </SectionItem>
      </Section>
      <SoundSettings onChange={changeSettings} />
      <HistorySettings onChange={changeSettings} />
      <Section title="Theme">
        <SectionItem>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </SectionItem>
      </Section>
      <DataSection />
      <StoreSettings />
      <AboutSection />
    </Screen>
  );
}
