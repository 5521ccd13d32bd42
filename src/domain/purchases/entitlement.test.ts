import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../time/units';
import {
  applyPurchaseResult,
  combineVerifications,
  FREE_ENTITLEMENT,
  grantAdFreePass,
  isAdFree,
  type Verification,
} from './entitlement';

const LIFETIME = { lifetime: true, purchaseToken: 'stored' };
const PROPERTY_OPTIONS = { seed: 6 };

function generateVerifications(...statuses: Verification['status'][]) {
  return fc.array(
    fc.record({
      status: fc.constantFrom(...statuses),
      purchaseToken: fc.constantFrom('stored', 'other'),
    }),
  );
}

test('a verified purchase grants lifetime', () => {
  const result = { status: 'verified', purchaseToken: 'new' } as const;

  expect(applyPurchaseResult(FREE_ENTITLEMENT, result, HOUR_MS)).toEqual({
    lifetime: true,
    purchaseToken: 'new',
    lastVerifiedAt: '1970-01-01T01:00:00.000Z',
  });
});

test.each([
  ['stored', false],
  ['other', true],
])('after a refund of the %s purchase, lifetime is %s', (purchaseToken, expected) => {
  expect(applyPurchaseResult(LIFETIME, { status: 'revoked', purchaseToken }, 0).lifetime).toBe(
    expected,
  );
});

test('results that neither verify nor revoke leave any entitlement unchanged', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(FREE_ENTITLEMENT, LIFETIME),
      generateVerifications('unavailable', 'pending', 'invalid'),
      (entitlement, verifications) => {
        expect(applyPurchaseResult(entitlement, combineVerifications(verifications), 0)).toBe(
          entitlement,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a verified purchase takes precedence over any other verifications', () => {
  fc.assert(
    fc.property(
      generateVerifications('unavailable', 'revoked', 'pending', 'invalid'),
      (verifications) => {
        const verifiedResult = { status: 'verified', purchaseToken: 'new' } as const;

        expect(combineVerifications([...verifications, verifiedResult])).toBe(verifiedResult);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a purchase that could not be checked takes precedence over a refund', () => {
  const result = combineVerifications([
    { status: 'revoked', purchaseToken: 'stored' },
    { status: 'unavailable', purchaseToken: 'other' },
  ]);

  expect(result.status).toBe('unavailable');
});

test.each([
  [DAY_MS - 1, true],
  [DAY_MS, false],
])('%i ms after a pass was granted, ad-free is %s', (nowMs, expected) => {
  expect(isAdFree(grantAdFreePass(FREE_ENTITLEMENT, 0), nowMs)).toBe(expected);
});

test('a second pass replaces the first', () => {
  const entitlement = grantAdFreePass(grantAdFreePass(FREE_ENTITLEMENT, 0), HOUR_MS);

  expect(entitlement.adFreeUntil).toBe('1970-01-02T01:00:00.000Z');
});
