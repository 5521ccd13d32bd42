import type { DailySeconds } from '../history/daily-totals';
import type { DayRange } from '../history/local-day';
import { listStreaks } from '../history/streak';
import {
  breathPatternSchema,
  type BreathePreset,
  type BreathPattern,
  type Preset,
} from '../presets/preset';
import { listPresets } from '../presets/preset-order';
import type { Settings } from '../settings/settings';
import { replaceUnpairedSurrogates } from '../text/format-text';

// These limits keep the context under 64 KiB. WatchConnectivity rejects large payloads.
const MAX_ACKNOWLEDGED_ID_COUNT = 200;
const MAX_STREAK_COUNT = 100;
const MAX_PATTERN_COUNT = 100;

type NamedBreathPattern = BreathPattern & Pick<BreathePreset, 'id' | 'name'>;

/**
 * The state that the phone sends. Acknowledgements are sent with the streaks, so a session
 * never leaves the watch's outbox before the streaks include it.
 */
export interface WatchContext extends Pick<Settings, 'haptics' | 'dayStartHour' | 'streakHidden'> {
  acknowledgedIds: string[];
  /** Oldest first. An unsynced watch session can close the gap between two of them. */
  streaks: DayRange[];
  breathPatterns: NamedBreathPattern[];
}

interface WatchContextInputs {
  /** The most recently received session is last. */
  acknowledgedIds: string[];
  dailySeconds: DailySeconds;
  presets: readonly Preset[];
  settings: Settings;
}

function getNamedPattern(preset: BreathePreset): NamedBreathPattern {
  const name = replaceUnpairedSurrogates(preset.name);
  return { id: preset.id, name, ...breathPatternSchema.parse(preset) };
}

/** Moves a repeated id to the end too, because the watch still waits for its acknowledgement. */
export function appendAcknowledgedIds(acknowledgedIds: string[], receivedIds: string[]): string[] {
  const latestIds = new Set(receivedIds);
  const earlierIds = acknowledgedIds.filter((id) => !latestIds.has(id));
  return [...earlierIds, ...latestIds].slice(-MAX_ACKNOWLEDGED_ID_COUNT);
}

export function buildWatchContext(inputs: WatchContextInputs): WatchContext {
  const { acknowledgedIds, dailySeconds, presets, settings } = inputs;
  return {
    acknowledgedIds,
    streaks: listStreaks(dailySeconds).slice(-MAX_STREAK_COUNT),
    breathPatterns: listPresets(presets, 'breathe')
      .filter((preset) => preset.mode === 'breathe')
      .slice(0, MAX_PATTERN_COUNT)
      .map(getNamedPattern),
    haptics: settings.haptics,
    dayStartHour: settings.dayStartHour,
    streakHidden: settings.streakHidden,
  };
}
