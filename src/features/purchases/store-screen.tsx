import { useNavigation } from 'expo-router';
import { useCallback, useState, useSyncExternalStore, type ReactElement } from 'react';

import { watchRewardedAd } from '../../application/ads/ad-player';
import { useApplication, useValue } from '../../application/react/hooks';
import { useClock, useLocale } from '../../application/react/system';
import { getDayIndex, getMinuteOfDay } from '../../domain/history/local-day';
import { getPassExpiryMs } from '../../domain/purchases/entitlement';
import { i18n } from '../../i18n/i18n';
import { formatDay, formatMinuteOfDay } from '../../text/time/format-day';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { Row } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { useAsyncAction } from '../feedback/use-async-action';
import { StackScreen } from '../navigation/stack-screen';
import { LifetimeOffer, PurchaseButtons } from './lifetime-offer';

export function StoreScreen(): ReactElement {
  const { lifetime } = useValue('entitlement');
  return (
    <StackScreen title={i18n.t('Store', {}, { comment: 'The screen that sells Lifetime' })}>
      <LifetimeOffer />
      {!lifetime && (
        <>
          <PurchaseButtons />
          <AdFreePassSection />
        </>
      )}
    </StackScreen>
  );
}

function AdFreePassSection(): ReactElement {
  const application = useApplication();
  const navigation = useNavigation();
  const hasActiveSession = useValue('activeSession') !== undefined;
  const passText = usePassText();
  const { runAction, isBusy, errorMessage } = useAsyncAction('ads');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const unavailableMessage = i18n.t('No video available right now');
  useAnnouncement(isUnavailable ? unavailableMessage : passText);

  async function watchVideo(): Promise<void> {
    setIsUnavailable(false);
    const outcome = await watchRewardedAd(application, () => !navigation.isFocused());
    setIsUnavailable(outcome === 'unavailable');
  }

  return (
    <Section>
      {passText ? (
        <Row
          tone="accent"
          label={passText}
          detail={i18n.t('Another video restarts the 24 hours.')}
        />
      ) : (
        <Row
          label={i18n.t('Ad-free pass')}
          detail={i18n.t('Ads only ever appear between sessions.')}
        />
      )}
      <SectionItem>
        {isUnavailable && <Banner message={unavailableMessage} />}
        {hasActiveSession && (
          <Banner message={i18n.t('You can watch a video after your session.')} />
        )}
        {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        <Button
          variant="secondary"
          label={i18n.t('Watch video for 24h ad-free')}
          isBusy={isBusy}
          isDisabled={hasActiveSession}
          onPress={() => runAction(watchVideo)}
        />
      </SectionItem>
    </Section>
  );
}

/** Returns "Ad-free until Tue, Jun 16, 9:00 AM", or undefined without an active pass. */
function usePassText(): string | undefined {
  const { isForeground } = useApplication();
  const clock = useClock();
  const { uses24HourClock } = useLocale();
  const entitlement = useValue('entitlement');

  const subscribe = useCallback(
    (listener: () => void) => {
      const nowMs = clock.getNowMs();
      const remainingMs = (getPassExpiryMs(entitlement, nowMs) ?? nowMs) - nowMs;
      const cancelTimer = clock.startTimer(remainingMs, listener);
      const unsubscribe = isForeground.subscribe(listener);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, entitlement, isForeground],
  );
  const expiryMs = useSyncExternalStore(subscribe, () =>
    getPassExpiryMs(entitlement, clock.getNowMs()),
  );
  if (expiryMs === undefined) return undefined;

  const utcOffsetMin = clock.getUtcOffsetMin(expiryMs);
  const date = formatDay(getDayIndex(expiryMs, utcOffsetMin, 0), 'withoutYear');
  const time = formatMinuteOfDay(getMinuteOfDay(expiryMs, utcOffsetMin), uses24HourClock);
  return i18n.t('Ad-free until {date}, {time}', { date, time });
}
