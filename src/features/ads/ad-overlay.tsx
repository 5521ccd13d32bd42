import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openAdLink, sendAdReport, type VisibleAd } from '../../application/ads/ad-player';
import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { SECOND_MS } from '../../domain/time/units';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { Banner } from '../../ui/layout/banner';
import { EmptyState } from '../../ui/layout/empty-state';
import { ProgressIndicator } from '../../ui/layout/progress-indicator';
import { LinkRow } from '../../ui/layout/row';
import { FooterRow, Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Overlay } from '../../ui/overlays/overlay';
import { Text } from '../../ui/theme/text';
import { PALETTES, RADIUS, SIZES } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';

const CLOSE_DELAY_SEC = { interstitial: 5, rewarded: 0 };

/** Returns the seconds until the ad can be closed. A video that is slow to start ends the wait. */
function useCloseCountdown({ placement, progress }: VisibleAd): number {
  const clock = useClock();
  const [remainingSec, setRemainingSec] = useState(CLOSE_DELAY_SEC[placement]);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function scheduleTick(currentSec: number): void {
      if (currentSec === 0) return;
      cancelTimer = clock.startTimer(SECOND_MS, () => {
        const nextSec = progress.get() > 0 ? currentSec - 1 : 0;
        setRemainingSec(nextSec);
        scheduleTick(nextSec);
      });
    }

    scheduleTick(CLOSE_DELAY_SEC[placement]);
    return () => cancelTimer?.();
  }, [clock, placement, progress]);

  return remainingSec;
}

/** For the root layout. It is not a route, so that no link or back button can open an ad. */
export function AdOverlay(): ReactElement | undefined {
  const visibleAd = useObservable(useApplication().adPlayer.visibleAd);
  return visibleAd && <AdScreen visibleAd={visibleAd} />;
}

function AdScreen({ visibleAd }: { visibleAd: VisibleAd }): ReactElement {
  const { ad, playback, closeAd } = visibleAd;
  const { breadcrumbs, isForeground } = useApplication();
  const [step, setStep] = useState<'video' | 'report' | 'reported'>('video');
  const [isMuted, setIsMuted] = useState(true);
  const isPaused = !useObservable(isForeground) || step !== 'video';
  const remainingSec = useCloseCountdown(visibleAd);
  const isClosable = remainingSec === 0 || step === 'reported';

  useAnnouncement(step === 'reported' ? 'Report sent' : undefined);
  useEffect(() => breadcrumbs.addBreadcrumb('screen_ad'), [breadcrumbs]);
  useEffect(() => playback.setPaused(isPaused), [playback, isPaused]);
  useEffect(() => playback.setMuted(isMuted), [playback, isMuted]);

  function handleBack(): void {
    if (step === 'report') setStep('video');
    else if (isClosable) closeAd();
  }

  const headerActions = {
    video: <Button variant="plain" label="Report" onPress={() => setStep('report')} />,
    report: <Button variant="plain" label="Cancel" onPress={() => setStep('video')} />,
    reported: undefined,
  };

  const footer = (
    <FooterRow>
      {step === 'video' && (
        <IconButton
          icon={isMuted ? 'mute' : 'volume'}
          label={isMuted ? 'Unmute' : 'Mute'}
          size="large"
          variant={isMuted ? 'filled' : 'tinted'}
          onPress={() => setIsMuted(!isMuted)}
        />
      )}
      {isClosable ? (
        <Button variant="secondary" label="Close ad" onPress={closeAd} style={styles.closeArea} />
      ) : (
        <View style={styles.closeArea}>
          <Text
            tone="secondaryText"
            isCentered
            isTabular
          >{`You can close this in ${remainingSec}`}</Text>
        </View>
      )}
    </FooterRow>
  );

  return (
    <Overlay isOpen onClose={handleBack}>
      <Screen title="Advertisement" headerAction={headerActions[step]} footer={footer}>
        {step === 'video' && <AdContent visibleAd={visibleAd} />}
        {step === 'report' && <AdReportForm adId={ad.id} onSent={() => setStep('reported')} />}
        {step === 'reported' && (
          <EmptyState icon="check" title="Report sent" message="Thank you for telling us." />
        )}
      </Screen>
    </Overlay>
  );
}

const VIDEO_HEIGHT_RATIO = 0.42;

const PROGRESS_LABELS = {
  interstitial: 'Ads keep this app free',
  rewarded: 'Watch to the end for 24 hours without ads',
};

function AdContent({ visibleAd }: { visibleAd: VisibleAd }): ReactElement {
  const { ad, placement, playback } = visibleAd;
  const { linkUrl } = ad;
  const application = useApplication();
  const progress = useObservable(visibleAd.progress);
  const { height } = useWindowDimensions();
  const { runAction, errorMessage } = useAsyncAction('ads', 'The link could not be opened.');
  return (
    <>
      <View>
        <View style={[styles.video, { height: height * VIDEO_HEIGHT_RATIO }]}>
          <playback.Video />
        </View>
        <ProgressIndicator
          label={progress > 0 ? PROGRESS_LABELS[placement] : 'Loading the video'}
          fraction={progress}
        />
      </View>
      <View>
        <Text variant="label" isCentered>
          {ad.advertiser}
        </Text>
        <Text tone="secondaryText" isCentered>
          {ad.title}
        </Text>
      </View>
      {linkUrl !== undefined && (
        <Button
          variant="plain"
          label="Learn more"
          onPress={() => runAction(() => openAdLink(application, linkUrl))}
        />
      )}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}

const REASON_OPTIONS = [
  { reason: 'inappropriate', label: 'It is inappropriate' },
  { reason: 'misleading', label: 'It is misleading' },
  { reason: 'broken', label: 'It does not play properly' },
  { reason: 'other', label: 'Something else' },
] as const;

const FAILURE_ADVICE = 'Check your connection and try again.';

interface AdReportFormProps {
  adId: string;
  onSent: () => void;
}

function AdReportForm({ adId, onSent }: AdReportFormProps): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction(
    'ads',
    'The report was not sent.',
    FAILURE_ADVICE,
  );
  return (
    <>
      <Section
        title="What is wrong with this ad?"
        footnote="Choose a reason to send an anonymous report."
      >
        {REASON_OPTIONS.map(({ reason, label }) => (
          <LinkRow
            key={reason}
            label={label}
            tone="accent"
            hasChevron={false}
            isDisabled={isBusy}
            onPress={() =>
              runAction(() => sendAdReport(application, { adId, reason }).then(onSent))
            }
          />
        ))}
      </Section>
      {isBusy && <ProgressIndicator label="Sending your report" />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  closeArea: { flex: 1, justifyContent: 'center', minHeight: SIZES.mainButton },
  video: {
    borderRadius: RADIUS.surface,
    overflow: 'hidden',
    backgroundColor: PALETTES.black.background,
  },
});
