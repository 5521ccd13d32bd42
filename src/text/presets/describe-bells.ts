import { isDriftOff, type MeditatePreset } from '../../domain/presets/preset';
import type { Bell, BellChoice } from '../../domain/sound/bell';
import {
  getIntervalKind,
  getMeditationLengthMin,
  listRingingTimedBells,
} from '../../domain/sound/meditation-bells';
import { formatAndList, formatCommaList, formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getBellLabel } from '../sound/sound-names';

// More times than these do not fit a row's summary.
const MAX_LISTED_TIME_COUNT = 4;

const SHORT_BELL_NAMES: Record<Bell, () => string> = {
  bowl: () => i18n.t('bowl', {}, { comment: 'The singing bowl, inside a list of bells' }),
  gong: () => i18n.t('gong', {}, { comment: 'Inside a list of bells' }),
  tingsha: () => i18n.t('tingsha', {}, { comment: 'Inside a list of bells' }),
  woodblock: () => i18n.t('woodblock', {}, { comment: 'Inside a list of bells' }),
};

function describeStrikes(choice: BellChoice, strikeCount = 1): string | undefined {
  if (choice === 'none') return undefined;
  const bell = SHORT_BELL_NAMES[choice]();
  return strikeCount === 1 ? bell : i18n.t('{bell} × {strikeCount, number}', { bell, strikeCount });
}

function listStartAndEndParts(preset: MeditatePreset): (string | undefined)[] {
  const startBell = describeStrikes(preset.startBell, preset.startStrikeCount);
  const endBell = describeStrikes(
    isDriftOff(preset) ? 'none' : preset.endBell,
    preset.endStrikeCount,
  );
  if (startBell === endBell) return [startBell];
  return [
    startBell && i18n.t('{startBell} to start', { startBell }),
    endBell && i18n.t('{endBell} to end', { endBell }),
  ];
}

interface IntervalText {
  /** "every 5 min", for a list that is about bells already. */
  withoutSubject: string;
  /** "bell every 5 min" */
  withSubject: string;
}

/** Returns undefined when no interval bell will ring. */
export function describeIntervalBells(preset: MeditatePreset): IntervalText | undefined {
  const { intervalMin = Infinity } = preset;
  const lengthMin = getMeditationLengthMin(preset);
  if (getIntervalKind(preset) === 'periodic' && intervalMin < lengthMin) {
    return {
      withoutSubject: i18n.t('every {intervalMin, number} min', { intervalMin }),
      withSubject: i18n.t('bell every {intervalMin, number} min', { intervalMin }),
    };
  }
  const bells = listRingingTimedBells(preset, lengthMin);
  const count = bells.length;
  if (count === 0) return undefined;
  if (count > MAX_LISTED_TIME_COUNT) {
    return {
      withoutSubject: i18n.t('{count, plural, one {at # set time} other {at # set times}}', {
        count,
      }),
      withSubject: i18n.t('{count, plural, one {bell at # set time} other {bell at # set times}}', {
        count,
      }),
    };
  }
  const minuteList = formatAndList(bells.map(({ offsetMin }) => formatNumber(offsetMin)));
  return {
    withoutSubject: i18n.t('at {minuteList} min', { minuteList }, { comment: 'at 10 and 35 min' }),
    withSubject: i18n.t('bell at {minuteList} min', { minuteList }),
  };
}

/** Returns the bells that will ring, such as "Bowl × 3, at 10 and 35 min". */
export function describeBells(preset: MeditatePreset): string {
  const parts = [
    ...listStartAndEndParts(preset),
    describeIntervalBells(preset)?.withoutSubject,
    preset.vibratesWithBells
      ? i18n.t('vibration', {}, { comment: 'Ends a list of bells' })
      : undefined,
  ].filter((part) => part !== undefined);
  if (parts.length === 0) return getBellLabel('none');
  // Any of the parts can be the first.
  return formatCommaList(parts).replace(/^./u, (letter) => letter.toUpperCase());
}
