import { type Entitlement, NO_ENTITLEMENT } from '@/lib/plus/entitlement';

import { PERIODS, PLUS_IDS, type Store } from './store';
import {
  requireStoreKit,
  type StoreKitProduct,
  type StoreKitTransaction,
} from '../../../../modules/store-billing';
import { BillingError, type Product, PRODUCT_IDS } from '../../billing';

function trialOf({ introductoryOffer: offer }: StoreKitProduct): Product['trial'] {
  if (!offer?.isFree || !offer.isEligible || offer.unit === 'unknown') return null;
  return { count: offer.count, unit: offer.unit };
}

/** The expiry isn't checked: in a billing grace period it has passed, and the baker keeps Plus. */
function grantsPlus(transaction: StoreKitTransaction): boolean {
  const { productId, isVerified, isRevoked, isUpgraded } = transaction;
  return PLUS_IDS.includes(productId) && isVerified && !isRevoked && !isUpgraded;
}

function entitlementOf(transaction: StoreKitTransaction): Entitlement {
  const { productId, expiresAtSeconds, isIntroductory } = transaction;
  const expiresAt = expiresAtSeconds === undefined ? null : Math.round(expiresAtSeconds * 1000);
  return { active: true, productId, expiresAt, isTrial: isIntroductory };
}

export function createAppStore(): Store {
  const storeKit = requireStoreKit();

  /** StoreKit delivers a transaction again and again until it is finished. */
  async function finishVerified(): Promise<void> {
    for (const { id, isVerified } of await storeKit.unfinished()) {
      if (isVerified) await storeKit.finish(id);
    }
  }

  return {
    async products() {
      const listed = await storeKit.products(PLUS_IDS);
      return PERIODS.flatMap((period) => {
        const product = listed.find(({ id }) => id === PRODUCT_IDS[period]);
        if (!product) return [];
        return { id: product.id, period, price: product.displayPrice, trial: trialOf(product) };
      });
    },

    async entitlement() {
      await finishVerified();
      const transaction = (await storeKit.currentEntitlements()).find(grantsPlus);
      return transaction ? entitlementOf(transaction) : NO_ENTITLEMENT;
    },

    async buy(productId) {
      const result = await storeKit.purchase(productId);
      if (result.outcome === 'userCancelled') throw new BillingError('cancelled');
      if (result.outcome === 'pending') throw new BillingError('pending');
      if (result.outcome !== 'success') {
        throw new BillingError('refused', `The App Store made no sale (${result.outcome}).`);
      }
      if (!grantsPlus(result.transaction)) {
        throw new BillingError('refused', 'The purchase could not be verified.');
      }
      await finishVerified();
      return entitlementOf(result.transaction);
    },

    sync: () => storeKit.sync(),

    onChange(listener) {
      storeKit.addListener('onTransactionUpdated', () => listener());
    },

    manageUrl: () => 'https://apps.apple.com/account/subscriptions',
  };
}
