import { Linking } from 'react-native';

import { createStoreBilling } from '@/services/device/billing';

import { ANNUAL, codedError, fakePlay, MONTHLY, playReply } from './nativeHalves';

jest.mock('../../modules/store-billing');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.loafclock' } } }));

const USER_CANCELED = 1;
const BILLING_UNAVAILABLE = 3;
const ITEM_ALREADY_OWNED = 7;
const NETWORK_ERROR = 12;

const eachYear = {
  formattedPrice: '$19.99',
  priceMicros: 19_990_000,
  period: 'P1Y',
  cycles: 0,
  recurrenceMode: 1,
};
const eachMonth = { ...eachYear, formattedPrice: '$2.99', priceMicros: 2_990_000, period: 'P1M' };
const free = {
  formattedPrice: 'Free',
  priceMicros: 0,
  period: 'P1W',
  cycles: 1,
  recurrenceMode: 2,
};
const cheap = { ...free, formattedPrice: '$0.99', priceMicros: 990_000 };

const offer = (token, ...phases) => ({ basePlanId: 'standard', token, phases });
const annualBase = offer('annual-base', eachYear);
const annual = { id: ANNUAL, offers: [annualBase, offer('annual-trial', free, eachYear)] };
const monthly = { id: MONTHLY, offers: [offer('monthly-base', eachMonth)] };

const paid = {
  productIds: [ANNUAL],
  token: 'receipt',
  isPurchased: true,
  isPending: false,
  isSuspended: false,
  isAcknowledged: false,
};
const pending = { ...paid, isPurchased: false, isPending: true };
const onHold = { ...paid, isSuspended: true, isAcknowledged: true };
const plus = { active: true, productId: ANNUAL, expiresAt: null, isTrial: false };

let play;
let billing;
beforeEach(() => {
  play = fakePlay([monthly, annual]);
  billing = createStoreBilling();
});

const failure = (code) => playReply([], code);
const holds = (...purchases) => play.purchases.mockResolvedValue(playReply(purchases));
const lists = (...offers) => play.products.mockResolvedValue(playReply([{ id: ANNUAL, offers }]));

function sheetEndsWith(reply) {
  play.openSheet.mockImplementation(async () => {
    setTimeout(() => play.emit('onPurchasesUpdated', reply));
    return playReply();
  });
}

describe('connecting', () => {
  it('happens once, however many calls wait for it', async () => {
    await Promise.all([billing.getProducts(), billing.getEntitlement()]);
    await billing.getProducts();

    expect(play.connect).toHaveBeenCalledTimes(1);
  });

  it('is tried again once the baker has signed in to Play', async () => {
    play.connect.mockResolvedValueOnce(failure(BILLING_UNAVAILABLE));
    await expect(billing.getProducts()).rejects.toMatchObject({ reason: 'refused' });

    expect(await billing.getProducts()).toHaveLength(2);
  });

  it('counts Play going away as unreachable', async () => {
    play.connect.mockRejectedValue(codedError('ERR_STORE_DISCONNECTED'));

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('plans', () => {
  it('lists the annual plan first, with the price that follows its trial', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL, period: 'year', price: '$19.99', trial: { count: 1, unit: 'week' } },
      { id: MONTHLY, period: 'month', price: '$2.99', trial: null },
    ]);
  });

  it.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P14D', 1, { count: 2, unit: 'week' }],
    ['P4W2D', 1, { count: 30, unit: 'day' }],
    ['P1M', 2, { count: 2, unit: 'month' }],
    ['P1Y', 1, { count: 12, unit: 'month' }],
    ['P1M3D', 1, null],
    ['', 1, null],
  ])('reads a free "%s" × %i as %j', async (period, cycles, trial) => {
    lists(annualBase, offer('trial', { ...free, period, cycles }, eachYear));

    expect(await billing.getProducts()).toMatchObject([{ trial }]);
  });

  it.each([
    offer('a discount', cheap, eachYear),
    offer('a trial followed by a discount', free, cheap, eachYear),
    { ...offer('another base plan’s trial', free, eachMonth), basePlanId: 'other' },
  ])('passes over $token', async (other) => {
    lists(other, annualBase);

    expect(await billing.getProducts()).toMatchObject([{ price: '$19.99', trial: null }]);
  });

  it.each([
    offer('is prepaid', { ...eachYear, recurrenceMode: 3 }),
    offer('bills monthly', eachMonth),
  ])('leaves out an annual plan that $token', async (base) => {
    play.products.mockResolvedValue(playReply([{ id: ANNUAL, offers: [base] }, monthly]));

    expect(await billing.getProducts()).toMatchObject([{ id: MONTHLY }]);
  });
});

