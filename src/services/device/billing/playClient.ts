/** Play Billing as plain promises: connects when first needed, and throws Play's failures. */
import { PLUS_IDS } from './store';
import {
  type PlayProduct,
  type PlayPurchase,
  type PlayReply,
  requirePlayBilling,
} from '../../../../modules/store-billing';
import { BillingError } from '../../billing';

interface PlayClient {
  products(): Promise<PlayProduct[]>;
  purchases(): Promise<PlayPurchase[]>;
  acknowledge(token: string): Promise<unknown>;
  /** Shows the payment sheet, and waits until it closes. */
  buy(productId: string, offerToken: string): Promise<PlayPurchase[]>;
  onPurchase(listener: () => void): void;
}

const CODE = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  error: 6,
  itemAlreadyOwned: 7,
  networkError: 12,
};

const WORTH_RETRYING = [
  CODE.serviceTimeout,
  CODE.serviceDisconnected,
  CODE.serviceUnavailable,
  CODE.error,
  CODE.networkError,
];

function itemsOf<Item>({ code, message, items }: PlayReply<Item>): Item[] {
  if (code === CODE.ok) return items;
  if (code === CODE.userCanceled) throw new BillingError('cancelled');
  const reason = WORTH_RETRYING.includes(code) ? 'unreachable' : 'refused';
  throw new BillingError(reason, `Google Play code ${code}. ${message}`.trim());
}

export function createPlayClient(): PlayClient {
  const play = requirePlayBilling();
  let connection: Promise<unknown> | null = null;

  /** Play allows one attempt at a time. After the first success it reconnects by itself. */
  async function connect(): Promise<void> {
    connection ??= play.connect().then(itemsOf);
    try {
      await connection;
    } catch (thrown) {
      connection = null;
      throw thrown;
    }
  }

  async function products(): Promise<PlayProduct[]> {
    await connect();
    return itemsOf(await play.products(PLUS_IDS));
  }

  async function purchases(): Promise<PlayPurchase[]> {
    await connect();
    return itemsOf(await play.purchases());
  }

  function nextUpdate(): Promise<PlayReply<PlayPurchase>> {
    return new Promise((resolve) => {
      const subscription = play.addListener('onPurchasesUpdated', (reply) => {
        subscription.remove();
        resolve(reply);
      });
    });
  }

  return {
    products,
    purchases,
    acknowledge: (token) => play.acknowledge(token).then(itemsOf),

    async buy(productId, offerToken) {
      const closed = nextUpdate();
      const opened = await play.openSheet(productId, offerToken);
      const reply = opened.code === CODE.ok ? await closed : opened;
      return reply.code === CODE.itemAlreadyOwned ? purchases() : itemsOf(reply);
    },

    onPurchase(listener) {
      play.addListener('onPurchasesUpdated', ({ code }) => {
        if (code === CODE.ok) listener();
      });
    },
  };
}
