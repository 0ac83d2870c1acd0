import { DAY } from '../time';

/** What the store says of the subscription. Google Play gives no expiry and no trial flag. */
export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
  isTrial: boolean;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last answered. */
  checkedAt: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  isTrial: false,
};

export const TRUSTED_DAYS = 7;

/** A renewal can't be seen offline, so the last answer stands for a week, even past `expiresAt`. */
export function hasPlus(cached: CachedEntitlement | null, now: number): boolean {
  return cached !== null && cached.active && now <= cached.checkedAt + TRUSTED_DAYS * DAY;
}
