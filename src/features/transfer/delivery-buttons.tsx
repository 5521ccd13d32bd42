import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileDestination } from '../../domain/transfer/delivery';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { SPACING } from '../../ui/theme/tokens';

interface DeliveryButtonsProps {
  isBusy: boolean;
  onPress: (destination: FileDestination) => unknown;
}

/** The buttons wrap onto two lines when their labels do not fit on one. */
export function DeliveryButtons({ isBusy, onPress }: DeliveryButtonsProps): ReactElement {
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
    <View style={styles.row}>
      <Button label="Share" icon="export" variant="secondary" {...getButtonProps('share')} />
      <Button label="Save to device" {...getButtonProps('device')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
