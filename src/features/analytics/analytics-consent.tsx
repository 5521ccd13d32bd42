import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { markConsentQuestionShown, setAnalyticsConsent } from '../../application/analytics/consent';
import { useApplication, useValue } from '../../application/react/hooks';
import { getConsentStatus, type ConsentStatus } from '../../domain/analytics/consent';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { FieldError } from '../../ui/inputs/text-field';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section, SectionItem } from '../../ui/layout/section';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';

interface Consent {
  status: ConsentStatus;
  saveConsent: (isGranted: boolean) => Promise<boolean>;
  errorMessage: string | undefined;
}

function useConsent(): Consent {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction('analytics');
  return {
    status: getConsentStatus(useValue('settings'), useValue('hasAnalyticsConsent')),
    saveConsent: (isGranted) => runAction(() => setAnalyticsConsent(application, isGranted)),
    errorMessage,
  };
}

/** Renders on one session's summary, until it is answered. Without an answer, analytics stay off. */
export function AnalyticsQuestion({ sessionId }: { sessionId: string }): ReactElement | null {
  const application = useApplication();
  const { status, saveConsent, errorMessage } = useConsent();
  const questionSessionId = useValue('consentQuestionSessionId') ?? sessionId;
  const isShown = status === 'undecided' && questionSessionId === sessionId;

  useEffect(() => {
    if (!isShown) return;
    markConsentQuestionShown(application, sessionId).catch(
      application.errorReporter.createHandler('analytics'),
    );
  }, [application, isShown, sessionId]);

  if (!isShown) return null;
  return (
    <Section>
      <SectionItem>
        <Text>{i18n.t('Share anonymous usage and crash reports?')}</Text>
        <Text variant="caption">
          {i18n.t(
            'They help improve the app and never include your notes. You can change this in Settings.',
          )}
        </Text>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        <View style={styles.buttons}>
          <Button variant="plain" label={i18n.t('No thanks')} onPress={() => saveConsent(false)} />
          <Button
            variant="plain"
            label={i18n.t('Share (consent)', {}, { message: 'Share' })}
            onPress={() => saveConsent(true)}
          />
        </View>
      </SectionItem>
    </Section>
  );
}

export function AnalyticsSwitchRow(): ReactElement {
  const { status, saveConsent, errorMessage } = useConsent();
  return (
    <SwitchRow
      label={i18n.t('Analytics')}
      detail={i18n.t('Anonymous usage and crash reports')}
      value={status === 'granted'}
      error={errorMessage}
      onChange={saveConsent}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
