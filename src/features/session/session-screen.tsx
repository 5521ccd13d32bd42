import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { useApplication, useSelector, useValue } from '../../application/react/hooks';
import { hasSessionOrSummary, savePostClarity } from '../../application/session/session-summary';
import { usesHaptics } from '../../domain/breath/breath-guidance';
import type { Preset } from '../../domain/presets/preset';
import { needsPostCheckIn, type SessionResult } from '../../domain/session/session-result';
import { i18n } from '../../i18n/i18n';
import { Screen } from '../../ui/layout/screen';
import { AccentProvider, ThemeProvider } from '../../ui/theme/theme';
import { useSingleInstanceRoute } from '../navigation/route-hooks';
import { goBack } from '../navigation/stack-screen';
import { CheckIn } from './check-in';
import { PlaybackScreen } from './playback-screen';
import { RunningSessionScreen } from './running-session-screen';
import { SummaryScreen } from './summary-screen';

/** Follows the stored session: running, then the post check-in, then the summary. */
export function SessionScreen(): ReactElement {
  useSingleInstanceRoute();
  const { isSessionScreenFocused } = useApplication();
  useFocusEffect(
    useCallback(() => {
      isSessionScreenFocused.set(true);
      return () => isSessionScreenFocused.set(false);
    }, [isSessionScreenFocused]),
  );
  const session = useValue('activeSession');
  const result = useValue('sessionResult');
  const preset = (session ?? result)?.preset;
  if (!preset) return <ClosedSession />;
  if (session?.kind === 'playback') return <PlaybackScreen session={session} />;
  return (
    <SessionTheme preset={preset}>
      {session && <RunningSessionScreen key={session.id} session={session} />}
      {result && <FinishedSession key={result.sessionId} result={result} />}
    </SessionTheme>
  );
}

function FinishedSession({ result }: { result: SessionResult }): ReactElement {
  const application = useApplication();
  const { checkinsOn } = useValue('settings');
  const [isSkipped, setIsSkipped] = useState(false);
  const isCheckInDue = useSelector((_application, nowMs) => needsPostCheckIn(result, nowMs));
  const isCheckInOpen = checkinsOn && isCheckInDue && !isSkipped;

  function submitCheckIn(clarity: number | undefined): Promise<void> {
    // Skip opens the summary even when its write fails.
    if (clarity === undefined) setIsSkipped(true);
    return savePostClarity(application, result.sessionId, clarity);
  }

  return isCheckInOpen ? (
    <CheckIn title={i18n.t('After your session')} shouldSubmitOnClose onSubmit={submitCheckIn} />
  ) : (
    <SummaryScreen result={result} />
  );
}

function ClosedSession(): ReactElement {
  const application = useApplication();
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      void hasSessionOrSummary(application).then((hasSession) => {
        if (isFocused && !hasSession) goBack();
      });
      return () => {
        isFocused = false;
      };
    }, [application]),
  );
  return <Screen />;
}

interface SessionThemeProps {
  preset: Preset;
  children: ReactNode;
}

/** Applies the mode's accent. Haptics are for closed eyes, so their screens are black. */
function SessionTheme({ preset, children }: SessionThemeProps): ReactElement {
  // The mixer opens above the session in the app's theme, and needs that theme's status bar.
  const isFocused = useIsFocused();
  const content = <AccentProvider name={preset.mode}>{children}</AccentProvider>;
  if (!usesHaptics(preset)) return content;
  return (
    <ThemeProvider name="black">
      {isFocused && <StatusBar style="light" />}
      {content}
    </ThemeProvider>
  );
}