describe('a refresh', () => {
  it('gives a subscriber’s plan, with no dates', async () => {
    holds(paid);

    expect(await billing.getEntitlement()).toEqual(plus);
  });

  it.each([
    ['pending', pending],
    ['on hold', onHold],
    ['of something else', { ...paid, productIds: ['other'] }],
  ])('grants nothing for a purchase that is %s', async (_, purchase) => {
    holds(purchase);

    expect(await billing.getEntitlement()).toMatchObject({ active: false });
  });

  it('acknowledges only what is paid for and not yet acknowledged', async () => {
    holds(paid, { ...pending, token: 'unpaid' }, { ...paid, token: 'old', isAcknowledged: true });

    await billing.getEntitlement();

    expect(play.acknowledge.mock.calls).toEqual([['receipt']]);
  });

  it('gives Plus even though acknowledging fails', async () => {
    holds(paid);
    play.acknowledge.mockResolvedValue(failure(NETWORK_ERROR));

    expect(await billing.getEntitlement()).toEqual(plus);
  });

  it('tries a failed acknowledgement again', async () => {
    holds(paid);
    play.acknowledge.mockResolvedValueOnce(failure(NETWORK_ERROR));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(play.acknowledge).toHaveBeenCalledTimes(2);
  });

  it('doesn’t take a failed query for a lapse', async () => {
    play.purchases.mockResolvedValue(failure(NETWORK_ERROR));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('a purchase', () => {
  it.each([
    [ANNUAL, 'annual-trial'],
    [MONTHLY, 'monthly-base'],
  ])('of %s uses the offer that the paywall described', async (productId, token) => {
    sheetEndsWith(playReply([{ ...paid, productIds: [productId] }]));

    await billing.purchase(productId);

    expect(play.openSheet.mock.calls).toEqual([[productId, token]]);
  });

  it('gives Plus when the sheet closes', async () => {
    sheetEndsWith(playReply([paid]));

    expect(await billing.purchase(ANNUAL)).toEqual(plus);
  });

  it('is acknowledged', async () => {
    sheetEndsWith(playReply([paid]));

    await billing.purchase(ANNUAL);

    expect(play.acknowledge.mock.calls).toEqual([['receipt']]);
  });

  it('is pending while the payment is', async () => {
    sheetEndsWith(playReply([pending]));

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason: 'pending' });
  });

  it.each([
    [-3, 'unreachable'],
    [-2, 'refused'],
    [-1, 'unreachable'],
    [0, 'refused'],
    [1, 'cancelled'],
    [2, 'unreachable'],
    [3, 'refused'],
    [4, 'refused'],
    [5, 'refused'],
    [6, 'unreachable'],
    [12, 'unreachable'],
  ])('that ends with code %i and nothing bought is %s', async (code, reason) => {
    sheetEndsWith(failure(code));

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason });
  });

  it('doesn’t wait for a sheet that never opened', async () => {
    play.openSheet.mockResolvedValue(failure(BILLING_UNAVAILABLE));

    await expect(billing.purchase(ANNUAL)).rejects.toMatchObject({ reason: 'refused' });
  });

  it('is refused for a plan that Play no longer sells', async () => {
    lists(annualBase);

    await expect(billing.purchase(MONTHLY)).rejects.toMatchObject({ reason: 'refused' });
  });

  it('gives Plus when Play finds that the baker already has it', async () => {
    play.purchases.mockResolvedValueOnce(playReply()).mockResolvedValue(playReply([paid]));
    sheetEndsWith(failure(ITEM_ALREADY_OWNED));

    expect(await billing.purchase(ANNUAL)).toEqual(plus);
  });

  it('gives a subscriber the plan they have, and sells no second one', async () => {
    holds(paid);

    expect(await billing.purchase(MONTHLY)).toEqual(plus);
    expect(play.openSheet).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', pending, 'pending'],
    ['on hold', onHold, 'suspended'],
  ])('sells no second plan while the first is %s', async (_, first, reason) => {
    holds(first);

    await expect(billing.purchase(MONTHLY)).rejects.toMatchObject({ reason });
    expect(play.openSheet).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  it('finds the account’s subscription', async () => {
    holds(paid);

    expect(await billing.restore()).toEqual(plus);
  });

  it('doesn’t say that there is nothing to restore while the phone is offline', async () => {
    play.products.mockResolvedValue(failure(NETWORK_ERROR));

    await expect(billing.restore()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('news', () => {
  it.each([
    ['comes of a payment that clears', playReply([paid]), 1],
    ['doesn’t come of a closed sheet', failure(USER_CANCELED), 0],
  ])('%s', (_, reply, calls) => {
    const listener = jest.fn();
    billing.onChange(listener);

    play.emit('onPurchasesUpdated', reply);

    expect(listener).toHaveBeenCalledTimes(calls);
  });
});

describe('managing', () => {
  it('opens the page of the baker’s own plan, even when it is on hold', async () => {
    holds(onHold);
    await billing.getEntitlement();

    await billing.manage();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://play.google.com/store/account/subscriptions?sku=loafclock_plus_annual&package=app.loafclock',
    );
  });

  it('opens the list of subscriptions when no plan is known', async () => {
    await billing.manage();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
