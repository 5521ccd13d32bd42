import type { ReactElement } from 'react';

import { i18n } from '../../../i18n/i18n';
import { SheetRow } from '../../../ui/inputs/sheet-row';
import { Row } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';

export function ExportLocations(): ReactElement {
  return (
    <Section>
      <SheetRow
        label={i18n.t('Where to find your export')}
        summary={i18n.t('Insight Timer, Forest, Goodtime and more')}
      >
        <Section
          footnote={i18n.t(
            'Menus differ between versions. Save the file on this phone, then choose it here.',
          )}
        >
          <Row
            label={i18n.t('Insight Timer', {}, { comment: 'The name of an app' })}
            detail={i18n.t('Settings › Features & Preferences › Sessions › Export Data')}
          />
          <Row
            label={i18n.t('Forest (app)', {}, { message: 'Forest', comment: 'The name of an app' })}
            detail={i18n.t('Export your history as a CSV file')}
          />
          <Row
            label={i18n.t('Goodtime', {}, { comment: 'The name of an app' })}
            detail={i18n.t('Backup and restore › Export CSV')}
          />
          <Row
            label={i18n.t('Toggl Track', {}, { comment: 'The name of an app' })}
            detail={i18n.t('Export the Detailed report as a CSV file')}
          />
          <Row label={i18n.t('A spreadsheet')} detail={i18n.t('Save it as CSV UTF-8')} />
          <Row label={i18n.t('This app')} detail={i18n.t('Settings › Export › CSV')} />
        </Section>
      </SheetRow>
    </Section>
  );
}
