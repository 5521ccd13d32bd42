import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VisibleAd } from '../../application/ads/ad-player';
import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { SECOND_MS } from '../../domain/time/units';
import { Button } from '../../ui/inputs/button';
import { IconButton } from '../../ui/inputs/icon-button';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Overlay } from '../../ui/overlays/overlay';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { AdContent } from './ad-content';
import { AdReportForm } from './ad-report-form';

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
    <View style={styles.footer}>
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
    </View>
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

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  closeArea: { flex: 1, justifyContent: 'center', minHeight: SIZES.mainButton },
});
