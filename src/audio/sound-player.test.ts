import { buildStems } from '../../test/audio/playback';
import { buildPlan, createSimulatedPlayer } from '../../test/audio/simulated-player';
import { type BellCue, SILENT_PLAN } from '../domain/sound/sound-plan';
import { MINUTE_MS } from '../domain/time/units';

const FULL_MIX = buildStems({
  beat: { kind: 'binaural' },
  ambience: { kind: 'surf' },
  accent: { kind: 'chime' },
});
const BELL_EACH_MINUTE: BellCue = {
  id: 'interval',
  bell: 'bowl',
  startMs: MINUTE_MS,
  repeat: { periodMs: MINUTE_MS, endMs: Infinity },
};

function buildBellPlan(startMs: number) {
  return buildPlan({ bellCues: [{ id: 'bell', bell: 'gong', startMs }] });
}

describe('a 240-minute meditation with no JavaScript timer', () => {
  test.each([-500, -37, 0, 120, 500])(
    'starts every bell within 10 ms when the audio clock drifts by %d ppm',
    (driftPpm) => {
      const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer({ driftPpm });

      player.setPlan(buildPlan({ bellCues: [BELL_EACH_MINUTE] }));
      audioContext.advanceTime(240.5 * 60);

      const errorsMs = listStrikeTimesMs().map((timeMs, index) =>
        Math.abs(timeMs - (index + 1) * MINUTE_MS),
      );
      expect(errorsMs).toHaveLength(240);
      expect(Math.max(...errorsMs)).toBeLessThan(10);
    },
  );

  test('starts a single end bell within 10 ms', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer({ driftPpm: 200 });

    player.setPlan(buildBellPlan(240 * MINUTE_MS));
    audioContext.advanceTime(241 * 60);

    expect(listStrikeTimesMs()).toEqual([expect.closeTo(240 * MINUTE_MS, -1)]);
  });

  test('keeps the number of live nodes bounded', () => {
    const { audioContext, player } = createSimulatedPlayer({ driftPpm: 120 });
    player.setPlan(buildPlan({ mix: FULL_MIX, bellCues: [BELL_EACH_MINUTE] }));

    const nodeCounts = Array.from({ length: 240 * 4 }, () => {
      audioContext.advanceTime(15);
      return audioContext.countLiveNodes();
    });

    expect(Math.max(...nodeCounts)).toBeLessThan(100);
  });
});

describe('bells', () => {
  test.each([
    { latenessMs: 1500, expectedMs: [50] },
    { latenessMs: 2500, expectedMs: [] },
  ])('a bell that is $latenessMs ms late rings at $expectedMs', ({ latenessMs, expectedMs }) => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();

    player.setPlan(buildBellPlan(-latenessMs));
    audioContext.advanceTime(60);

    expect(listStrikeTimesMs()).toEqual(expectedMs);
  });

  test('a pause postpones a bell', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();
    player.setPlan(buildBellPlan(10_000));
    audioContext.advanceTime(5);

    player.setPlan(SILENT_PLAN);
    audioContext.advanceTime(20);
    player.setPlan(buildBellPlan(30_000));
    audioContext.advanceTime(60);

    expect(listStrikeTimesMs()).toEqual([30_000]);
  });

  test('a bell is not struck again after a pause that began just after it', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();
    player.setPlan(buildBellPlan(10_000));
    audioContext.advanceTime(10.5);

    player.setPlan(SILENT_PLAN);
    audioContext.advanceTime(60);
    player.setPlan(buildBellPlan(70_000));
    audioContext.advanceTime(60);

    expect(listStrikeTimesMs()).toEqual([10_000]);
  });

  test('an extension at the last instant still gets its end bell', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();
    player.setPlan(buildBellPlan(10_000));
    audioContext.advanceTime(9.99);

    player.setPlan(buildBellPlan(310_000));
    audioContext.advanceTime(400);

    expect(listStrikeTimesMs()).toEqual([10_000, 310_000]);
  });

  test('a due end bell rings although the plan is cleared while the audio clock lags', () => {
    const { audioContext, player, listStrikeTimesMs, shiftWallClock } = createSimulatedPlayer();
    player.setPlan(buildBellPlan(8000));
    audioContext.advanceTime(5);
    shiftWallClock(3000);

    player.setPlan(SILENT_PLAN);
    audioContext.advanceTime(60);

    expect(listStrikeTimesMs()).toEqual([5050]);
  });

  test('a jump of the wall clock does not ring the bells that it skipped', () => {
    const { audioContext, player, listStrikeTimesMs, shiftWallClock } = createSimulatedPlayer();
    player.setPlan(buildPlan({ bellCues: [BELL_EACH_MINUTE] }));

    shiftWallClock(60.25 * MINUTE_MS);
    audioContext.advanceTime(70);

    expect(listStrikeTimesMs()).toEqual([45_000]);
  });

  test('every bell rings once when the audio clock advances in bursts', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer({ jitterMs: 200 });

    player.setPlan(buildPlan({ bellCues: [BELL_EACH_MINUTE] }));
    audioContext.advanceTime(60.5 * 60);

    expect(listStrikeTimesMs()).toHaveLength(60);
  });

  test('the next two bells ring while JavaScript is stalled', () => {
    const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();

    player.setPlan(buildPlan({ bellCues: [BELL_EACH_MINUTE] }));
    audioContext.advanceTimeWithoutEvents(150);

    expect(listStrikeTimesMs()).toEqual([60_000, 120_000]);
  });
});

