import { SECOND_MS } from '../../domain/time/units';
import type { Clock } from '../../services/clock';

const CHECK_INTERVAL_MS = SECOND_MS;
/** A context also reports `suspended` while its stream starts, or restarts after a route change. */
const MAX_RESTART_MS = 1500;

export interface StreamMonitor {
  isStalled: () => boolean;
  stop: () => void;
}

/** Polls the context, because the library sends no event when it fails to restart a stream. */
export function startStreamMonitor(
  audioContext: { readonly state: string },
  clock: Clock,
  onStalled: () => void,
): StreamMonitor {
  let lastRunningMs = clock.getMonotonicMs();
  let cancelTimer = clock.startTimer(CHECK_INTERVAL_MS, checkStream);

  function isStalled(): boolean {
    if (audioContext.state === 'running') return false;
    return clock.getMonotonicMs() - lastRunningMs > MAX_RESTART_MS;
  }

  function checkStream(): void {
    cancelTimer = clock.startTimer(CHECK_INTERVAL_MS, checkStream);
    if (audioContext.state === 'running') lastRunningMs = clock.getMonotonicMs();
    if (isStalled()) onStalled();
  }

  return { isStalled, stop: () => cancelTimer() };
}
