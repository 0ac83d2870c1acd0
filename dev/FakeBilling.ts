import { type Entitlement, NO_ENTITLEMENT } from '@/lib/plus/entitlement';
import { DAY } from '@/lib/time';
import { BillingError, type BillingService, type Product, PRODUCT_IDS } from '@/services/billing';

const TRIAL_DAYS = 7;

/** A store account, in memory. */
export class FakeBilling implements BillingService {
  entitlement: Entitlement = NO_ENTITLEMENT;
  hasHadTrial = false;
  delayMs = 0;
  isOffline = false;
  /** What becomes of a purchase. */
  verdict: 'approved' | 'refused' | 'cancelled' | 'pending' = 'approved';
  timesManaged = 0;
  private listener = (): void => {};

  constructor(private readonly now: () => number) {}

  /** Starts a subscription from the store's side, as when a pending purchase clears. */
  grant(productId: string = PRODUCT_IDS.year): void {
    const isTrial = !this.hasHadTrial;
    const paidDays = productId === PRODUCT_IDS.year ? 365 : 30;
    const expiresAt = this.now() + (isTrial ? TRIAL_DAYS : paidDays) * DAY;
    this.entitlement = { active: true, productId, expiresAt, isTrial };
    this.hasHadTrial = true;
    this.listener();
  }

  expire(): void {
    this.entitlement = NO_ENTITLEMENT;
    this.listener();
  }

  async getProducts(): Promise<Product[]> {
    await this.reach();
    const trial: Product['trial'] = this.hasHadTrial ? null : { count: TRIAL_DAYS, unit: 'day' };
    return [
      { id: PRODUCT_IDS.year, period: 'year', price: '$19.99', trial },
      { id: PRODUCT_IDS.month, period: 'month', price: '$2.99', trial },
    ];
  }

  async purchase(productId: string): Promise<Entitlement> {
    await this.reach();
    if (this.verdict !== 'approved') throw new BillingError(this.verdict);
    this.grant(productId);
    return this.entitlement;
  }

  async getEntitlement(): Promise<Entitlement> {
    const { entitlement } = this;
    await this.reach();
    return (entitlement.expiresAt ?? Infinity) > this.now() ? entitlement : NO_ENTITLEMENT;
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  onChange(listener: () => void): void {
    this.listener = listener;
  }

  async manage(): Promise<void> {
    this.timesManaged++;
  }

  private async reach(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isOffline) throw new BillingError('unreachable');
  }
}
