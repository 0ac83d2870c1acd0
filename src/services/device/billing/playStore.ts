import Constants from 'expo-constants';

import { type Entitlement, NO_ENTITLEMENT } from '@/lib/plus/entitlement';

import { createPlayClient } from './playClient';
import { type Sale, saleOf } from './playOffers';
import { PERIODS, PLUS_IDS, type Store } from './store';
import type { PlayPurchase } from '../../../../modules/store-billing';
import { BillingError, PRODUCT_IDS } from '../../billing';

const SUBSCRIPTIONS_PAGE = 'https://play.google.com/store/account/subscriptions';

function plusIdOf({ productIds }: PlayPurchase): string | null {
  return productIds.find((id) => PLUS_IDS.includes(id)) ?? null;
}

function entitlementOf(purchases: PlayPurchase[]): Entitlement {
  const paid = purchases.find(({ isPurchased, isSuspended }) => isPurchased && !isSuspended);
  if (!paid) return NO_ENTITLEMENT;
  return { active: true, productId: plusIdOf(paid), expiresAt: null, isTrial: false };
}

/** These give no Plus now, but can start billing by themselves, on top of anything else we sell. */
function throwIfWaiting(purchases: PlayPurchase[]): void {
  if (purchases.some(({ isPending }) => isPending)) throw new BillingError('pending');
  if (purchases.some(({ isSuspended }) => isSuspended)) {
    throw new BillingError('suspended');
  }
}

export function createPlayStore(): Store {
  const client = createPlayClient();
  /** The purchases of Plus in Play's latest answer. */
  let held: PlayPurchase[] = [];

  function receive(purchases: PlayPurchase[]): Entitlement {
    held = purchases.filter((purchase) => plusIdOf(purchase) !== null);
    // Play refunds what isn't acknowledged within 3 days. Every refresh tries again, so a baker
    // who has paid doesn't wait for this or lose by its failure.
    const owed = held.filter(({ isPurchased, isAcknowledged }) => isPurchased && !isAcknowledged);
    void Promise.allSettled(owed.map(({ token }) => client.acknowledge(token)));
    return entitlementOf(held);
  }

  async function sales(): Promise<Sale[]> {
    const listed = await client.products();
    return PERIODS.flatMap((period) => {
      const product = listed.find(({ id }) => id === PRODUCT_IDS[period]);
      if (!product) return [];
      return saleOf(product, period) ?? [];
    });
  }

  return {
    products: async () => (await sales()).map(({ product }) => product),
    entitlement: async () => receive(await client.purchases()),
    onChange: client.onPurchase,
    throwIfWaiting: () => throwIfWaiting(held),

    async buy(productId) {
      throwIfWaiting(held);
      // Offer tokens go stale, so they are fetched again for each sale.
      const sale = (await sales()).find(({ product }) => product.id === productId);
      if (!sale) throw new BillingError('refused', 'Google Play does not sell this plan.');

      const entitlement = receive(await client.buy(productId, sale.offerToken));
      if (entitlement.active) return entitlement;
      throwIfWaiting(held);
      throw new BillingError('refused', 'Google Play reported no purchase.');
    },

    manageUrl() {
      const [purchase] = held;
      const appId = Constants.expoConfig?.android?.package;
      if (!purchase || !appId) return SUBSCRIPTIONS_PAGE;
      return `${SUBSCRIPTIONS_PAGE}?sku=${plusIdOf(purchase)}&package=${appId}`;
    },
  };
}
