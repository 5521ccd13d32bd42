import { screen } from 'expo-router/testing-library';

import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { submitName } from '../../harness/operate-controls';
import { pressButton, renderApp } from '../../harness/render-app';

const BUY_LABEL = 'Buy lifetime for $14.99';

async function renderWithCustomRecords(recordCount: number, url: string) {
  const services = createFakeServices();
  const names = ['One', 'Two', 'Three'].slice(0, recordCount);
  const mix = buildMix({ ambience: { kind: 'rain', vol: 30 } });
  await seedDatabase(services, (transaction) => {
    transaction.putRecords(
      'presets',
      names.map((name) => buildFocusPreset({ name })),
    );
    transaction.putRecords(
      'mixes',
      names.map((name) => buildMix({ name })),
    );
    transaction.putRecords('setups', [{ id: 'focus', preset: DEFAULT_PRESETS.focus, mix }]);
  });
  return renderApp(services, url);
}

describe('a free user with 3 custom focus presets', () => {
  test.each([
    ['/presets?mode=focus', ['New preset']],
    ['/focus', ['Increase Work', 'Save as preset']],
    ['/focus', ['Preset', 'New preset']],
  ])('gets the purchase sheet on %s by pressing %j', async (url, buttonNames) => {
    await renderWithCustomRecords(3, url);

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  test('gets the purchase sheet from an editor that a link opened', async () => {
    await renderWithCustomRecords(3, '/presets/new?mode=focus');

    await submitName('Four');

    expect(screen.getByText('Unlock more presets')).toBeOnTheScreen();
  });

  test('can create a fourth after buying in the sheet', async () => {
    await renderWithCustomRecords(3, '/presets?mode=focus');
    await pressButton('New preset');
    await pressButton(BUY_LABEL);
    await pressButton('Continue');

    await pressButton('New preset');
    await submitName('Four');

    expect(screen.getByRole('button', { name: 'Four' })).toBeOnTheScreen();
  });
});

test('a third custom preset opens the editor', async () => {
  await renderWithCustomRecords(2, '/presets?mode=focus');

  await pressButton('New preset');

  expect(screen.getByText('New focus preset')).toBeOnTheScreen();
});

test('a fourth mix keeps its typed name through the purchase', async () => {
  const { storage } = await renderWithCustomRecords(3, '/mixer?mode=focus');
  await pressButton('Save mix');
  await submitName('Four');

  await pressButton(BUY_LABEL);
  await pressButton('Continue');
  await pressButton('Save');

  expect(storage.getRecords('mixes').map(({ name }) => name)).toContain('Four');
});

describe('the Store', () => {
  test.each([
    [{}, /^Lifetime unlocked/],
    [{ verificationStatus: 'pending' }, /^Your purchase is pending/],
    [{ dialogResult: 'deferred' }, /^Your purchase is pending/],
    [{ verificationStatus: 'unavailable' }, /could not be confirmed yet/],
    [{ verificationStatus: 'invalid' }, /did not recognize this purchase/],
    [{ canVerifyPurchases: false }, /^Purchases are unavailable right now/],
    [{ isStoreReachable: false }, /Check your connection/],
  ])('after a purchase with %j shows %s', async (billingState, expectedText) => {
    const services = createFakeServices();
    await renderApp(services, '/store');
    Object.assign(services.billing, billingState);

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no error for a cancelled purchase', async () => {
    const services = createFakeServices();
    services.billing.dialogResult = 'cancelled';
    await renderApp(services, '/store');

    await pressButton(BUY_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [true, /^Lifetime unlocked/],
    [false, /^No purchase found/],
  ])('after a restore with isOwned %s shows %s', async (isOwned, expectedText) => {
    const services = createFakeServices();
    await renderApp(services, '/store');
    services.billing.isOwned = isOwned;

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
