import { findRecord, listHistory, saveVerdict, stopWaiting } from '@/data/logs';
import type { Bake, BakeRecord, HistoryEntry, Verdict } from '@/lib/bake/types';

import type { OpenBakes } from './openBakes';
import type { PagedQuery, Query, Storage } from './storage';

export interface CrumbLog {
  history(recipeId: string): PagedQuery<HistoryEntry>;
  record(bakeId: string): Query<BakeRecord | null>;
  save(bake: Bake, verdict: Verdict): Promise<boolean>;
  /** Takes a finished bake off Active bakes. It stays in the history, unrated. */
  dismiss(bakeId: string): Promise<boolean>;
}

export function createCrumbLog(storage: Storage, bakes: OpenBakes): CrumbLog {
  return {
    history: (recipeId) =>
      storage.paged(['history', recipeId], (sql, page) => listHistory(sql, recipeId, page)),
    record: (bakeId) => storage.query(['record', bakeId], (sql) => findRecord(sql, bakeId)),
    save: (bake, verdict) =>
      bakes.close(
        ({ id }) => id === bake.id,
        (sql) => saveVerdict(sql, bake, verdict),
      ),
    dismiss: (bakeId) =>
      bakes.close(
        ({ id }) => id === bakeId,
        (sql) => stopWaiting(sql, bakeId),
      ),
  };
}
