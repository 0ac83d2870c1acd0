/** The only folder that knows the stores. This file has the rules that hold in both. */
import { Linking, Platform } from 'react-native';

import type { Entitlement } from '@/lib/plus/entitlement';

import { createAppStore } from './appStore';
import { failAs } from './errors';
import { createPlayStore } from './playStore';
import { BillingError, type BillingService, type Product } from '../../billing';

export function createStoreBilling(): BillingService {
  const store = Platform.OS === 'ios' ? createAppStore() : createPlayStore();

  async function getProducts(): Promise<Product[]> {
    const products = await store.products();
    if (products.length === 0) throw new BillingError('unreachable', 'The store listed no plans.');
    return products;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await store.entitlement();
    // Offline, a store answers from records that may lack a renewal. So "not subscribed" counts
    // as an answer only if the store can also list the plans.
    if (!entitlement.active) await getProducts();
    return entitlement;
  }

  /** A subscriber is sold nothing more, since Google Play would bill for both plans. */
  async function purchase(productId: string): Promise<Entitlement> {
    const held = await store.entitlement();
    return held.active ? held : store.buy(productId);
  }

  async function restore(): Promise<Entitlement> {
    await store.sync?.();
    const entitlement = await getEntitlement();
    if (!entitlement.active) store.throwIfWaiting?.();
    return entitlement;
  }

  return {
    getProducts: () => getProducts().catch(failAs('unreachable')),
    getEntitlement: () => getEntitlement().catch(failAs('unreachable')),
    purchase: (productId) => purchase(productId).catch(failAs('refused')),
    restore: () => restore().catch(failAs('unreachable')),
    onChange: store.onChange,
    manage: () => Linking.openURL(store.manageUrl()),
  };
}
