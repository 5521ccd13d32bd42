import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { StackScreen } from '../navigation/stack-screen';
import { AdFreePassSection } from './ad-free-pass-section';
import { LifetimeOffer } from './lifetime-offer';
import { PurchaseButtons } from './purchase-buttons';

export function StoreScreen(): ReactElement {
  const { lifetime } = useValue('entitlement');
  return (
    <StackScreen title="Store">
      <LifetimeOffer />
      {!lifetime && (
        <>
          <PurchaseButtons />
          <AdFreePassSection />
        </>
      )}
    </StackScreen>
  );
}
