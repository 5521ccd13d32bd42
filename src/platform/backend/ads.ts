import { adCatalogSchema, ROUTES } from '@focus-timer/contracts';
import type { VideoViewProps } from 'expo-video';
import { createElement, type ComponentType } from 'react';
import type { Linking } from 'react-native';

import type { Ads } from '../../services/ads';
import type { Clock } from '../../services/clock';
import { startAdPlayback, type AdVideoPlayer } from './ad-playback';
import type { BackendClient } from './backend-client';

type ViewOptions = Omit<VideoViewProps, 'player'>;

const VIEW_OPTIONS: ViewOptions = {
  style: { flex: 1 },
  contentFit: 'contain',
  // The controls could seek to the end, which would grant the reward.
  nativeControls: false,
  allowsVideoFrameAnalysis: false,
  // Android's default surface is not clipped or faded with its parent.
  surfaceType: 'textureView',
};

interface AdsDependencies<Player> {
  video: {
    createVideoPlayer: (videoUrl: string) => Player;
    VideoView: ComponentType<ViewOptions & { player?: NoInfer<Player> | null }>;
  };
  linking: Pick<Linking, 'openURL'>;
  backend: BackendClient;
  clock: Clock;
}

export function createAds<Player extends AdVideoPlayer>({
  video,
  linking,
  backend,
  clock,
}: AdsDependencies<Player>): Ads {
  return {
    // It creates no player, which would change the iOS audio session while the end bell rings.
    load: async () => {
      const { ads } = adCatalogSchema.parse(await backend.getJson(ROUTES.adCatalog));
      return ads[Math.floor(Math.random() * ads.length)];
    },
    show: (ad, listeners) => {
      const player = video.createVideoPlayer(backend.getUrl(ad.videoPath));
      return {
        ...startAdPlayback(player, clock, listeners),
        Video: () => createElement(video.VideoView, { ...VIEW_OPTIONS, player }),
      };
    },
    sendReport: async (report) => {
      await backend.postJson(ROUTES.adReports, report);
    },
    openLink: async (linkUrl) => {
      await linking.openURL(linkUrl);
    },
  };
}
