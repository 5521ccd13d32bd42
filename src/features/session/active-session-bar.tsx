import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords, useValue } from '../../application/react/hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { getSoundSource } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { getSoundLabel } from '../../text/sound/sound-names';
import { Touchable } from '../../ui/inputs/touchable';
import { Icon, type IconName } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { AccentProvider, useTheme } from '../../ui/theme/theme';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { getMixIcon } from '../sound/stem-options';
import { describeActivity } from './session-heading';
import { SessionTime } from './session-time';
import { usePhaseProps } from './use-progress';

/** Navigates from the tabs to the running session, or to its summary. */
export function ActiveSessionBar(): ReactElement | null {
  const session = useValue('activeSession');
  const result = useValue('sessionResult');
  if (session?.kind === 'playback') return <PlaybackBar session={session} />;
  if (session) return <RunningSessionBar session={session} />;
  if (!result) return null;
  return (
    <SessionBar
      mode={result.preset.mode}
      label={i18n.t('Open the summary')}
      text={i18n.t('Session ended')}
    >
      <Text tone="secondaryText">{i18n.t('Summary')}</Text>
    </SessionBar>
  );
}

function RunningSessionBar({ session }: { session: ActiveSession }): ReactElement {
  const isFocused = useIsFocused();
  const text = describeActivity(usePhaseProps(session));
  return (
    <SessionBar mode={session.preset.mode} label={i18n.t('Open the running session')} text={text}>
      {isFocused && <SessionTime session={session} />}
    </SessionBar>
  );
}

function PlaybackBar({ session }: { session: ActiveSession }): ReactElement {
  const isFocused = useIsFocused();
  const name = getSoundLabel(session.mix, useRecords('mixes'));
  return (
    <SessionBar
      mode={getSoundSource(session).mode}
      icon={getMixIcon(session.mix)}
      label={i18n.t('Open the sound controls')}
      text={session.status === 'paused' ? i18n.t('{name} (paused)', { name }) : name}
    >
      {isFocused && <SessionTime session={session} />}
    </SessionBar>
  );
}

interface SessionBarProps {
  mode: Mode;
  icon?: IconName;
  label: string;
  text: string;
  children: ReactNode;
}

function SessionBar({ mode, icon = mode, label, text, children }: SessionBarProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      label={label}
      aria-valuetext={text}
      onPress={() => router.navigate('/session')}
      style={[styles.bar, { backgroundColor: theme.fill }]}
    >
      <AccentProvider name={mode}>
        <Icon name={icon} size={20} tone="accent" />
      </AccentProvider>
      <Text variant="label" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {children}
      <Icon name="chevronRight" size={16} tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xl,
  },
  text: { flex: 1 },
});
