import type { ReactElement } from 'react';

import { sendAdReport } from '../../application/ads/ad-player';
import { useApplication } from '../../application/react/hooks';
import { Banner } from '../../ui/layout/banner';
import { ProgressIndicator } from '../../ui/layout/progress-indicator';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAsyncAction } from '../feedback/use-async-action';

const REASON_OPTIONS = [
  { reason: 'inappropriate', label: 'It is inappropriate' },
  { reason: 'misleading', label: 'It is misleading' },
  { reason: 'broken', label: 'It does not play properly' },
  { reason: 'other', label: 'Something else' },
] as const;

const FAILURE_ADVICE = 'Check your connection and try again.';

interface AdReportFormProps {
  adId: string;
  onSent: () => void;
}

export function AdReportForm({ adId, onSent }: AdReportFormProps): ReactElement {
  const application = useApplication();
  const { runAction, isBusy, errorMessage } = useAsyncAction(
    'ads',
    'The report was not sent.',
    FAILURE_ADVICE,
  );
  return (
    <>
      <Section
        title="What is wrong with this ad?"
        footnote="Choose a reason to send an anonymous report."
      >
        {REASON_OPTIONS.map(({ reason, label }) => (
          <LinkRow
            key={reason}
            label={label}
            tone="accent"
            hasChevron={false}
            isDisabled={isBusy}
            onPress={() =>
              runAction(() => sendAdReport(application, { adId, reason }).then(onSent))
            }
          />
        ))}
      </Section>
      {isBusy && <ProgressIndicator label="Sending your report" />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}
