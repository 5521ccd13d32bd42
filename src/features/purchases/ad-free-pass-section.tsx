import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { watchRewardedAd } from '../../application/ads/ad-player';
import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/storage-hooks';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { Row } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { useAsyncAction } from '../feedback/use-async-action';
import { usePassExpiry } from './use-pass-expiry';

const UNAVAILABLE_MESSAGE = 'No video available right now';

export function AdFreePassSection(): ReactElement {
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
