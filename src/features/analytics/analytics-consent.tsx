import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAnalyticsConsent } from '../../application/analytics/consent';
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
  saveAnswer: (isGranted: boolean) => Promise<boolean>;
  errorMessage: string | undefined;
}

function useConsent(): Consent {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction('analytics');
  return {
    status: getConsentStatus(useValue('settings'), useValue('hasAnalyticsConsent')),
    saveAnswer: (isGranted) => runAction(() => setAnalyticsConsent(application, isGranted)),
    errorMessage,
  };
}

/** Renders nothing once it is answered. The user can leave the screen without answering. */
export function AnalyticsQuestion(): ReactElement | null {
  const { status, saveAnswer, errorMessage } = useConsent();
  if (status !== 'unanswered') return null;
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
        <View style={styles.answers}>
          <Button variant="plain" label={i18n.t('No thanks')} onPress={() => saveAnswer(false)} />
          <Button
            variant="plain"
            label={i18n.t('Share (consent)', {}, { message: 'Share' })}
            onPress={() => saveAnswer(true)}
          />
        </View>
      </SectionItem>
    </Section>
  );
}

export function AnalyticsSwitchRow(): ReactElement {
  const { status, saveAnswer, errorMessage } = useConsent();
  return (
    <SwitchRow
      label={i18n.t('Analytics')}
      detail={i18n.t('Anonymous usage and crash reports')}
      value={status === 'granted'}
      error={errorMessage}
      onChange={saveAnswer}
    />
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
