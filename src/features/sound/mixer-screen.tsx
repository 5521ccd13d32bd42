import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MODE_LABELS } from '../../domain/session/session';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { Button, BUTTON_STYLES } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { FooterRow } from '../../ui/layout/screen';
import { AccentProvider } from '../../ui/theme/theme';
import { useModeParam } from '../navigation/route-hooks';
import { goBack, StackScreen } from '../navigation/stack-screen';
import { SaveMixDialog } from './mix-name-dialog';
import { SoundNotice } from './sound-notice';
import { SoundTiles } from './sound-tiles';
import { AccentSection, AmbienceSection, BeatSection } from './stem-sections';
import { useMixEditor } from './use-mix-editor';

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
          label={editor.isPreviewing ? 'Stop preview' : 'Play preview'}
          size="large"
          variant={editor.isPreviewing ? 'tinted' : 'filled'}
          isDisabled={isSilent}
          onPress={editor.togglePreview}
        />
      )}
      <Button label="Done" onPress={goBack} style={BUTTON_STYLES.fill} />
    </FooterRow>
  );

  return (
    <AccentProvider name={mode}>
      <StackScreen
        title={`${MODE_LABELS[mode]} mixer`}
        headerAction={
          <Button
            variant="plain"
            label="Save mix"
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
