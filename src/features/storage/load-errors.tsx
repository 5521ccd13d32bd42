import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadCore } from '../../application/core';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { dismissInvalidRows } from '../../application/storage/repair-database';
import { getStorageFault } from '../../domain/storage/storage-fault';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { describeFailure, useAsyncAction } from '../feedback/use-async-action';

function describeLoadError(error: unknown): { title: string; message: string } {
  if (getStorageFault(error) === 'newer-version') {
    return {
      title: i18n.t('Update the app'),
      message: i18n.t('Your data was saved by a newer version. Nothing was changed or deleted.'),
    };
  }
  return {
    title: i18n.t('Your data could not be opened'),
    message: describeFailure(
      i18n.t('Nothing was changed or deleted.'),
      error,
      i18n.t('If this happens again, restart your device.'),
    ),
  };
}

export function LoadFailedScreen(): ReactElement {
  const application = useApplication();
  return (
    <Screen footer={<Button label={i18n.t('Try again')} onPress={() => loadCore(application)} />}>
      <EmptyState icon="alert" {...describeLoadError(application.storage.getLoadError())} />
    </Screen>
  );
}

/** The one notice of stored data that could not be loaded. */
export function DamageNotice(): ReactElement | null {
  const application = useApplication();
  const { storage } = application;
  const isCorrupt = useObservable(storage.isCorrupt);
  const invalidKeys = useObservable(storage.invalidRowKeys);
  const isCounting = useObservable(storage.historyStatus) === 'loading';
  const dismissedKeys = new Set(useValue('dismissedInvalidRowKeys'));
  const { runAction, errorMessage } = useAsyncAction('storage');

  if (isCorrupt) {
    return (
      <View style={styles.notice}>
        <Banner
          tone="error"
          message={i18n.t('Some data is damaged.')}
          action={{
            label: i18n.t('Repair', {}, { comment: 'A verb: repair the damaged data' }),
            onPress: () => router.navigate('/repair'),
          }}
        />
      </View>
    );
  }
  if (isCounting || invalidKeys.every((key) => dismissedKeys.has(key))) return null;

  const message = i18n.t(
    '{count, plural, one {# damaged record could not be read.} other {# damaged records could not be read.}} A backup can restore what is missing.',
    { count: invalidKeys.length },
  );
  return (
    <View style={styles.notice}>
      <Banner
        tone="error"
        message={errorMessage ?? message}
        action={{
          label: i18n.t('OK'),
          onPress: () => runAction(() => dismissInvalidRows(application)),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
