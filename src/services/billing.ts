import type { Entitlement } from '@/lib/plus/entitlement';

/** The same in both stores. */
export const PRODUCT_IDS = {
  year: 'loafclock_plus_annual',
  month: 'loafclock_plus_monthly',
} as const;

export interface Product {
  id: string;
  period: keyof typeof PRODUCT_IDS;
  /** What is billed each period, as the store writes it: "$19.99". */
  price: string;
  /** Null unless there is a free trial and this store account may still take it. */
  trial: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
}

/** Why the store gave no result. A pending purchase waits for payment or a parent's approval. */
export class BillingError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'refused' | 'cancelled' | 'pending' | 'suspended',
    detail: string = reason,
  ) {
    super(detail);
  }
}

/** The first four either give the store's answer or throw a `BillingError`. None times out. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  /** May show the store's sign-in sheet, so it is called only on a tap. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** The store has news, such as a pending purchase that has cleared. To be called once. */
  onChange(listener: () => void): void;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manage(): Promise<void>;
}
