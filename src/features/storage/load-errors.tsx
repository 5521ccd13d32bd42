import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadCore } from '../../application/core';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { dismissInvalidRows } from '../../application/storage/repair-database';
import { getStorageFault } from '../../domain/storage/storage-fault';
import { formatCount } from '../../domain/text/format-text';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { describeFailure, useAsyncAction } from '../feedback/use-async-action';

const UNCHANGED_MESSAGE = 'Nothing was changed or deleted.';

function describeLoadError(error: unknown): { title: string; message: string } {
  if (getStorageFault(error) === 'newer-version') {
    return {
      title: 'Update the app',
      message: `Your data was saved by a newer version. ${UNCHANGED_MESSAGE}`,
    };
  }
  return {
    title: 'Your data could not be opened',
    message: describeFailure(
      UNCHANGED_MESSAGE,
      error,
      'If this happens again, restart your device.',
    ),
  };
}

export function LoadFailedScreen(): ReactElement {
  const application = useApplication();
  return (
    <Screen footer={<Button label="Try again" onPress={() => loadCore(application)} />}>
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
          message="Some data is damaged."
          action={{ label: 'Repair', onPress: () => router.navigate('/repair') }}
        />
      </View>
    );
  }
  if (isCounting || invalidKeys.every((key) => dismissedKeys.has(key))) return null;

  const recordCount = formatCount(invalidKeys.length, 'damaged record');
  return (
    <View style={styles.notice}>
      <Banner
        tone="error"
        message={
          errorMessage ?? `${recordCount} could not be read. A backup can restore what is missing.`
        }
        action={{ label: 'OK', onPress: () => runAction(() => dismissInvalidRows(application)) }}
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
