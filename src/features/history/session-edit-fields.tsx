import type { ReactElement } from 'react';

import type { SessionEdit } from '../../domain/history/session-edit';
import { CLARITY_RANGE, MAX_NOTE_LENGTH } from '../../domain/session/session';
import type { FieldErrors } from '../../domain/validation/field-errors';
import { describeFieldError } from '../../text/validation/field-errors';
import { Stepper } from '../../ui/inputs/stepper';
import { TextField } from '../../ui/inputs/text-field';
import { Section } from '../../ui/layout/section';
import { LabelFieldRow } from './labels/label-controls';

// One step under the lowest clarity removes the check-in.
const NO_CHECK_IN = CLARITY_RANGE.min - 1;
const STEPPER_RANGE = { ...CLARITY_RANGE, min: NO_CHECK_IN };
const CHECK_INS = [
  { field: 'preClarity', label: 'Before' },
  { field: 'postClarity', label: 'After' },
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
      <Section title={`Clarity, from ${CLARITY_RANGE.min} to ${CLARITY_RANGE.max}`}>
        {CHECK_INS.map(({ field, label }) => (
          <Stepper
            key={field}
            label={label}
            value={edit[field] ?? NO_CHECK_IN}
            range={STEPPER_RANGE}
            formatValue={(value) => (value === NO_CHECK_IN ? 'None' : String(value))}
            onChange={(value) => onChange({ [field]: value === NO_CHECK_IN ? undefined : value })}
          />
        ))}
      </Section>
      <TextField
        label="Note"
        multiline
        value={edit.note}
        hint={`${edit.note.length} of ${MAX_NOTE_LENGTH} characters`}
        error={describeFieldError(errors.note)}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
