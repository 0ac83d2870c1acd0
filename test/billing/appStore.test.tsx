import { Linking } from 'react-native';

import { BillingError } from '@/services/billing';
import { createStoreBilling } from '@/services/device/billing';

import { ANNUAL, codedError, fakeStoreKit, MONTHLY } from './nativeHalves';

jest.mock('../../modules/store-billing');

const freeWeek = { isEligible: true, isFree: true, count: 1, unit: 'week' };
const annual = { id: ANNUAL, displayPrice: '$19.99', introductoryOffer: freeWeek };
const monthly = { id: MONTHLY, displayPrice: '$2.99' };
const paid = {
  id: '7',
  productId: ANNUAL,
  expiresAtSeconds: 4_000_000_000.5,
  isIntroductory: false,
  isRevoked: false,
  isUpgraded: false,
  isVerified: true,
};
const plus = { active: true, productId: ANNUAL, expiresAt: 4_000_000_000_500, isTrial: false };

let storeKit;
let billing;
beforeEach(() => {
  storeKit = fakeStoreKit([monthly, annual]);
  billing = createStoreBilling();
});

const holds = (...transactions) => storeKit.currentEntitlements.mockResolvedValue(transactions);

function sheetSells(transaction) {
  storeKit.purchase.mockImplementation(async () => {
    storeKit.unfinished.mockResolvedValue([transaction]);
    return { outcome: 'success', transaction };
  });
}

describe('plans', () => {
  it('lists the annual plan first, with the store’s prices and trial', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL, period: 'year', price: '$19.99', trial: { count: 1, unit: 'week' } },
      { id: MONTHLY, period: 'month', price: '$2.99', trial: null },
    ]);
  });

  it.each([{ isEligible: false }, { isFree: false }, { unit: 'unknown' }])(
    'promises no trial for an offer with %j',
    async (change) => {
      const introductoryOffer = { ...freeWeek, ...change };
      storeKit.products.mockResolvedValue([{ ...annual, introductoryOffer }]);

      expect(await billing.getProducts()).toMatchObject([{ trial: null }]);
    },
  );

  it('counts a store that lists no plans as unreachable', async () => {
    storeKit.products.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('turns any failure into a billing error, keeping its words', async () => {
    storeKit.products.mockRejectedValue(new Error('No storefront'));

    const thrown = await billing.getProducts().catch((error) => error);

    expect(thrown).toBeInstanceOf(BillingError);
    expect(thrown).toMatchObject({ reason: 'unreachable', message: 'No storefront' });
  });
});

describe('a refresh', () => {
  it('gives a subscriber’s plan and expiry', async () => {
    holds(paid);

    expect(await billing.getEntitlement()).toEqual(plus);
  });

  it('says when the baker is on the trial', async () => {
    holds({ ...paid, isIntroductory: true });

    expect(await billing.getEntitlement()).toMatchObject({ active: true, isTrial: true });
  });

  it('keeps Plus through a grace period, when the expiry has passed', async () => {
    holds({ ...paid, expiresAtSeconds: 1000 });

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it.each([{ isVerified: false }, { isRevoked: true }, { productId: 'other' }])(
    'grants nothing for a transaction with %j',
    async (change) => {
      holds({ ...paid, ...change });

      expect(await billing.getEntitlement()).toMatchObject({ active: false });
    },
  );

  it('names the new plan after an upgrade', async () => {
    holds({ ...paid, productId: MONTHLY, isUpgraded: true }, paid);

    expect(await billing.getEntitlement()).toEqual(plus);
  });

  it('finishes only the verified transactions', async () => {
    storeKit.unfinished.mockResolvedValue([paid, { ...paid, id: '8', isVerified: false }]);

    await billing.getEntitlement();

    expect(storeKit.finish.mock.calls).toEqual([['7']]);
  });

  it('doesn’t call a baker lapsed while the phone is offline', async () => {
    storeKit.products.mockRejectedValue(codedError('ERR_STORE_NETWORK'));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('never asks the baker to sign in', async () => {
    await billing.getEntitlement();

    expect(storeKit.sync).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it('gives Plus at once, before the store’s records have caught up', async () => {
    sheetSells(paid);

    expect(await billing.purchase(ANNUAL)).toEqual(plus);
  });

  it('is finished', async () => {
    sheetSells(paid);

    await billing.purchase(ANNUAL);

    expect(storeKit.finish.mock.calls).toEqual([['7']]);
  });

  it('is refused when it can’t be verified', async () => {
    sheetSells({ ...paid, isVerified: false });

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason: 'refused' });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['notFound', 'refused'],
    ['unknown', 'refused'],
  ])('that ends as %s is %s', async (outcome, reason) => {
    storeKit.purchase.mockResolvedValue({ outcome });

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason });
  });

  it.each([
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_NETWORK', 'unreachable'],
    ['ERR_STORE_OTHER', 'refused'],
  ])('that fails with %s is %s', async (code, reason) => {
    storeKit.purchase.mockRejectedValue(codedError(code));

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason });
  });

  it('gives a subscriber the plan they have, and sells no second one', async () => {
    holds(paid);

    expect(await billing.purchase(MONTHLY)).toEqual(plus);
    expect(storeKit.purchase).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  it('finds a subscription from another phone', async () => {
    storeKit.sync.mockImplementation(async () => void holds(paid));

    expect(await billing.restore()).toEqual(plus);
  });

  it('doesn’t fail when there is nothing to restore', async () => {
    expect(await billing.restore()).toMatchObject({ active: false });
  });

  it('is cancelled by closing the sign-in sheet', async () => {
    storeKit.sync.mockRejectedValue(codedError('ERR_STORE_CANCELLED'));

    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

it('passes on the store’s news, such as a parent’s approval', () => {
  const listener = jest.fn();
  billing.onChange(listener);

  storeKit.emit('onTransactionUpdated', {});

  expect(listener.mock.calls).toEqual([[]]);
});

it('manages the subscription on the App Store’s own page', async () => {
  await billing.manage();

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://apps.apple.com/account/subscriptions');
});
