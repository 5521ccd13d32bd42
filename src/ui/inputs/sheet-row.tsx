import { use, useState, type ReactElement, type ReactNode } from 'react';

import { i18n } from '../../i18n/i18n';
import { Banner } from '../layout/banner';
import { LinkRow, type RowProps } from '../layout/row';
import { ScreenErrorContext } from '../layout/screen';
import { Sheet } from '../overlays/sheet';
import { Button } from './button';

interface SheetRowProps extends Omit<RowProps, 'detail'> {
  /** The values of the controls in the sheet, in a few words. */
  summary: string;
  /** The sections of the sheet. Their changes apply at once. */
  children: ReactNode;
}

/** A row of a `Section` that summarizes several controls, and opens them in a sheet. */
export function SheetRow({ summary, children, ...rowProps }: SheetRowProps): ReactElement {
  const errorMessage = use(ScreenErrorContext);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <LinkRow {...rowProps} detail={summary} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={rowProps.label}
        onClose={closeSheet}
        footer={
          <>
            {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
            <Button label={i18n.t('Done')} onPress={closeSheet} />
          </>
        }
      >
        {children}
      </Sheet>
    </>
  );
}
