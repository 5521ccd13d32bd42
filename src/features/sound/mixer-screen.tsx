import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { updateSettings } from '../../application/settings/update-settings';
import type { Mode } from '../../domain/session/session';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { Button, BUTTON_STYLES } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { FooterRow } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { useModeParam } from '../navigation/route-hooks';
import { goBack, StackScreen } from '../navigation/stack-screen';
import { SaveMixDialog } from './mix-name-dialog';
import { PlayButton } from './play-button';
import { SoundNotice } from './sound-notice';
import { SoundTiles } from './sound-tiles';
import { AccentSection, AmbienceSection, BeatSection } from './stem-sections';
import { useMixEditor } from './use-mix-editor';

const TITLES: Record<Mode, () => string> = {
  focus: () => i18n.t('Focus mixer'),
  meditate: () => i18n.t('Meditate mixer'),
  breathe: () => i18n.t('Breathe mixer'),
};

function BreaksSection(): ReactElement {
  const application = useApplication();
  const { playsInBreaks = false } = useValue('settings');
  const { runAction, errorMessage } = useAsyncAction('mixer');
  return (
    <Section>
      <SwitchRow
        label={i18n.t('Keep playing in breaks')}
        value={playsInBreaks}
        error={errorMessage}
        onChange={(isOn) => runAction(() => updateSettings(application, { playsInBreaks: isOn }))}
      />
    </Section>
  );
}

export function MixerScreen(): ReactElement {
  const mode = useModeParam();
  const target = { mode, isSession: useLocalSearchParams().target === 'session' };
  const editor = useMixEditor(target);
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
  const isSilent = isMixSilent(editor.mix);

  const footer = (
    <FooterRow>
      {!editor.isLive && (
        <IconButton
          icon={editor.isPreviewing ? 'volume' : 'mute'}
          label={editor.isPreviewing ? i18n.t('Stop preview') : i18n.t('Play preview')}
          size="large"
          variant={editor.isPreviewing ? 'tinted' : 'filled'}
          isDisabled={isSilent}
          onPress={editor.togglePreview}
        />
      )}
      <PlayButton target={target} isDisabled={isSilent} />
      <Button label={i18n.t('Done')} onPress={goBack} style={BUTTON_STYLES.fill} />
    </FooterRow>
  );

  return (
    <AccentProvider name={mode}>
      <StackScreen
        title={TITLES[mode]()}
        headerAction={
          <Button
            variant="plain"
            label={i18n.t(
              'Save mix',
              {},
              { comment: 'Beside the screen’s title, so keep it short' },
            )}
            isDisabled={isSilent}
            onPress={() => setIsSaveDialogOpen(true)}
          />
        }
        banner={<SoundNotice />}
        errorMessage={editor.errorMessage}
        footer={footer}
      >
        <SoundTiles editor={editor} />
        <AmbienceSection editor={editor} />
        <BeatSection editor={editor} />
        <AccentSection editor={editor} />
        {mode === 'focus' && <BreaksSection />}
      </StackScreen>
      <SaveMixDialog
        target={target}
        mix={editor.mix}
        isOpen={isSaveDialogOpen}
        onClose={() => setIsSaveDialogOpen(false)}
      />
    </AccentProvider>
  );
}
