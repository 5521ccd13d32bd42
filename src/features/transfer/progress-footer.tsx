import type { ReactElement } from 'react';

import { ProgressIndicator } from '../../ui/layout/progress-indicator';

interface ProgressFooterProps {
  label: string;
  /** While it is defined, a progress bar replaces `children`. */
  fraction: number | undefined;
  children: ReactElement;
}

export function ProgressFooter({ label, fraction, children }: ProgressFooterProps): ReactElement {
  if (fraction === undefined) return children;
  return <ProgressIndicator label={label} fraction={fraction} />;
}
