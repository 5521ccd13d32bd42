import { useNavigation } from 'expo-router';
import { useCallback, useState, useSyncExternalStore, type ReactElement } from 'react';

import { watchRewardedAd } from '../../application/ads/ad-player';
import { useApplication, useValue } from '../../application/react/hooks';
import { useClock, useLocale } from '../../application/react/system';
import { formatDay, formatMinuteOfDay } from '../../domain/history/format-day';
import { getDayIndex, getMinuteOfDay } from '../../domain/history/local-day';
import { getPassExpiryMs } from '../../domain/purchases/entitlement';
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
    <StackScreen title="Store">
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

const UNAVAILABLE_MESSAGE = 'No video available right now';

function AdFreePassSection(): ReactElement {
  const application = useApplication();
  const navigation = useNavigation();
  const hasActiveSession = useValue('activeSession') !== undefined;
  const expiry = usePassExpiry();
  const { runAction, isBusy, errorMessage } = useAsyncAction('ads');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const passText = expiry && `Ad-free until ${expiry}`;
  useAnnouncement(isUnavailable ? UNAVAILABLE_MESSAGE : passText);

  async function watchVideo(): Promise<void> {
    setIsUnavailable(false);
    const outcome = await watchRewardedAd(application, () => !navigation.isFocused());
    setIsUnavailable(outcome === 'unavailable');
  }

  return (
    <Section>
      {passText ? (
        <Row tone="accent" label={passText} detail="Another video restarts the 24 hours." />
      ) : (
        <Row label="Ad-free pass" detail="Ads only ever appear between sessions." />
      )}
      <SectionItem>
        {isUnavailable && <Banner message={UNAVAILABLE_MESSAGE} />}
        {hasActiveSession && <Banner message="You can watch a video after your session." />}
        {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        <Button
          variant="secondary"
          label="Watch video for 24h ad-free"
          isBusy={isBusy}
          isDisabled={hasActiveSession}
          onPress={() => runAction(watchVideo)}
        />
      </SectionItem>
    </Section>
  );
}

/** Returns "Tue, Jun 16, 9:00 AM" while a pass is active, and undefined once it has expired. */
function usePassExpiry(): string | undefined {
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
  return `${date}, ${time}`;
}
