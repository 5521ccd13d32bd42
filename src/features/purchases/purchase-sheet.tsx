import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { FREE_LIMIT } from '../../domain/purchases/entitlement';
import { Button } from '../../ui/inputs/button';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/theme/text';
import { LifetimeOffer } from './lifetime-offer';
import { PurchaseButtons } from './purchase-buttons';

const LIMIT_TEXTS = {
  presets: `The free version keeps ${FREE_LIMIT} custom presets per mode. Delete one, or buy Lifetime.`,
  mixes: `The free version keeps ${FREE_LIMIT} saved mixes. Replace or delete one, or buy Lifetime.`,
};

interface PurchaseSheetProps {
  /** The free limit that the user has reached. */
  limit: keyof typeof LIMIT_TEXTS;
  isOpen: boolean;
  onClose: () => void;
}

export function PurchaseSheet({ limit, isOpen, onClose }: PurchaseSheetProps): ReactElement {
  const { lifetime } = useValue('entitlement');
  return (
    <Sheet title={`Unlock more ${limit}`} isOpen={isOpen} onClose={onClose}>
      {!lifetime && <Text tone="secondaryText">{LIMIT_TEXTS[limit]}</Text>}
      <LifetimeOffer />
      {lifetime ? <Button label="Continue" onPress={onClose} /> : <PurchaseButtons />}
    </Sheet>
  );
}
