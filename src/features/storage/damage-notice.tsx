import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { dismissInvalidRows } from '../../application/storage/repair-database';
import { formatCount } from '../../domain/text/format-text';
import { Banner } from '../../ui/layout/banner';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';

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
