import type { ComponentProps, ReactElement } from 'react';

import type { SessionEdit } from '../../domain/history/session-edit';
import { CLARITY_RANGE, MAX_NOTE_LENGTH } from '../../domain/session/session';
import type { FieldErrors } from '../../domain/validation/field-errors';
import { formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { describeFieldError } from '../../text/validation/field-errors';
import { Stepper } from '../../ui/inputs/stepper';
import { TextField } from '../../ui/inputs/text-field';
import { Section } from '../../ui/layout/section';
import { LabelFieldRow } from './labels/label-controls';

// One step under the lowest clarity removes the check-in.
const NO_CHECK_IN = CLARITY_RANGE.min - 1;
const STEPPER_RANGE = { ...CLARITY_RANGE, min: NO_CHECK_IN };
const CHECK_INS = [
  {
    field: 'preClarity',
    getLabel: () => i18n.t('Before', {}, { comment: 'The clarity before a session' }),
  },
  {
    field: 'postClarity',
    getLabel: () => i18n.t('After', {}, { comment: 'The clarity after a session' }),
  },
] as const;

interface SessionEditFieldsProps {
  edit: SessionEdit;
  errors: FieldErrors;
  onChange: (changes: Partial<SessionEdit>) => void;
}

export function SessionEditFields({
  edit,
  errors,
  onChange,
}: SessionEditFieldsProps): ReactElement {
  return (
    <>
      <Section>
        <LabelFieldRow value={edit.label} onChange={(label) => onChange({ label })} />
      </Section>
      <Section
        title={i18n.t('Clarity, from {min, number} to {max, number}', {
          min: CLARITY_RANGE.min,
          max: CLARITY_RANGE.max,
        })}
      >
        {CHECK_INS.map(({ field, getLabel }) => (
          <Stepper
            key={field}
            label={getLabel()}
            value={edit[field] ?? NO_CHECK_IN}
            range={STEPPER_RANGE}
            formatValue={(value) =>
              value === NO_CHECK_IN
                ? i18n.t('None (check-in)', {}, { message: 'None' })
                : formatNumber(value)
            }
            onChange={(value) => onChange({ [field]: value === NO_CHECK_IN ? undefined : value })}
          />
        ))}
      </Section>
      <NoteField
        value={edit.note}
        error={describeFieldError(errors.note)}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}

type NoteFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

export function NoteField(props: NoteFieldProps): ReactElement {
  const hint = i18n.t(
    '{length, number} of {maxLength, plural, one {# character} other {# characters}}',
    { length: props.value.length, maxLength: MAX_NOTE_LENGTH },
  );
  return <TextField label={i18n.t('Note')} multiline hint={hint} {...props} />;
}
