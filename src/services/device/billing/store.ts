import type { Entitlement } from '@/lib/plus/entitlement';

import { type Product, PRODUCT_IDS } from '../../billing';

/** The part of billing that differs between the App Store and Google Play. */
export interface Store {
  products(): Promise<Product[]>;
  /** From the store's records on this phone. Also tells the store that each purchase arrived. */
  entitlement(): Promise<Entitlement>;
  /** To be called just after `entitlement` has found no subscription. */
  buy(productId: string): Promise<Entitlement>;
  /** Brings the phone's records up to date, in a store that can be asked to. */
  sync?(): Promise<void>;
  onChange(listener: () => void): void;
  /** Throws if the latest answer had a purchase that is pending or on hold. */
  throwIfWaiting?(): void;
  manageUrl(): string;
}

export const PERIODS: Product['period'][] = ['year', 'month'];

export const PLUS_IDS: string[] = Object.values(PRODUCT_IDS);
