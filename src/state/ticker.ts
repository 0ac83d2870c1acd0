import { createStore, type StoreApi } from 'zustand';

import { SECOND } from '@/lib/time';
import type { Clock } from '@/services/clock';

export interface Moment {
  now: number;
  timeZone: string;
  phoneUses24Hours: boolean;
}

/** The time that screens show. It moves once a second, and only while the app is in front. */
export interface Ticker {
  store: StoreApi<Moment>;
  /** Brings the shown time up to the present, and gives it. */
  tick(): number;
  /** Also reads the zone and clock style, which can change while the app is away. */
  readPhone(): void;
  start(): void;
  stop(): void;
}

export function createTicker(clock: Clock): Ticker {
  const moment = (): Moment => ({
    now: clock.now(),
    timeZone: clock.timeZone(),
    phoneUses24Hours: clock.uses24Hours(),
  });
  const store = createStore(moment);
  let timer: ReturnType<typeof setInterval> | undefined;

  function tick(): number {
    const now = clock.now();
    store.setState({ now });
    return now;
  }

  return {
    store,
    tick,
    readPhone: () => store.setState(moment()),
    start() {
      clearInterval(timer);
      timer = setInterval(tick, SECOND);
    },
    stop: () => clearInterval(timer),
  };
}
