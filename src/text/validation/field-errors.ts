import { MAX_NOTE_LENGTH } from '../../domain/session/session';
import { MIN_PASSWORD_LENGTH } from '../../domain/transfer/backup/backup-file';
import type { FieldErrorCode } from '../../domain/validation/field-errors';
import { MAX_NAME_LENGTH, type NumberRange } from '../../domain/validation/field-schemas';
import { MAX_YEAR, MIN_YEAR } from '../../domain/validation/incoming-session';
import { i18n } from '../../i18n/i18n';

function describeMaxLength(count: number): string {
  return i18n.t('Use at most {count, plural, one {# character} other {# characters}}', { count });
}

function describeInvalidValue(): string {
  return i18n.t('Choose another value');
}

function describeRange({ min, max }: NumberRange): string {
  return i18n.t('Choose a value from {min, number} to {max, number}', { min, max });
}

function describeStep({ step }: NumberRange): string {
  return step === 1
    ? i18n.t('Use a whole number')
    : i18n.t('Use steps of {step, number}', { step });
}

const MESSAGES: Record<FieldErrorCode, (range?: NumberRange) => string> = {
  invalid: describeInvalidValue,
  outOfRange: (range) => (range ? describeRange(range) : describeInvalidValue()),
  stepMismatch: (range) => (range ? describeStep(range) : describeInvalidValue()),
  nameMissing: () => i18n.t('Enter a name'),
  nameTooLong: () => describeMaxLength(MAX_NAME_LENGTH),
  noteTooLong: () => describeMaxLength(MAX_NOTE_LENGTH),
  duplicatePresetName: () => i18n.t('Another preset has this name'),
  duplicateMixName: () => i18n.t('Another mix has this name'),
  builtInMixName: () => i18n.t('A built-in mix has this name'),
  lengthMissing: () => i18n.t('Choose a length'),
  lengthAmbiguous: () => i18n.t('Set the length in either minutes or breaths'),
  intervalTooLong: () => i18n.t('Choose an interval no longer than the sit'),
  endsInFuture: () => i18n.t('This session would end in the future. Choose an earlier start.'),
  unsupportedYear: () =>
    i18n.t('Choose a date from {minYear} to {maxYear}.', { minYear: MIN_YEAR, maxYear: MAX_YEAR }),
  passwordTooShort: () =>
    i18n.t('Use at least {count, plural, one {# character} other {# characters}}', {
      count: MIN_PASSWORD_LENGTH,
    }),
  passwordMismatch: () => i18n.t('The passwords do not match'),
};

/** A number field passes its `range`. Returns undefined for a field without an error. */
export function describeFieldError(
  code: FieldErrorCode | undefined,
  range?: NumberRange,
): string | undefined {
  return code && MESSAGES[code](range);
}
