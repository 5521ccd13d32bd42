import type { Session } from '../../session/session';

/** A session as a file states it. Only this app's own CSV has ids. */
export type ImportedSession = Omit<Session, 'id' | 'updatedAt'> & { id?: string };

export interface SkippedRow {
  /** The line of the file on which the row starts. The first line is 1. */
  line: number;
  /** Written for the user. Rows with the same cause have the same text. */
  reason: string;
}
