import { causeOf } from '@/lib/errors';

import { BillingError } from '../../billing';

type Reason = BillingError['reason'];

const REASON_BY_CODE: Record<string, Reason> = {
  ERR_STORE_CANCELLED: 'cancelled',
  ERR_STORE_DISCONNECTED: 'unreachable',
  ERR_STORE_NETWORK: 'unreachable',
};

/** Throws any failure again as a `BillingError`, with `fallback` where its cause isn't known. */
export function failAs(fallback: Reason): (thrown: unknown) => never {
  return (thrown) => {
    if (thrown instanceof BillingError) throw thrown;
    const code = thrown instanceof Error && 'code' in thrown ? String(thrown.code) : '';
    throw new BillingError(REASON_BY_CODE[code] ?? fallback, causeOf(thrown));
  };
}
