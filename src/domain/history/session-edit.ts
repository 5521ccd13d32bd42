import type { z } from 'zod';

import { sessionSchema } from '../session/session';

/** The fields of a logged session that the user can change. */
export const sessionEditSchema = sessionSchema.pick({
  note: true,
  label: true,
  preClarity: true,
  postClarity: true,
});

export type SessionEdit = z.infer<typeof sessionEditSchema>;

const EDITABLE_FIELD_NAMES = sessionEditSchema.keyof().options;

/** The result has every editable key, so spreading it over a session clears the absent fields. */
export function pickEditableFields(edit: SessionEdit): SessionEdit {
  return Object.fromEntries(EDITABLE_FIELD_NAMES.map((name) => [name, edit[name]])) as SessionEdit;
}

export function areEditsEqual(left: SessionEdit, right: SessionEdit): boolean {
  return EDITABLE_FIELD_NAMES.every((name) => left[name] === right[name]);
}
