import { createRetryTimer } from '../../src/application/retry-timer';
import { HOUR_MS } from '../../src/domain/time/units';
import { FakeClock, START_MS } from '../fakes/fake-clock';

function startRetrying() {
  const clock = new FakeClock();
  const retrySeconds: number[] = [];
  const retryTimer = createRetryTimer(clock, () => {
    retrySeconds.push((clock.getNowMs() - START_MS) / 1000);
    retryTimer.scheduleRetry();
  });
  retryTimer.scheduleRetry();
  return { clock, retryTimer, retrySeconds };
}

test('doubles the delay from 15 seconds up to an hour', async () => {
  const { clock, retrySeconds } = startRetrying();

  await clock.advanceTime(4 * HOUR_MS);

  expect(retrySeconds).toEqual([15, 45, 105, 225, 465, 945, 1905, 3825, 7425, 11_025]);
});

test('returns to the first delay after a reset', async () => {
  const { clock, retryTimer, retrySeconds } = startRetrying();
  await clock.advanceTime(45_000);

  retryTimer.resetBackoff();
  retryTimer.scheduleRetry();
  await clock.advanceTime(15_000);

  expect(retrySeconds).toEqual([15, 45, 60]);
});
