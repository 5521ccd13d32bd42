import type { ReactElement } from 'react';

import { useSessions } from '../../application/react/storage-hooks';
import { formatClarityShift } from '../../domain/history/format-clarity-shift';
import { getClarityShift } from '../../domain/session/session';
import { ValueRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';

export function ClarityShift({ sessionId }: { sessionId: string }): ReactElement | null {
  const session = useSessions()?.find(({ id }) => id === sessionId);
  const shift = session && getClarityShift(session);
  if (!session || shift === undefined) return null;
  return (
    <Section>
      <ValueRow
        label="Clarity shift"
        detail={`From ${session.preClarity} to ${session.postClarity}`}
        value={formatClarityShift(shift)}
      />
    </Section>
  );
}
