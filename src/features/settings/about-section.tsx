import type { ReactElement } from 'react';

import { useApplication } from '../../application/react/hooks';
import {
  composeSupportEmail,
  getAppInfo,
  openPrivacyPolicy,
} from '../../application/settings/about';
import { i18n } from '../../i18n/i18n';
import { LinkRow, ValueRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAsyncAction } from '../feedback/use-async-action';

export function AboutSection(): ReactElement {
  const application = useApplication();
  const { version, supportEmail } = getAppInfo(application);
  const policyAction = useAsyncAction(
    'about',
    i18n.t('The page could not be opened.'),
    i18n.t('Check that this phone has a browser.'),
  );
  const emailAction = useAsyncAction(
    'about',
    i18n.t('No mail app could be opened.'),
    i18n.t('Write to {supportEmail}.', { supportEmail }),
  );
  return (
    <Section title={i18n.t('About', {}, { comment: 'A heading: about this app' })}>
      <LinkRow
        label={i18n.t('Privacy policy')}
        error={policyAction.errorMessage}
        onPress={() => policyAction.runAction(() => openPrivacyPolicy(application))}
      />
      <LinkRow
        label={i18n.t('Contact support')}
        detail={supportEmail}
        error={emailAction.errorMessage}
        onPress={() => emailAction.runAction(() => composeSupportEmail(application))}
      />
      <ValueRow label={i18n.t('Version')} value={version} />
    </Section>
  );
}
