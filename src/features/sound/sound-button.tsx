import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords, useSelector } from '../../application/react/hooks';
import { getCurrentSound } from '../../application/sound/current-sound';
import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { getSoundSource } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { getSoundLabel } from '../../text/sound/sound-names';
import { BUTTON_STYLES } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Touchable } from '../../ui/inputs/touchable';
import { Icon } from '../../ui/theme/icon';
import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext, Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { SIZES } from '../../ui/theme/tokens';
import { getMixIcon } from './stem-options';

/** Names what Start will play, and opens the mode's mixer. It goes beside Start in a `FooterRow`. */
export function SoundButton({ mode }: { mode: Mode }): ReactElement {
  const theme = useTheme();
  const { sound, mix } = useSelector((core) => getCurrentSound(core, { mode }));
  const label = getSoundLabel(mix, useRecords('mixes'));
  const isSilent = isMixSilent(mix);
  const tone = isSilent ? 'text' : 'accent';
  const playsDefault = sound.type === 'default' && !isSilent;
  return (
    <Touchable
      label={i18n.t('Mixer: {sound}', { sound: label })}
      accessibilityHint={playsDefault ? i18n.t('Default') : undefined}
      onPress={() => router.navigate({ pathname: '/mixer', params: { mode } })}
      style={[
        BUTTON_STYLES.button,
        styles.button,
        { backgroundColor: isSilent ? theme.fill : theme.accentTint },
      ]}
    >
      <Icon name={getMixIcon(mix)} size={20} tone={tone} />
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <View style={BUTTON_STYLES.label}>
          <Text
            variant="secondary"
            tone={tone}
            numberOfLines={playsDefault ? 1 : 2}
            style={styles.name}
          >
            {label}
          </Text>
          {playsDefault && <Text variant="caption">{i18n.t('Default')}</Text>}
        </View>
      </MaxFontScaleContext>
    </Touchable>
  );
}

/** Opens the mixer on the sound of `session`. It is tinted while that has a soundscape. */
export function SessionSoundButton({ session }: { session: ActiveSession }): ReactElement {
  const { mix } = session;
  const label = getSoundLabel(mix, useRecords('mixes'));
  const params = { mode: getSoundSource(session).mode, target: 'session' };
  return (
    <IconButton
      icon="mixer"
      label={i18n.t('Mixer: {sound}', { sound: label })}
      size="large"
      variant={isMixSilent(mix) ? 'filled' : 'tinted'}
      onPress={() => router.navigate({ pathname: '/mixer', params })}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '48%', minHeight: SIZES.mainButton },
  name: { fontWeight: '600' },
});
