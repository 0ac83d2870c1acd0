import { deleteBake } from '@/data/bakes';
import type { Work } from '@/data/database';
import { deleteDraft, findDraft, saveDraft } from '@/data/logDrafts';
import {
  findRecord,
  findRivals,
  type HistoryFilter,
  listHistory,
  type Rivals,
  saveLogs,
  stopWaiting,
} from '@/data/logs';
import type { Bake } from '@/lib/bake/types';
import { notesProblem } from '@/lib/draft/read';
import type { BakeRecord, HistoryEntry, Verdict } from '@/lib/log/types';
import type { Sql } from '@/services/sql';

import type { Album } from './album';
import type { OpenBakes } from './openBakes';
import type { PagedQuery, Query, Storage } from './storage';

export interface RecordWithDraft extends BakeRecord {
  draft: Verdict | null;
}

export interface CrumbLog {
  history(filter: HistoryFilter): PagedQuery<HistoryEntry>;
  record(bakeId: string): Query<BakeRecord | null>;
  recordWithDraft(bakeId: string): Query<RecordWithDraft | null>;
  rivals(bakeId: string): Query<Rivals>;
  keepDraft(bakeId: string, verdict: Verdict): Promise<boolean>;
  discardDraft(bakeId: string): Promise<boolean>;
  save(bake: Bake, verdict: Verdict): Promise<boolean>;
  /** Takes a finished bake off Active bakes. It stays in the history, with any draft as its log. */
  dismiss(bakeId: string): Promise<boolean>;
  remove(bakeId: string): Promise<boolean>;
}

interface Needs {
  storage: Storage;
  bakes: OpenBakes;
  album: Album;
}

async function settle(sql: Sql, bake: Bake, verdict: Verdict): Promise<void> {
  await saveLogs(sql, [
    { bake, log: { ...verdict, notes: verdict.notes.trim(), isWaiting: false } },
  ]);
  await deleteDraft(sql, bake.id);
}

export function createCrumbLog({ storage, bakes, album }: Needs): CrumbLog {
  const close = (bakeId: string, work: Work<void>): Promise<boolean> =>
    bakes.close(({ id }) => id === bakeId, work);

  return {
    history: (filter) =>
      storage.paged(['history', filter], (sql, page) => listHistory(sql, filter, page)),
    record: (bakeId) => storage.query(['record', bakeId], (sql) => findRecord(sql, bakeId)),
    recordWithDraft: (bakeId) =>
      storage.query(['recordWithDraft', bakeId], async (sql) => {
        const record = await findRecord(sql, bakeId);
        return record && { ...record, draft: await findDraft(sql, bakeId) };
      }),
    rivals: (bakeId) => storage.query(['rivals', bakeId], (sql) => findRivals(sql, bakeId)),

    keepDraft: (bakeId, verdict) => storage.saveUnwatched((sql) => saveDraft(sql, bakeId, verdict)),
    discardDraft: (bakeId) => storage.saveUnwatched((sql) => deleteDraft(sql, bakeId)),
    save: (bake, verdict) => close(bake.id, (sql) => settle(sql, bake, verdict)),
    dismiss: (bakeId) =>
      close(bakeId, async (sql) => {
        const [record, draft] = [await findRecord(sql, bakeId), await findDraft(sql, bakeId)];
        if (record && draft && !notesProblem(draft.notes)) await settle(sql, record.bake, draft);
        else await stopWaiting(sql, bakeId);
      }),
    remove: (bakeId) => close(bakeId, (sql) => deleteBake(sql, bakeId)).finally(album.sweep),
  };
}
