/** Chooses what to sell from a product's offers. Play lists only those this account may take. */
import { Duration } from 'luxon';

import type { PlayOffer, PlayPhase, PlayProduct } from '../../../../modules/store-billing';
import type { Product } from '../../billing';

export interface Sale {
  product: Product;
  offerToken: string;
}

const INFINITE_RECURRING = 1;
const ISO_PERIODS = { year: 'P1Y', month: 'P1M' };

function isBasePlan({ phases: [first] }: PlayOffer, period: Product['period']): boolean {
  return first.recurrenceMode === INFINITE_RECURRING && first.period === ISO_PERIODS[period];
}

/** Null for a length that no single unit says exactly. Play writes 10 days as "P1W3D". */
function lengthOf({ period, cycles }: PlayPhase): Product['trial'] {
  const { years, months, weeks, days } = Duration.fromISO(period);
  const inMonths = (years * 12 + months) * cycles;
  const inDays = (weeks * 7 + days) * cycles;

  if (inMonths > 0 && inDays === 0) return { count: inMonths, unit: 'month' };
  if (inDays > 0 && inMonths === 0) {
    return inDays % 7 === 0 ? { count: inDays / 7, unit: 'week' } : { count: inDays, unit: 'day' };
  }
  return null;
}

/** Only "free, then the usual price" counts, because that is what the paywall says. */
function trialOf({ phases }: PlayOffer): Product['trial'] {
  const [first] = phases;
  return phases.length === 2 && first.priceMicros === 0 ? lengthOf(first) : null;
}

export function saleOf({ id, offers }: PlayProduct, period: Product['period']): Sale | null {
  const base = offers.find((offer) => isBasePlan(offer, period));
  if (!base) return null;

  const chosen =
    offers.find((offer) => offer.basePlanId === base.basePlanId && trialOf(offer)) ?? base;
  return {
    product: { id, period, price: base.phases[0].formattedPrice, trial: trialOf(chosen) },
    offerToken: chosen.token,
  };
}
