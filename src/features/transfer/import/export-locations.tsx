import type { ReactElement } from 'react';

import { SheetRow } from '../../../ui/inputs/sheet-row';
import { Row } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';

export function ExportLocations(): ReactElement {
  return (
    <Section>
      <SheetRow
        label="Where to find your export"
        summary="Insight Timer, Forest, Goodtime and more"
      >
        <Section footnote="Menus differ between versions. Save the file on this phone, then choose it here.">
          <Row
            label="Insight Timer"
            detail="Settings › Features & Preferences › Sessions › Export Data"
          />
          <Row label="Forest" detail="Settings › Export to CSV" />
          <Row label="Goodtime" detail="Backup and restore › Export CSV" />
          <Row label="Toggl Track" detail="Reports › Detailed › Export › CSV" />
          <Row label="A spreadsheet" detail="Save it as CSV UTF-8" />
          <Row label="This app" detail="Settings › Export › CSV" />
        </Section>
      </SheetRow>
    </Section>
  );
}
