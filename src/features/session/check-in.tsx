import { Redirect, useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { useClock, useHasScreenReader } from '../../application/react/system';
import { markCheckInSeen } from '../../application/session/session-summary';
import { startSetup } from '../../application/session/start-session';
import { updateSettings } from '../../application/settings/update-settings';
import { CLARITY_RANGE } from '../../domain/session/session';
import { isTimerActive } from '../../domain/sound/playback';
import { SECOND_MS } from '../../domain/time/units';
import { formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { Slider } from '../../ui/inputs/slider';
import { Text } from '../../ui/theme/text';
import { AccentProvider } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { useModeParam } from '../navigation/route-hooks';
import { CenteredScreen } from './centered-screen';

const AUTO_SKIP_SEC = 10;
const INITIAL_SLIDER_VALUE = 5;

/** Calls `onSkip` after `AUTO_SKIP_SEC` without input. Returns whether that timer is running. */
function useAutoSkip(hasInput: boolean, onSkip: () => void): boolean {
  const clock = useClock();
  const isForeground = useObservable(useApplication().isForeground);
  // A session can end behind the mixer.
  const isFocused = useIsFocused();
  const hasScreenReader = useHasScreenReader();
  const skipCheckIn = useEffectEvent(onSkip);
  const isTimerRunning = isForeground && isFocused && !hasInput && hasScreenReader === false;

  useEffect(() => {
    if (!isTimerRunning) return undefined;
    return clock.startTimer(AUTO_SKIP_SEC * SECOND_MS, () => skipCheckIn());
  }, [clock, isTimerRunning]);

  return isTimerRunning;
}

/** True for the whole life of the first check-in that this device shows. */
function useIsFirstCheckIn(): boolean {
  const application = useApplication();
  const [isFirst] = useState(() => !application.storage.getValue('hasSeenCheckIn'));
  useEffect(() => {
    if (isFirst)
      markCheckInSeen(application).catch(application.errorReporter.createHandler('session'));
  }, [application, isFirst]);
  return isFirst;
}

interface CheckInProps {
  title: string;
  /** Leaving the app submits a rating. With this set, it also skips an unrated check-in. */
  shouldSkipInBackground?: boolean;
  /** Submits a rating when the screen closes. Back waits for that write, to show its failure. */
  shouldSubmitOnClose?: boolean;
  /** `clarity` is undefined when the check-in was skipped or the slider was not touched. */
  onSubmit: (clarity: number | undefined) => Promise<void>;
}

export function CheckIn({
  title,
  shouldSkipInBackground = false,
  shouldSubmitOnClose = false,
  onSubmit,
}: CheckInProps): ReactElement {
  const application = useApplication();
  const { isForeground } = application;
  const isFirst = useIsFirstCheckIn();
  const navigation = useNavigation();
  const { runAction, errorMessage } = useAsyncAction('session');
  const [clarity, setClarity] = useState<number>();
  const isSubmittedRef = useRef(false);

  async function submitClarity(value?: number): Promise<boolean> {
    // Set before the write, whose commit unmounts this component.
    isSubmittedRef.current = true;
    isSubmittedRef.current = await runAction(() => onSubmit(value));
    return isSubmittedRef.current;
  }

  async function turnOffCheckIns(): Promise<void> {
    const isSaved = await runAction(() => updateSettings(application, { checkinsOn: false }));
    if (isSaved) await submitClarity();
  }

  const willAutoSkip = useAutoSkip(clarity !== undefined, () => void submitClarity());

  const submitInBackground = useEffectEvent(() => {
    if (!isForeground.get() && (shouldSkipInBackground || clarity !== undefined))
      void submitClarity(clarity);
  });
  useEffect(() => isForeground.subscribe(() => submitInBackground()), [isForeground]);

  const hasRatingToSubmit = shouldSubmitOnClose && clarity !== undefined;
  // Once `errorMessage` is displayed, Back closes the screen without saving.
  usePreventRemove(hasRatingToSubmit && errorMessage === undefined, ({ data }) => {
    void submitClarity(clarity).then((isSaved) => isSaved && navigation.dispatch(data.action));
  });

  const submitOnUnmount = useEffectEvent(() => {
    if (hasRatingToSubmit && !isSubmittedRef.current) void submitClarity(clarity);
  });
  useEffect(() => () => submitOnUnmount(), []);

  return (
    <CenteredScreen
      title={title}
      figure={
        <View style={styles.figure}>
          <Text variant="display" isCentered>
            {i18n.t('How clear is your mind?')}
          </Text>
          <Text
            variant="timer"
            tone={clarity === undefined ? 'secondaryText' : 'accent'}
            aria-hidden
          >
            {clarity === undefined ? '–' : formatNumber(clarity)}
          </Text>
        </View>
      }
      errorMessage={errorMessage}
      footer={
        <>
          <View style={styles.skipButtons}>
            {isFirst && (
              <Button
                label={i18n.t('Turn off check-ins')}
                variant="plain"
                onPress={turnOffCheckIns}
              />
            )}
            <Button label={i18n.t('Skip')} variant="plain" onPress={() => submitClarity()} />
          </View>
          <Button label={i18n.t('Continue')} onPress={() => submitClarity(clarity)} />
        </>
      }
    >
      <PressGuardView style={styles.scale}>
        <Slider
          label={i18n.t('Clarity')}
          hasHeading={false}
          isUnset={clarity === undefined}
          range={CLARITY_RANGE}
          value={clarity ?? INITIAL_SLIDER_VALUE}
          formatValue={(value) =>
            clarity === undefined
              ? i18n.t('Not set')
              : i18n.t('{count, number} of {total, number}', {
                  count: value,
                  total: CLARITY_RANGE.max,
                })
          }
          onSlidingStart={() => setClarity((current) => current ?? INITIAL_SLIDER_VALUE)}
          onChange={setClarity}
        />
        <View style={styles.scaleLabels}>
          <Text variant="secondary">
            {i18n.t('Foggy', {}, { comment: 'A state of mind: the lowest clarity' })}
          </Text>
          {clarity === undefined && (
            <Text variant="secondary" tone="accent" aria-hidden isCentered style={styles.hint}>
              {i18n.t('Tap the line to rate')}
            </Text>
          )}
          <Text variant="secondary">{i18n.t('Clear (mind)', {}, { message: 'Clear' })}</Text>
        </View>
      </PressGuardView>
      {/* Above the slider, large text would push the slider out of view. */}
      {isFirst && (
        <Text variant="secondary" isCentered>
          {i18n.t('Rate it before and after to see what helps.')}
        </Text>
      )}
      <Text variant="caption" isCentered aria-hidden style={!willAutoSkip && styles.hidden}>
        {i18n.t('Skips by itself after {count, plural, one {# second} other {# seconds}}', {
          count: AUTO_SKIP_SEC,
        })}
      </Text>
    </CenteredScreen>
  );
}

export function PreCheckInScreen(): ReactElement {
  const application = useApplication();
  const activeSession = useValue('activeSession');
  const mode = useModeParam();

  if (isTimerActive(activeSession)) return <Redirect href="/session" />;
  return (
    <AccentProvider name={mode}>
      <CheckIn
        title={i18n.t('Before you begin')}
        // Someone who presses Start and locks the phone at once expects the timer to be running.
        shouldSkipInBackground
        onSubmit={(preClarity) => startSetup(application, mode, { preClarity })}
      />
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  scale: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  hint: { flexShrink: 1 },
  skipButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  hidden: { opacity: 0 },
});
