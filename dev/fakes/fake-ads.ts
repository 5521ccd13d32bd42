import type { ComponentType } from 'react';

import type { Ad, AdListeners, AdPlayback, AdReport, Ads } from '../../src/services/ads';
import type { Clock } from '../../src/services/clock';

const VIDEO_DURATION_MS = 2000;
const PROGRESS_INTERVAL_MS = 250;

export const SAMPLE_AD: Ad = {
  id: 'sample-tea',
  advertiser: 'Example Tea',
  title: 'Loose-leaf tea, delivered monthly',
  videoPath: '/v1/ads/videos/sample-tea.mp4',
  linkUrl: 'https://example.com/tea',
};

/** Rewards after 2 seconds of playback. */
export class FakeAds implements Ads {
  availableAd: Ad | undefined = SAMPLE_AD;
  isBackendReachable = true;
  shouldFailToPlay = false;
  isMuted = true;
  loadCount = 0;
  loadDurationMs = 0;
  readonly reports: AdReport[] = [];
  readonly openedLinks: string[] = [];
  private readonly clock: Clock;
  private readonly Video: ComponentType;

  constructor(clock: Clock, Video: ComponentType = () => null) {
    this.clock = clock;
    this.Video = Video;
  }

  async load(): Promise<Ad | undefined> {
    this.loadCount += 1;
    if (this.loadDurationMs > 0) {
      await new Promise<void>((resolve) => this.clock.startTimer(this.loadDurationMs, resolve));
    }
    this.assertBackendReachable();
    return this.availableAd;
  }

  show(_ad: Ad, { onReward, onFail, onProgress }: AdListeners): AdPlayback {
    let playedMs = 0;
    let isPaused = false;

    const advanceVideo = (): void => {
      if (this.shouldFailToPlay) return onFail(new Error('the video could not be decoded'));
      if (!isPaused) playedMs += PROGRESS_INTERVAL_MS;
      onProgress(playedMs / VIDEO_DURATION_MS);
      if (playedMs === VIDEO_DURATION_MS) return onReward();
      cancelTimer = this.clock.startTimer(PROGRESS_INTERVAL_MS, advanceVideo);
    };
    let cancelTimer = this.clock.startTimer(PROGRESS_INTERVAL_MS, advanceVideo);
    this.isMuted = true;

    return {
      Video: this.Video,
      setMuted: (isMuted) => {
        this.isMuted = isMuted;
      },
      setPaused: (shouldPause) => {
        isPaused = shouldPause;
      },
      close: () => cancelTimer(),
    };
  }

  async sendReport(report: AdReport): Promise<void> {
    this.assertBackendReachable();
    this.reports.push(report);
  }

  async openLink(linkUrl: string): Promise<void> {
    this.openedLinks.push(linkUrl);
  }

  private assertBackendReachable(): void {
    if (!this.isBackendReachable) throw new Error('the backend is unreachable');
  }
}
