import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { loadPrice } from '../../application/purchases/purchases';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { FREE_LIMIT, type PurchaseStatus } from '../../domain/purchases/entitlement';
import { Bloom } from '../../ui/figures/bloom';
import { Button } from '../../ui/inputs/button';
import { PressGuardView } from '../../ui/inputs/press-guard';
import { Banner } from '../../ui/layout/banner';
import { Row } from '../../ui/layout/row';
import { Section, SectionItem } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';

const BLOOM_SIZE = 64;
const UNLOCKED_TITLE = 'Lifetime unlocked';

export function LifetimeOffer(): ReactElement {
  const { lifetime } = useValue('entitlement');
  const fullness = useSharedValue(1);
  useAnnouncement(lifetime ? UNLOCKED_TITLE : undefined);
  return (
    <Section>
      <SectionItem>
        <View style={styles.heading}>
          <Bloom size={BLOOM_SIZE} fullness={fullness} />
          <View style={styles.titles}>
            <Text variant="title" accessibilityRole="header">
              {lifetime ? UNLOCKED_TITLE : 'Lifetime'}
            </Text>
            <Text variant="secondary">
              {lifetime ? 'Thank you for your support.' : 'Pay once. No subscription.'}
            </Text>
          </View>
        </View>
      </SectionItem>
      <Row icon="check" label="No ads, ever" />
      <Row icon="check" label="Unlimited presets and mixes" />
    </Section>
  );
}

const STATUS_MESSAGES: Partial<Record<PurchaseStatus, string>> = {
  pending: 'Your purchase is pending. Lifetime unlocks when the payment goes through.',
  deferred: 'Your purchase is pending. Lifetime unlocks when it is approved.',
  unavailable:
    'Your purchase could not be confirmed yet. The app keeps trying, and you will not pay twice.',
  invalid: 'The store did not recognize this purchase. Try Restore purchases.',
  revoked: 'This purchase was refunded or cancelled. Your presets and mixes are kept.',
};
const NOT_FOUND_MESSAGE =
  'No purchase found. Check that you are signed in to the account you paid with.';
const NOT_STARTED_MESSAGE =
  'Purchases are unavailable right now. You were not charged. Check your connection or try later.';
const NO_PRICE_MESSAGE = 'The price could not be loaded. The store shows it before you pay.';
const FAILURE_ADVICE = 'Check your connection and try again. You will not pay twice.';

type Operation = 'purchaseLifetime' | 'restorePurchases' | 'verifyPurchases';

interface OperationResult {
  operation: Operation;
  status: PurchaseStatus;
}

function getMessage(status: PurchaseStatus, lastResult?: OperationResult): string | undefined {
  if (lastResult?.status === 'not-started') return NOT_STARTED_MESSAGE;
  const isNotFound = lastResult?.operation === 'restorePurchases' && lastResult.status === 'none';
  return STATUS_MESSAGES[status] ?? (isNotFound ? NOT_FOUND_MESSAGE : undefined);
}

export function PurchaseButtons(): ReactElement {
  const { purchases } = useApplication();
  const status = useObservable(purchases.status);
  const { price, hasFailed: hasNoPrice } = useLocalizedPrice();
  const { runAction, isBusy, errorMessage } = useAsyncAction(
    'purchases',
    'That did not go through.',
    FAILURE_ADVICE,
  );
  const [isRestoring, setIsRestoring] = useState(false);
  const [lastResult, setLastResult] = useState<OperationResult>();
  const message = getMessage(status, lastResult);
  const isAwaitingVerification = status === 'pending' || status === 'unavailable';
  const buyLabel = price === undefined ? 'Buy lifetime' : `Buy lifetime for ${price}`;
  useAnnouncement(message);

  function runOperation(operation: Operation): Promise<boolean> {
    setIsRestoring(operation === 'restorePurchases');
    setLastResult(undefined);
    return runAction(async () => {
      setLastResult({ operation, status: await purchases[operation]() });
    });
  }

  return (
    <PressGuardView style={styles.buttons}>
      {message !== undefined && <Banner message={message} />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      {hasNoPrice && !message && !errorMessage && <Banner message={NO_PRICE_MESSAGE} />}
      <Button
        label={isAwaitingVerification ? 'Check again' : buyLabel}
        isBusy={isBusy && !isRestoring}
        isDisabled={isBusy}
        onPress={() =>
          runOperation(isAwaitingVerification ? 'verifyPurchases' : 'purchaseLifetime')
        }
      />
      <Button
        variant="plain"
        label="Restore purchases"
        isBusy={isBusy && isRestoring}
        isDisabled={isBusy}
        onPress={() => runOperation('restorePurchases')}
      />
    </PressGuardView>
  );
}

interface LocalizedPrice {
  price: string | undefined;
  hasFailed: boolean;
}

/** Loads again at each return to the app, since the user may have left to connect or to sign in. */
function useLocalizedPrice(): LocalizedPrice {
  const application = useApplication();
  const isForeground = useObservable(application.isForeground);
  const [price, setPrice] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isForeground) return;
    void loadPrice(application).then((loadedPrice) => {
      if (loadedPrice === undefined) setHasFailed(true);
      else setPrice(loadedPrice);
    });
  }, [application, isForeground]);

  return { price, hasFailed: hasFailed && price === undefined };
}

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

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
  buttons: { gap: SPACING.sm },
});
