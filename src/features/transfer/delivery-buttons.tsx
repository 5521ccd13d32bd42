import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileDestination } from '../../domain/transfer/delivery';
import { i18n } from '../../i18n/i18n';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { SPACING } from '../../ui/theme/tokens';
import { ProgressFooter } from './progress-footer';

interface DeliveryButtonsProps {
  isBusy: boolean;
  /** While it is defined, a progress bar replaces the buttons. */
  progressFraction: number | undefined;
  onPress: (destination: FileDestination) => unknown;
}

/** The buttons wrap onto two lines when their labels do not fit on one. */
export function DeliveryButtons({
  isBusy,
  progressFraction,
  onPress,
}: DeliveryButtonsProps): ReactElement {
  const [pressedDestination, setPressedDestination] = useState<FileDestination>();

  function getButtonProps(destination: FileDestination): Omit<ButtonProps, 'label'> {
    return {
      isBusy: isBusy && destination === pressedDestination,
      isDisabled: isBusy,
      style: styles.button,
      onPress: () => {
        setPressedDestination(destination);
        return onPress(destination);
      },
    };
  }

  return (
    <ProgressFooter label={i18n.t('Creating the file…')} fraction={progressFraction}>
      <View style={styles.row}>
        <Button
          label={i18n.t('Share', {}, { comment: 'A verb: send the file to another app' })}
          icon="export"
          variant="secondary"
          {...getButtonProps('share')}
        />
        <Button label={i18n.t('Save to device')} {...getButtonProps('device')} />
      </View>
    </ProgressFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
