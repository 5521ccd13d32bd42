import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openAdLink, sendAdReport, type VisibleAd } from '../../application/ads/ad-player';
import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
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

  useAnnouncement(step === 'reported' ? i18n.t('Report sent') : undefined);
  useEffect(() => breadcrumbs.addBreadcrumb('screen_ad'), [breadcrumbs]);
  useEffect(() => playback.setPaused(isPaused), [playback, isPaused]);
  useEffect(() => playback.setMuted(isMuted), [playback, isMuted]);

  function handleBack(): void {
    if (step === 'report') setStep('video');
    else if (isClosable) closeAd();
  }

  const headerActions = {
    video: (
      <Button
        variant="plain"
        label={i18n.t('Report', {}, { comment: 'A verb: report this ad' })}
        onPress={() => setStep('report')}
      />
    ),
    report: <Button variant="plain" label={i18n.t('Cancel')} onPress={() => setStep('video')} />,
    reported: undefined,
  };

  const footer = (
    <FooterRow>
      {step === 'video' && (
        <IconButton
          icon={isMuted ? 'mute' : 'volume'}
          label={isMuted ? i18n.t('Unmute') : i18n.t('Mute')}
          size="large"
          variant={isMuted ? 'filled' : 'tinted'}
          onPress={() => setIsMuted(!isMuted)}
        />
      )}
      {isClosable ? (
        <Button
          variant="secondary"
          label={i18n.t('Close ad')}
          onPress={closeAd}
          style={styles.closeArea}
        />
      ) : (
        <View style={styles.closeArea}>
          <Text tone="secondaryText" isCentered isTabular>
            {i18n.t('You can close this in {remainingSec, number}', { remainingSec })}
          </Text>
        </View>
      )}
    </FooterRow>
  );

  return (
    <Overlay isOpen onClose={handleBack}>
      <Screen title={i18n.t('Advertisement')} headerAction={headerActions[step]} footer={footer}>
        {step === 'video' && <AdContent visibleAd={visibleAd} />}
        {step === 'report' && <AdReportForm adId={ad.id} onSent={() => setStep('reported')} />}
        {step === 'reported' && (
          <EmptyState
            icon="check"
            title={i18n.t('Report sent')}
            message={i18n.t('Thank you for telling us.')}
          />
        )}
      </Screen>
    </Overlay>
  );
}

const VIDEO_HEIGHT_RATIO = 0.42;

const PROGRESS_LABELS = {
  interstitial: () => i18n.t('Ads keep this app free'),
  rewarded: () => i18n.t('Watch to the end for 24 hours without ads'),
};

function AdContent({ visibleAd }: { visibleAd: VisibleAd }): ReactElement {
  const { ad, placement, playback } = visibleAd;
  const { linkUrl } = ad;
  const application = useApplication();
  const progress = useObservable(visibleAd.progress);
  const { height } = useWindowDimensions();
  const { runAction, errorMessage } = useAsyncAction(
    'ads',
    i18n.t('The link could not be opened.'),
  );
  return (
    <>
      <View>
        <View style={[styles.video, { height: height * VIDEO_HEIGHT_RATIO }]}>
          <playback.Video />
        </View>
        <ProgressIndicator
          label={progress > 0 ? PROGRESS_LABELS[placement]() : i18n.t('Loading the video')}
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
          label={i18n.t('Learn more')}
          onPress={() => runAction(() => openAdLink(application, linkUrl))}
        />
      )}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}

const REASON_OPTIONS = [
  { reason: 'inappropriate', getLabel: () => i18n.t('It is inappropriate') },
  { reason: 'misleading', getLabel: () => i18n.t('It is misleading') },
  { reason: 'broken', getLabel: () => i18n.t('It does not play properly') },
  { reason: 'other', getLabel: () => i18n.t('Something else') },
] as const;

interface AdReportFormProps {
  adId: string;
  onSent: () => void;
}

function AdReportForm({ adId, onSent }: AdReportFormProps): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction(
    'ads',
    i18n.t('The report was not sent.'),
    i18n.t('Check your connection and try again.'),
  );
  return (
    <>
      <Section
        title={i18n.t('What is wrong with this ad?')}
        footnote={i18n.t('Choose a reason to send an anonymous report.')}
      >
        {REASON_OPTIONS.map(({ reason, getLabel }) => (
          <LinkRow
            key={reason}
            label={getLabel()}
            tone="accent"
            hasChevron={false}
            isDisabled={isBusy}
            onPress={() =>
              runAction(() => sendAdReport(application, { adId, reason }).then(onSent))
            }
          />
        ))}
      </Section>
      {isBusy && <ProgressIndicator label={i18n.t('Sending your report')} />}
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
