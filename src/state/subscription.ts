import { createStore, type StoreApi } from 'zustand';

import { findEntitlement, saveEntitlement } from '@/data/entitlement';
import { t } from '@/i18n';
import type { CachedEntitlement, Entitlement } from '@/lib/plus/entitlement';
import { SECOND } from '@/lib/time';
import type { Services } from '@/services';
import { BillingError, type Product } from '@/services/billing';

import type { Messages } from './messages';
import type { Query, Storage } from './storage';

const STORE_TIMEOUT_MS = 10 * SECOND;

export class StoreTimeout extends Error {}

export interface SubscriptionState {
  cached: CachedEntitlement | null;
  isPending: boolean;
}

export interface Subscription {
  store: StoreApi<SubscriptionState>;
  load(): Promise<void>;
  refresh(): Promise<void>;
  plans(): Query<Product[]>;
  purchase(productId: string): Promise<'purchased' | BillingError['reason']>;
  restore(): Promise<void>;
  manage(): Promise<void>;
}

interface Needs {
  services: Services;
  storage: Storage;
  messages: Messages;
}

export function createSubscription({
  services: { billing, clock },
  storage,
  messages,
}: Needs): Subscription {
  const store = createStore<SubscriptionState>(() => ({ cached: null, isPending: false }));
  // Answers are numbered, so that a slow refresh can't undo a purchase made since it was asked.
  let lastNumber = 0;
  let lastRecorded = 0;

  const recordNow = (answer: Entitlement): Promise<boolean> => record(answer, ++lastNumber);

  async function record(entitlement: Entitlement, number: number): Promise<boolean> {
    if (number < lastRecorded) return entitlement.active;
    lastRecorded = number;
    const cached = { ...entitlement, checkedAt: clock.now() };
    // Published first: the store has the truth, and a full disk shouldn't lock out a subscriber.
    store.setState(({ isPending }) => ({ cached, isPending: isPending && !cached.active }));
    await storage.saveUnwatched((sql) => saveEntitlement(sql, cached));
    return cached.active;
  }

  async function refresh(): Promise<void> {
    const number = ++lastNumber;
    // No screen waits for this. The cache stands until an answer comes, however late that is.
    const answer = await billing.getEntitlement().catch(() => null);
    if (answer) await record(answer, number);
  }

  function handleFailure(error: unknown): BillingError['reason'] {
    const reason = error instanceof BillingError ? error.reason : 'unreachable';
    if (reason === 'pending') store.setState({ isPending: true });
    else if (reason !== 'cancelled') messages.show(t(`plus.${reason}`));
    return reason;
  }

  billing.onChange(refresh);

  return {
    store,
    async load() {
      const stored = await storage.read(findEntitlement);
      store.setState(({ cached }) => ({ cached: cached ?? stored }));
    },
    refresh,
    plans: () => ({
      queryKey: ['plans'],
      queryFn() {
        // A subscriber who is back online shouldn't be asked to subscribe.
        void refresh();
        return inTime(billing.getProducts());
      },
    }),
    // These two show the store's own sheets, which may take as long as the baker likes.
    async purchase(productId) {
      try {
        if (!(await recordNow(await billing.purchase(productId))))
          throw new BillingError('pending');
        messages.show(t('plus.purchased'));
        return 'purchased';
      } catch (error) {
        return handleFailure(error);
      }
    },
    async restore() {
      try {
        const isActive = await recordNow(await billing.restore());
        store.setState({ isPending: false });
        messages.show(t(isActive ? 'plus.restored' : 'plus.nothingToRestore'));
      } catch (error) {
        handleFailure(error);
      }
    },
    manage: async () => void (await billing.manage().catch(handleFailure)),
  };
}

function inTime<Answer>(asking: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreTimeout()), STORE_TIMEOUT_MS);
    asking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
