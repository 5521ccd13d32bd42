import type { ReactElement } from 'react';

import { useApplication } from '../../application/react/hooks';
import {
  composeSupportEmail,
  getAppInfo,
  openPrivacyPolicy,
} from '../../application/settings/about';
import { LinkRow, ValueRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAsyncAction } from '../feedback/use-async-action';

export function AboutSection(): ReactElement {
  const application = useApplication();
  const { version, supportEmail } = getAppInfo(application);
  const policyAction = useAsyncAction(
    'about',
    'The page could not be opened.',
    'Check that this phone has a browser.',
  );
  const emailAction = useAsyncAction(
    'about',
    'No mail app could be opened.',
    `Write to ${supportEmail}.`,
  );
  return (
    <Section title="About">
      <LinkRow
        label="Privacy policy"
        error={policyAction.errorMessage}
        onPress={() => policyAction.runAction(() => openPrivacyPolicy(application))}
      />
      <LinkRow
        label="Contact support"
        detail={supportEmail}
        error={emailAction.errorMessage}
        onPress={() => emailAction.runAction(() => composeSupportEmail(application))}
      />
      <ValueRow label="Version" value={version} />
    </Section>
  );
}
