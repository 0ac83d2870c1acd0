import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { listOpenBakes, saveBakes } from '@/data/bakes';
import type { Work } from '@/data/database';
import { catchUp, isBehind } from '@/lib/bake/catchUp';
import { type BakeOrder, createBake } from '@/lib/bake/create';
import { isActive } from '@/lib/bake/progress';
import type { Bake } from '@/lib/bake/types';

import type { Storage } from './storage';
import type { Ticker } from './ticker';

export type BakeRule = (bake: Bake, now: number) => Bake;
export type Outcome = 'applied' | 'tooLate' | 'notSaved';

/** The bakes that are under way or wait to be logged. Each change is written, then published. */
export interface OpenBakes {
  store: StoreApi<{ bakes: Bake[] }>;
  load(): Promise<void>;
  catchUp(): Promise<void>;
  /** Gives the new bake's id, or null if it couldn't be saved. */
  schedule(order: BakeOrder): Promise<string | null>;
  apply(bakeId: string, rule: BakeRule): Promise<Outcome>;
  /** Saves bakes that come from a backup, and catches them up with the clock. */
  receive(work: Work<void>): Promise<boolean>;
  /** Saves a change that takes bakes off the list: logging them, or deleting them. */
  close(isClosed: (bake: Bake) => boolean, work: Work<void>): Promise<boolean>;
}

export function createOpenBakes(storage: Storage, ticker: Ticker, newId: () => string): OpenBakes {
  const store = createStore<{ bakes: Bake[] }>(() => ({ bakes: [] }));
  // One change at a time, so that each starts from the result of the one before.
  const queue = new Mutex();

  function publish(changed: Bake[]): void {
    if (changed.length === 0) return;
    const byId = new Map([...store.getState().bakes, ...changed].map((bake) => [bake.id, bake]));
    store.setState({ bakes: [...byId.values()].filter((bake) => bake.state !== 'cancelled') });
  }

  async function commit(changed: Bake[]): Promise<boolean> {
    const saved = await storage.save((sql) => saveBakes(sql, changed));
    if (saved) publish(changed);
    return saved;
  }

  function behind(): Bake[] {
    return store.getState().bakes.filter((bake) => isBehind(bake, ticker.store.getState().now));
  }

  async function catchUpAll(): Promise<void> {
    const moved = behind().map((bake) => catchUp(bake, ticker.store.getState().now));
    if (moved.length === 0 || (await commit(moved))) return;
    // The stored times lead to the same steps again, so the timers can go on without the write.
    // Only finishing has to wait for it, because that makes the log.
    publish(moved.filter(isActive));
  }

  async function replaceAll(bakes: Bake[]): Promise<void> {
    ticker.tick();
    store.setState({ bakes });
    await catchUpAll();
  }

  ticker.store.subscribe(() => {
    if (behind().length > 0) void queue.runExclusive(catchUpAll);
  });

  return {
    store,
    load: () => queue.runExclusive(async () => replaceAll(await storage.read(listOpenBakes))),
    receive: (work) =>
      queue.runExclusive(async () => {
        let bakes: Bake[] = [];
        const saved = await storage.save(async (sql) => {
          await work(sql);
          bakes = await listOpenBakes(sql);
        });
        if (saved) await replaceAll(bakes);
        return saved;
      }),
    catchUp: () => queue.runExclusive(catchUpAll),
    schedule: (order) =>
      queue.runExclusive(async () => {
        const bake = createBake(order, ticker.tick(), newId);
        return (await commit([bake])) ? bake.id : null;
      }),
    apply: (bakeId, rule) =>
      queue.runExclusive(async () => {
        const stored = store.getState().bakes.find(({ id }) => id === bakeId);
        if (!stored) return 'tooLate';
        const now = ticker.tick();
        const bake = catchUp(stored, now);
        const changed = rule(bake, now);
        if (changed === bake) return 'tooLate';
        return (await commit([changed])) ? 'applied' : 'notSaved';
      }),
    close: (isClosed, work) =>
      queue.runExclusive(async () => {
        const saved = await storage.save(work);
        if (saved) store.setState(({ bakes }) => ({ bakes: bakes.filter((b) => !isClosed(b)) }));
        return saved;
      }),
  };
}
