import fc from 'fast-check';

import { buildActiveSession, buildFocusPreset } from '../../../test/builders/records';
import { getPhaseLabel } from '../../text/session/session-labels';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { applyCommand } from '../session/command';
import { getProgress } from '../session/progress';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { findCurrentEntry, listSessionEntries } from './widget-entry';

const preset = buildFocusPreset({ workMin: 25, breakMin: 10, longBreakMin: 20, cycles: 12 });

test('shows the phase and the time left that the app shows, at any time after any commands', () => {
  const step = fc.record({
    type: fc.constantFrom('pause', 'resume', 'skipBreak', 'extend'),
    delayMs: fc.nat(20 * MINUTE_MS),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), fc.nat(2 * HOUR_MS), (steps, laterMs) => {
      let session = buildActiveSession(preset);
      let timestampMs = 0;
      for (const { type, delayMs } of [...steps, { type: 'resume', delayMs: 0 } as const]) {
        timestampMs += delayMs;
        session = applyCommand(session, { type, timestampMs })!;
      }
      const nowMs = timestampMs + laterMs;
      const { phase, remainingMs } = getProgress(session, nowMs);

      expect(findCurrentEntry(listSessionEntries(session, WIDGET_TEXT), nowMs)).toMatchObject({
        title: getPhaseLabel(phase.kind),
        clockEndsAtMs: nowMs + remainingMs,
      });
    }),
    { seed: 7 },
  );
});
