import type { ReactElement, ReactNode } from 'react';

import { SheetRow } from '../../ui/inputs/sheet-row';
import { Section } from '../../ui/layout/section';

interface PresetFormProps {
  /** Folds `options` into a last row. Otherwise they form a second section. */
  isCompact: boolean;
  /** The main rows. */
  children: ReactNode;
  options: { label: string; summary: string; footnote?: string; rows: ReactNode };
}

export function PresetForm({ isCompact, children, options }: PresetFormProps): ReactElement {
  const { label, summary, footnote, rows } = options;
  if (isCompact) {
    return (
      <Section>
        {children}
        <SheetRow label={label} summary={summary}>
          <Section footnote={footnote}>{rows}</Section>
        </SheetRow>
      </Section>
    );
  }
  return (
    <>
      {Boolean(children) && <Section>{children}</Section>}
      <Section title={label} footnote={footnote}>
        {rows}
      </Section>
    </>
  );
}
