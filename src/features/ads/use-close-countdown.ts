import { useEffect, useState } from 'react';

import type { VisibleAd } from '../../application/ads/ad-player';
import { useApplication } from '../../application/react/application-context';
import { SECOND_MS } from '../../domain/time/units';

const CLOSE_DELAY_SEC = { interstitial: 5, rewarded: 0 };

/** Returns the seconds until the ad can be closed. A video that is slow to start ends the wait. */
export function useCloseCountdown({ placement, progress }: VisibleAd): number {
  const { clock } = useApplication().services;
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
