import type { z } from 'zod';

import { sessionSchema } from '../session/session';

/** The fields of a logged session that the user can change. */
export const sessionEditSchema = sessionSchema.pick({
  note: true,
  preClarity: true,
  postClarity: true,
});

export type SessionEdit = z.infer<typeof sessionEditSchema>;

export function areEditsEqual(left: SessionEdit, right: SessionEdit): boolean {
  return (
    left.note === right.note &&
    left.preClarity === right.preClarity &&
    left.postClarity === right.postClarity
  );
}
