import {
  buildActiveSession,
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
  SESSION_CONTEXT,
} from '../../../test/builders/records';
import commandVectors from '../../../test/vectors/widget-commands.json';
import snapshotVectors from '../../../test/vectors/widget-snapshots.json';
import { addAlertText } from '../../text/notifications/alert-text';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { buildRecentStreaks } from '../history/streak';
import { planNotifications } from '../notifications/phase-notifications';
import { applyCommand, queuedCommandSchema } from '../session/command';
import { replayQueuedCommand, type SessionState } from '../session/session-state';
import { RAIN_MIX } from '../sound/built-in-mixes';
import { PLAYBACK_PRESET } from '../sound/playback';
import { buildWidgetSnapshot, listWidgetEntries } from './widget-snapshot';

// targets/rules/Tests/Widgets/WidgetVectorTests.swift runs the same vectors.

const SESSION_ID = '00000000-0000-4000-8000-00000000000a';
const settings = { phaseBell: 'bowl', bellVolume: 80 } as const;
const focusPreset = buildFocusPreset({ name: 'Writing', workMin: 25, breakMin: 5, cycles: 2 });
const driftOffPreset = buildMeditatePreset({ name: 'Sleep', durationMin: 30, fadeSec: 300 });

const SNAPSHOT_INPUTS: Record<string, Parameters<typeof buildWidgetSnapshot>[0]> = {
  empty: {},
  focus: { lastPreset: focusPreset },
  waitingFocus: { lastPreset: { ...focusPreset, waitsBetweenPhases: true } },
  openFocus: { lastPreset: { ...focusPreset, isOpenEnded: true } },
  keepWorking: {
    activeSession: applyCommand(
      { ...buildActiveSession(focusPreset, 1_000_000), id: SESSION_ID },
      { type: 'keepWorking', timestampMs: 2_620_000 },
    ),
  },
  openMeditation: {
    lastPreset: buildMeditatePreset({ name: 'Open-ended', kind: 'open', settleSec: 30 }),
  },
  pausedDriftOff: {
    activeSession: {
      ...buildActiveSession(driftOffPreset, 1_000_000),
      id: SESSION_ID,
      status: 'paused',
      anchorAtMs: 1_600_000,
      anchorElapsedMs: 600_000,
    },
  },
  playback: {
    activeSession: {
      ...buildActiveSession(PLAYBACK_PRESET, 0),
      id: SESSION_ID,
      kind: 'playback',
      mix: RAIN_MIX,
      playback: { mode: 'focus', presetId: focusPreset.id, durationMin: 15 },
    },
  },
  streak: {
    lastPreset: buildBreathePreset({ name: 'Two breaths', durationMin: undefined, cycles: 2 }),
    streakHistory: buildRecentStreaks(new Map([1, 4, 5, 8, 9, 10].map((day) => [day, 60])), 4),
  },
};

function replayCommands(snapshotName: string, commands: unknown[]) {
  const inputs = SNAPSHOT_INPUTS[snapshotName]!;
  const startFields = { preset: inputs.lastPreset!, device: 'phone' } as const;
  let state: SessionState = { activeSession: inputs.activeSession, events: [] };
  for (const command of commands) {
    state = replayQueuedCommand(
      state,
      queuedCommandSchema.parse(command),
      startFields,
      SESSION_CONTEXT,
    );
  }
  return { ...inputs, settings, activeSession: state.activeSession };
}

test.each(Object.entries(snapshotVectors))('builds the snapshot "%s"', (name, expected) => {
  const snapshotJson = JSON.stringify(
    buildWidgetSnapshot({ ...SNAPSHOT_INPUTS[name], settings }, WIDGET_TEXT),
  );

  expect(JSON.parse(snapshotJson)).toEqual(expected);
});

describe.each(commandVectors)('$name', (vector) => {
  const inputs = replayCommands(vector.snapshotName, vector.commands);

  test('has the expected entries', () => {
    const entries = listWidgetEntries(
      buildWidgetSnapshot(inputs, WIDGET_TEXT),
      vector.nowMs,
      0,
      WIDGET_TEXT,
    );

    expect(entries).toEqual(vector.expectedEntries);
  });

  test('has the expected notifications', () => {
    const notifications = planNotifications(inputs.activeSession, settings, vector.nowMs);

    expect(notifications.map(addAlertText)).toEqual(vector.expectedNotifications);
  });
});
