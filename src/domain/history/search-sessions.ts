import type { Session } from '../session/session';
import { createFilterPredicate, type HistoryFilter } from './labels';
import type { DayIndex } from './local-day';
import { dateSessions, type DatedSession } from './session-list';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Unicode does not decompose these. iOS types the curly apostrophe by default.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes letter case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SPECIAL_CHARACTERS, (character) => PLAIN_FORMS[character]!);
}

function createQueryPredicate(query: string): (session: Session) => boolean {
  const words = foldText(query).split(/\s+/);
  // Most sessions have no note and one of a few labels, so most texts repeat.
  const resultsByText = new Map<string, boolean>();
  return ({ label = '', note }) => {
    const text = note === '' ? label : `${label} ${note}`;
    let isMatch = resultsByText.get(text);
    if (isMatch === undefined) {
      const foldedText = foldText(text);
      isMatch = words.every((word) => foldedText.includes(word));
      resultsByText.set(text, isMatch);
    }
    return isMatch;
  };
}

export interface SessionSearch extends HistoryFilter {
  /** A session matches when its label and its note together contain every word. */
  query: string;
  /** Sessions of a later day are left out. */
  lastDay?: DayIndex;
}

export function searchSessions(
  sessions: readonly Session[],
  { query, lastDay = Infinity, ...filter }: SessionSearch,
  dayStartHour: number,
): DatedSession[] {
  const matches = sessions
    .filter(createFilterPredicate(filter))
    .filter(createQueryPredicate(query));
  return dateSessions(matches, dayStartHour).filter(({ day }) => day <= lastDay);
}
