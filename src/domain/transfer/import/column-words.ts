import type { Mode } from '../../session/session';
import type { LengthUnit } from './parse-length';

// The words of logs in English, German, Spanish and Japanese, and some in French and Italian.
// In a list, the first pattern that matches wins.

// Column names, as `splitHeaderWords` returns them.

export const START_WORD =
  /\b(?:start(?:ed|s)?|beg[ia]n\w*|from|in(?= time|$)|von|anfang\w*|debut|ini[cz]i(?:o|al)|comienzo|desde)\b|開始/;
export const END_WORD =
  /\b(?:end(?:e|ed|s)?|stop(?:ped)?|finish(?:ed)?|complet(?:ed|ion)|done|to|out|until|bis|fi[nm]e?|final\w*|hasta)\b|終了|完了/;
export const TIME_WORD =
  /\b(?:dat[ae]|day|time\w*|when|unix|epoch|ts|at|datum|fecha)\b|日付|日時|時刻/;
export const DATE_WORD = /\b(?:dat[ae]|day|when|datum|fecha)\b|日付/;
export const PERIOD_WORD = /\b(?:week|month|woche|monat|semana|mes)\b/;
export const PROFILE_WORD = /\b(?:birth|nacimiento|join|enrol)/;
export const SUBMITTED_WORD = /\bsubmitted\b/;
export const FORM_TIMESTAMP_NAME =
  /^(?:timestamp|zeitstempel|marca (?:temporal|de tiempo)|horodateur|タイムスタンプ)$/;
export const HOUR_NAME = /^(?:start|beginn?|from|von|debut|ende?|stop|to|until|bis|fin)(?: time)?$/;
export const METADATA_WORD = /\b(?:creat|updat|modif|export|due\b)/;
export const LOGGED_WORD = /\b(?:logged|recorded|saved|submitted|erfasst|registrado)\b|記録/;

export const LENGTH_WORDS = [
  /\b(?:actual|elapsed|spent)\b/,
  /\b(?:dur(?:ation|ee|acion|ata|acao)?|length|\w*dauer)\b/,
  /\b(?:sec(?:ond)?s?|sekunden|segundos|min(?:s|ut\w+)?|hours|hrs?|stunden|std|heures|horas)\b|(?:^| )[分秒]/,
];
export const POSSIBLE_LENGTH_WORD =
  /\b(?:total|gesamt|time|hour|\w*zeit|temps|tiempo|focus|meditation)\b|時間/;
export const TIME_OR_LENGTH_NAME = /^(?:time|hour|(?:uhr)?zeit|時間)$/;
export const TOTAL_WORD = /\b(?:total|gesamt)|合計/;
export const OTHER_LENGTH_WORD =
  /\b(?:break|paus[ae]|descanso|idle|plan|geplant|target|goal|ziel|objetivo|estima|cumul|acumul|kumul|running|average|avg|heart|m(?:in|ax) hr|hr max|rate|zone|offset)|休憩|目標|予定|累計/;
export const UNIT_WORDS: Record<LengthUnit, RegExp> = {
  hours: /\b(?:hh?|hrs?|hours?|stunden?|std|heures?|horas?)\b|(?:^| )時(?: |$)/,
  minutes: /\b(?:mm?|min(?:s|ut\w+)?)\b|分/,
  seconds: /\b(?:ss?|secs?|seconds?|sek(?:unden)?|seg(?:undos)?)\b|(?:^| )秒/,
  milliseconds: /\b(?:ms|milli\w+)\b|ミリ秒/,
  days: /\bdays\b/,
};

export const LABEL_WORDS = [
  /\blabels?\b|ラベル/,
  /\bpro[jy]e[ck]?to?\b|プロジェクト/,
  /\b(?:subject|course|fach|matiere|materia|asignatura)\b|科目|教科/,
  /\b(?:activity|aktivitat|tatigkeit|actividad)\b|活動/,
  /\b(?:[ck]ategor\w+|topic|th?ema)\b|カテゴリ/,
  /\b(?:tags?|etiquetas?)\b|タグ/,
];
export const NOTE_WORDS = [
  /\b(?:not(?:es?|as?|iz|izen)|[ck]omm?ent\w*|annotation|remarks?|memo|bemerkung\w*|observacion\w*)\b|メモ|備考|コメント/,
  /\b(?:desc|beschreibung)|内容/,
];
export const TASK_WORDS = [/\b(?:task|title|aufgabe|tarea)\b|タスク/];
export const ID_WORD = /\b(?:u?u?id|code)\b/;

/** A column whose value can say that its row is a break or a total. */
export const ROW_TYPE_NAME =
  /\b(?:type?|kind|phase|mode|art|tipo)$|^(?:session|name|task|title)$|種類|種別/;
export const BREAK_FLAG_NAME = /^is ?(?:break|rest)$/;
export const COMPLETION_FLAG_NAME =
  /^(?:(?:is|was|session) ?)?(?:completed?|finished|success(?:ful)?|abgeschlossen|completad[oa]|完了)$/;
export const STATUS_NAME = /^(?:session )?(?:status|state|outcome|result|estado|状態)$/;

// Cell values, as they are in the file.

export const BREAK_VALUE =
  /^(?:(?:short|long|lunch|kurze|lange)[ _-]?)?(?:break|rest|pause)$|^(?:descanso|pausa)(?: (?:cort|larg)[oa])?$|^休憩$/i;
export const TOTAL_VALUE =
  /^(?:(?:sub|grand|day|daily|week|weekly|month|monthly)[ -]?)?totals?:?$|^(?:sum|summe|gesamt|合計|小計):?$/i;
export const ABANDONED_VALUE =
  /^(?:abandoned|aborted|cancell?ed|failed|incomplete|interrupted|abgebrochen|(?:abandon|cancel)ad[oa]|中断|中止)$/i;
export const MODE_WORDS: [Mode, RegExp][] = [
  ['breathe', /breath|pranayama|\batem|atmung|respiraci|呼吸/i],
  ['meditate', /m[eé]dita|mindful|achtsam|zazen|vipassana|瞑想|[坐座]禅|マインドフル/i],
];

export function matchesAny(words: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(words));
}
