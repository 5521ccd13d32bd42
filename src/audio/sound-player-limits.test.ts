import fc from 'fast-check';

import { buildStems, startSoundscape } from '../../test/audio/playback';
import { listIntervals } from '../../test/audio/signal-analysis';
import { createSimulatedContext } from '../../test/audio/simulated-context';
import { buildPlan, createSimulatedPlayer } from '../../test/audio/simulated-player';
import { BELLS } from '../domain/sound/bell';
import { AMBIENCE_KINDS } from '../domain/sound/mix-recipe';
import { SILENT_PLAN } from '../domain/sound/sound-plan';
import { HOUR_MS, MINUTE_MS } from '../domain/time/units';
import { createSeededRandom } from './random';

// The simulated context throws when a graph breaks a rule of the phone's engine.

describe.each([44100, 48000])('at %d Hz', (sampleRate) => {
  test.each(AMBIENCE_KINDS)('an hour of %s leaks no node', (kind) => {
    const audioContext = createSimulatedContext(sampleRate);
    const mix = buildStems({
      beat: { kind: 'solfeggio' },
      ambience: { kind },
      accent: { kind: 'chime' },
    });

    const soundscape = startSoundscape(audioContext, mix, createSeededRandom(1));
    audioContext.advanceTime(3600);
    soundscape.stop();
    audioContext.advanceTime(60);

    expect(audioContext.countLiveNodes()).toBe(0);
  });
});

describe.each([
  { ending: 'no end', fields: {} },
  {
    ending: 'an end and a fade',
    fields: {
      audibleSpans: [{ startMs: 0, endMs: 10 * HOUR_MS }],
      driftOff: { startMs: 10 * HOUR_MS - 5 * MINUTE_MS, endMs: 10 * HOUR_MS },
    },
  },
])('ten hours with $ending', ({ fields }) => {
  test.each([
    { ambience: 'thunder', accent: 'chime' },
    { ambience: 'surf', accent: 'bowl' },
  ] as const)(
    'of $ambience and a $accent hold no more nodes, buffers or listeners than one hour',
    ({ ambience, accent }) => {
      const { audioContext, player } = createSimulatedPlayer({ driftPpm: 120 });
      const mix = buildStems({
        beat: { kind: 'solfeggio' },
        ambience: { kind: ambience },
        accent: { kind: accent },
      });
      player.setPlan(buildPlan({ mix, ...fields }));

      const firstHourUsage = audioContext.measurePeakUsage(60);
      const laterUsage = audioContext.measurePeakUsage(9 * 60);

      expect(laterUsage).toEqual(firstHourUsage);
    },
  );
});

test.each([
  { rate: 'sparse', minSec: 100, maxSec: 170 },
  { rate: 'medium', minSec: 50, maxSec: 85 },
  { rate: 'frequent', minSec: 28, maxSec: 42 },
] as const)(
  'a $rate bowl sounds every $minSec to $maxSec s through a 10-minute JavaScript stall',
  ({ rate, minSec, maxSec }) => {
    const { audioContext, player } = createSimulatedPlayer();
    player.setPlan(buildPlan({ mix: buildStems({ accent: { kind: 'bowl', rate } }) }));

    audioContext.advanceTime(1000);
    audioContext.advanceTimeWithoutEvents(600);
    audioContext.advanceTime(200);

    const intervalsSec = listIntervals(audioContext.listStrikeTimesSec());
    expect(intervalsSec.length).toBeGreaterThan(1800 / maxSec - 1);
    expect(Math.min(...intervalsSec)).toBeGreaterThan(minSec);
    expect(Math.max(...intervalsSec)).toBeLessThan(maxSec);
  },
);

test('a slider can move 100 times within one audio block of a 12-round session', () => {
  const { player } = createSimulatedPlayer();
  const audibleSpans = Array.from({ length: 12 }, (_, index) => ({
    startMs: 2 * index * MINUTE_MS,
    endMs: (2 * index + 1) * MINUTE_MS,
  }));

  expect(() => {
    for (let vol = 1; vol <= 100; vol++) {
      player.setPlan(
        buildPlan({ audibleSpans, mix: buildStems({ beat: { kind: 'binaural', vol } }) }),
      );
    }
  }).not.toThrow();
});

test('the largest plan can start and change 30 times within one device buffer', () => {
  const { player } = createSimulatedPlayer();
  const repeat = { periodMs: MINUTE_MS, endMs: 30 * MINUTE_MS };
  const plan = buildPlan({
    bellCues: [{ id: 'interval', bell: 'gong', startMs: MINUTE_MS, repeat }],
    driftOff: { startMs: 25 * MINUTE_MS, endMs: 30 * MINUTE_MS },
  });

  expect(() => {
    for (let vol = 1; vol <= 30; vol++) {
      const mix = buildStems({
        beat: { kind: 'solfeggio' },
        ambience: { kind: 'wind', vol },
        accent: { kind: 'chime' },
      });
      player.setPlan({ ...plan, mix });
    }
  }).not.toThrow();
});

test('the silent plan releases every voice after any series of plans and stalls', () => {
  const spanArbitrary = fc
    .tuple(fc.nat(60_000), fc.nat(600_000))
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));
  const mixArbitrary = fc.record({
    beat: fc.record({ kind: fc.constantFrom('solfeggio', 'off'), vol: fc.nat(100) }),
    ambience: fc.record({ kind: fc.constantFrom('wind', 'off', 'off', 'off') }),
    accent: fc.record({ kind: fc.constantFrom('bowl', 'chime', 'off') }),
  });
  const bellArbitrary = fc.record({
    id: fc.constantFrom('start', 'interval'),
    bell: fc.constantFrom(...BELLS),
    startMs: fc.nat(60_000),
    repeat: fc.constantFrom(undefined, { periodMs: MINUTE_MS, endMs: Infinity }),
  });
  const planArbitrary = fc.record({
    mix: mixArbitrary.map(buildStems),
    audibleSpans: fc.array(spanArbitrary, { maxLength: 1 }),
    driftOff: fc.option(spanArbitrary, { nil: undefined }),
    bellCues: fc.array(bellArbitrary, { maxLength: 1 }),
  });
  const stepArbitrary = fc.record({
    plan: planArbitrary.map(buildPlan),
    stallSec: fc.constantFrom(0, 0, 3, 900),
    playSec: fc.constantFrom(0, 0.016, 0.7, 45),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 8 }), (steps) => {
      const { audioContext, player } = createSimulatedPlayer({ driftPpm: 300 });

      for (const { plan, stallSec, playSec } of steps) {
        player.setPlan(plan);
        audioContext.advanceTimeWithoutEvents(stallSec);
        audioContext.advanceTime(playSec);
      }
      player.setPlan(SILENT_PLAN);
      audioContext.advanceTime(300);

      expect(player.isIdle()).toBe(true);
      expect(audioContext.countLiveNodes()).toBe(0);
    }),
    { seed: 1, numRuns: 60 },
  );
});