test('every step of the fastest breath pattern gets its tone, up to the end', () => {
  const { audioContext, player, listStrikeTimesMs } = createSimulatedPlayer();
  const step = { durationMs: 500, repeat: { periodMs: 1000, endMs: 60_500 } };

  player.setPlan(
    buildPlan({
      breathToneCues: [
        { ...step, id: 'inhale', kind: 'inhale', startMs: 500 },
        { ...step, id: 'exhale', kind: 'exhale', startMs: 1000 },
      ],
    }),
  );
  audioContext.advanceTime(90);

  expect(listStrikeTimesMs()).toEqual(Array.from({ length: 120 }, (_, index) => 500 * (index + 1)));
});

test('an audio clock that advances in bursts does not accumulate pending tones', () => {
  const { audioContext, player } = createSimulatedPlayer({ jitterMs: 100 });
  const repeat = { periodMs: 2000, endMs: Infinity };
  const cue = { id: 'inhale', kind: 'inhale', startMs: 1000, durationMs: 1000, repeat } as const;

  player.setPlan(buildPlan({ breathToneCues: [cue] }));
  audioContext.advanceTime(3.5);

  expect(audioContext.countLiveNodes()).toBeLessThan(50);
});

describe('mixer changes', () => {
  test.each([
    { change: 'the same plan', mix: FULL_MIX, expectedCount: 0 },
    {
      change: 'a volume',
      mix: { ...FULL_MIX, beat: { ...FULL_MIX.beat, vol: 5 } },
      expectedCount: 0,
    },
    {
      change: 'the carrier',
      mix: { ...FULL_MIX, beat: { ...FULL_MIX.beat, carrierHz: 300 } },
      expectedCount: 1,
    },
  ])('setting $change starts $expectedCount sources', ({ mix, expectedCount }) => {
    const { audioContext, player } = createSimulatedPlayer();
    player.setPlan(buildPlan({ mix: FULL_MIX }));
    audioContext.advanceTime(5);
    const sourceCount = audioContext.destination.listSources().length;

    player.setPlan(buildPlan({ mix }));

    expect(audioContext.destination.listSources()).toHaveLength(sourceCount + expectedCount);
  });
});

describe('idleness', () => {
  test('is reported once, after the last bell has rung out', () => {
    const { audioContext, player, idleTimesSec } = createSimulatedPlayer();
    player.setPlan({ ...buildBellPlan(10_000), mix: FULL_MIX });
    audioContext.advanceTime(10);

    player.setPlan(SILENT_PLAN);
    audioContext.advanceTime(120);

    expect(idleTimesSec.map(Math.round)).toEqual([36]);
  });

  test('is not reported during a break', () => {
    const { audioContext, player, idleTimesSec } = createSimulatedPlayer();
    const audibleSpans = [{ startMs: 20 * MINUTE_MS, endMs: 45 * MINUTE_MS }];

    player.setPlan(buildPlan({ mix: FULL_MIX, audibleSpans }));
    audioContext.advanceTime(21 * 60);

    expect(idleTimesSec).toEqual([]);
  });

  test('holds for a plan whose stems are all off', () => {
    const { player } = createSimulatedPlayer();

    player.setPlan(buildPlan({ mix: buildStems({}) }));

    expect(player.isIdle()).toBe(true);
  });

  test('does not wait for a preview that a later preview replaced', () => {
    const { audioContext, player, idleTimesSec } = createSimulatedPlayer();
    player.previewBell('bowl', 80);
    audioContext.advanceTime(2);

    player.previewBell('woodblock', 80);
    audioContext.advanceTime(120);

    expect(idleTimesSec.map(Math.round)).toEqual([3]);
  });
});
