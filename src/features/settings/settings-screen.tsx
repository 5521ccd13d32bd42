import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { previewHaptics, updateSettings } from '../../application/settings/update-settings';
import type { Settings } from '../../domain/settings/settings';
import { i18n } from '../../i18n/i18n';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { LinkRow } from '../../ui/layout/row';
import { Screen } from '../../ui/layout/screen';
import { Section, SectionItem } from '../../ui/layout/section';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';
import { HistorySettings } from '../history/history-settings';
import { useTabScrollRef } from '../navigation/route-hooks';
import { NotificationsRow } from '../notifications/notification-status';
import { RemindersRow } from '../notifications/reminders-row';
import { StoreSettings } from '../purchases/store-settings';
import { SoundSettings } from '../sound/sound-settings';
import { DataSection } from '../transfer/data-section';
import { AboutSection } from './about-section';

function getHapticsOptions(): Option<number>[] {
  return [
    { value: 0, label: i18n.t('Off') },
    { value: 1, label: i18n.t('Gentle', {}, { comment: 'The strength of haptics' }) },
    { value: 2, label: i18n.t('Medium (haptics)', {}, { message: 'Medium' }) },
    { value: 3, label: i18n.t('Strong', {}, { comment: 'The strength of haptics' }) },
  ];
}

function getThemeOptions(): Option<Settings['theme']>[] {
  return [
    {
      value: 'system',
      label: i18n.t('System', {}, { comment: 'The theme that follows the phone' }),
    },
    { value: 'light', label: i18n.t('Light (theme)', {}, { message: 'Light' }) },
    { value: 'dark', label: i18n.t('Dark', {}, { comment: 'A theme' }) },
    { value: 'black', label: i18n.t('Black', {}, { comment: 'A theme' }) },
  ];
}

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
    <Screen title={i18n.t('Settings')} scrollViewRef={scrollViewRef} errorMessage={errorMessage}>
      <Section title={i18n.t('Sessions')}>
        <LinkRow label={i18n.t('Presets')} onPress={() => router.navigate('/presets')} />
        <NotificationsRow />
        <RemindersRow />
        <SwitchRow
          label={i18n.t('Check-ins')}
          detail={i18n.t('Rate your clarity before and after')}
          value={settings.checkinsOn}
          onChange={(checkinsOn) => changeSettings({ checkinsOn })}
        />
        <SwitchRow
          label={i18n.t('Keep screen on')}
          detail={i18n.t('While a session is on screen')}
          value={settings.keepsScreenOn ?? false}
          onChange={(keepsScreenOn) => changeSettings({ keepsScreenOn })}
        />
        <SectionItem>
          <Text>{i18n.t('Haptics')}</Text>
          <SegmentedControl
            label={i18n.t('Haptics')}
            options={getHapticsOptions()}
            value={settings.haptics}
            onChange={changeHaptics}
          />
        </SectionItem>
      </Section>
      <SoundSettings onChange={changeSettings} />
      <HistorySettings onChange={changeSettings} />
      <Section title={i18n.t('Theme', {}, { comment: 'The colors of the app' })}>
        <SectionItem>
          <SegmentedControl
            label={i18n.t('Theme', {}, { comment: 'The colors of the app' })}
            options={getThemeOptions()}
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
