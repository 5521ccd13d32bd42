import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openAdLink, type VisibleAd } from '../../application/ads/ad-player';
import { useApplication, useObservable } from '../../application/react/hooks';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { ProgressIndicator } from '../../ui/layout/progress-indicator';
import { Text } from '../../ui/theme/text';
import { PALETTES, RADIUS } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';

const VIDEO_HEIGHT_RATIO = 0.42;

const PROGRESS_LABELS = {
  interstitial: 'Ads keep this app free',
  rewarded: 'Watch to the end for 24 hours without ads',
};

export function AdContent({ visibleAd }: { visibleAd: VisibleAd }): ReactElement {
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

const styles = StyleSheet.create({
  video: {
    borderRadius: RADIUS.surface,
    overflow: 'hidden',
    backgroundColor: PALETTES.black.background,
  },
});
