import { useState, type ReactElement } from 'react';

import { MODE_LABELS } from '../../domain/session/session';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { Button, BUTTON_STYLES } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { FooterRow } from '../../ui/layout/screen';
import { AccentProvider } from '../../ui/theme/theme';
import { useModeParam } from '../navigation/route-hooks';
import { StackScreen } from '../navigation/stack-screen';
import { SaveMixDialog } from './mix-name-dialog';
import { RecipePicker } from './recipe-picker';
import { SoundNotice } from './sound-notice';
import { AccentSection, AmbienceSection, BeatSection } from './stem-sections';
import { useMixEditor } from './use-mix-editor';

export function MixerScreen(): ReactElement {
  const mode = useModeParam();
  const editor = useMixEditor(mode);
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
  const isSilent = isMixSilent(editor.mix);

  const footer = (
    <FooterRow>
      {!editor.isLive && (
        <IconButton
          icon={editor.isPreviewing ? 'stop' : 'play'}
          label={editor.isPreviewing ? 'Stop preview' : 'Play preview'}
          size="large"
          variant={editor.isPreviewing ? 'tinted' : 'filled'}
          isDisabled={isSilent}
          onPress={editor.togglePreview}
        />
      )}
      <Button
        label="Save mix"
        isDisabled={isSilent}
        onPress={() => setIsSaveDialogOpen(true)}
        style={BUTTON_STYLES.fill}
      />
    </FooterRow>
  );

  return (
    <AccentProvider name={mode}>
      <StackScreen
        title={`${MODE_LABELS[mode]} mixer`}
        banner={<SoundNotice />}
        errorMessage={editor.errorMessage}
        footer={footer}
      >
        <RecipePicker editor={editor} />
        <AmbienceSection editor={editor} />
        <BeatSection editor={editor} />
        <AccentSection editor={editor} />
      </StackScreen>
      <SaveMixDialog
        mode={mode}
        isOpen={isSaveDialogOpen}
        onClose={() => setIsSaveDialogOpen(false)}
      />
    </AccentProvider>
  );
}
