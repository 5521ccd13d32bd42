import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { loadPrice } from '../../application/purchases/purchases';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { FREE_LIMIT, type PurchaseStatus } from '../../domain/purchases/entitlement';
import { i18n } from '../../i18n/i18n';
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

export function LifetimeOffer(): ReactElement {
  const { lifetime } = useValue('entitlement');
  const fullness = useSharedValue(1);
  useAnnouncement(lifetime ? i18n.t('Lifetime unlocked') : undefined);
  return (
    <Section>
      <SectionItem>
        <View style={styles.heading}>
          <Bloom size={BLOOM_SIZE} fullness={fullness} />
          <View style={styles.titles}>
            <Text variant="title" accessibilityRole="header">
              {lifetime
                ? i18n.t('Lifetime unlocked')
                : i18n.t('Lifetime', {}, { comment: 'The name of the one-time purchase' })}
            </Text>
            <Text variant="secondary">
              {lifetime
                ? i18n.t('Thank you for your support.')
                : i18n.t('Pay once. No subscription.')}
            </Text>
          </View>
        </View>
      </SectionItem>
      <Row icon="check" label={i18n.t('No ads, ever')} />
      <Row icon="check" label={i18n.t('Unlimited presets and mixes')} />
    </Section>
  );
}

const STATUS_MESSAGES: Partial<Record<PurchaseStatus, () => string>> = {
  pending: () =>
    i18n.t('Your purchase is pending. Lifetime unlocks when the payment goes through.'),
  deferred: () => i18n.t('Your purchase is pending. Lifetime unlocks when it is approved.'),
  unavailable: () =>
    i18n.t(
      'Your purchase could not be confirmed yet. The app keeps trying, and you will not pay twice.',
    ),
  invalid: () => i18n.t('The store did not recognize this purchase. Try Restore purchases.'),
  revoked: () =>
    i18n.t('This purchase was refunded or cancelled. Your presets and mixes are kept.'),
};

type Operation = 'purchaseLifetime' | 'restorePurchases' | 'verifyPurchases';

interface OperationResult {
  operation: Operation;
  status: PurchaseStatus;
}

function getMessage(status: PurchaseStatus, lastResult?: OperationResult): string | undefined {
  if (lastResult?.status === 'not-started') {
    return i18n.t(
      'Purchases are unavailable right now. You were not charged. Check your connection or try later.',
    );
  }
  if (STATUS_MESSAGES[status]) return STATUS_MESSAGES[status]();
  const isNotFound = lastResult?.operation === 'restorePurchases' && lastResult.status === 'none';
  return isNotFound
    ? i18n.t('No purchase found. Check that you are signed in to the account you paid with.')
    : undefined;
}

export function PurchaseButtons(): ReactElement {
  const { purchases } = useApplication();
  const status = useObservable(purchases.status);
  const { price, hasFailed: hasNoPrice } = useLocalizedPrice();
  const { runAction, isBusy, errorMessage } = useAsyncAction(
    'purchases',
    i18n.t('That did not go through.'),
    i18n.t('Check your connection and try again. You will not pay twice.'),
  );
  const [isRestoring, setIsRestoring] = useState(false);
  const [lastResult, setLastResult] = useState<OperationResult>();
  const message = getMessage(status, lastResult);
  const isAwaitingVerification = status === 'pending' || status === 'unavailable';
  const buyLabel =
    price === undefined ? i18n.t('Buy lifetime') : i18n.t('Buy lifetime for {price}', { price });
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
      {hasNoPrice && !message && !errorMessage && (
        <Banner
          message={i18n.t('The price could not be loaded. The store shows it before you pay.')}
        />
      )}
      <Button
        label={isAwaitingVerification ? i18n.t('Check again') : buyLabel}
        isBusy={isBusy && !isRestoring}
        isDisabled={isBusy}
        onPress={() =>
          runOperation(isAwaitingVerification ? 'verifyPurchases' : 'purchaseLifetime')
        }
      />
      <Button
        variant="plain"
        label={i18n.t('Restore purchases')}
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
  presets: () => ({
    title: i18n.t('Unlock more presets'),
    message: i18n.t(
      'The free version keeps {count, plural, one {# custom preset} other {# custom presets}} per mode. Delete one, or buy Lifetime.',
      { count: FREE_LIMIT },
    ),
  }),
  mixes: () => ({
    title: i18n.t('Unlock more mixes'),
    message: i18n.t(
      'The free version keeps {count, plural, one {# saved mix} other {# saved mixes}}. Replace or delete one, or buy Lifetime.',
      { count: FREE_LIMIT },
    ),
  }),
};

interface PurchaseSheetProps {
  /** The free limit that the user has reached. */
  limit: keyof typeof LIMIT_TEXTS;
  isOpen: boolean;
  onClose: () => void;
}

export function PurchaseSheet({ limit, isOpen, onClose }: PurchaseSheetProps): ReactElement {
  const { lifetime } = useValue('entitlement');
  const { title, message } = LIMIT_TEXTS[limit]();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {!lifetime && <Text tone="secondaryText">{message}</Text>}
      <LifetimeOffer />
      {lifetime ? <Button label={i18n.t('Continue')} onPress={onClose} /> : <PurchaseButtons />}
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
