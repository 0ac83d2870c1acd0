import type { CachedEntitlement } from '@/lib/plus/entitlement';
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

type Row = Omit<CachedEntitlement, 'active' | 'isTrial'> & { active: number; isTrial: number };

export async function findEntitlement(sql: Sql): Promise<CachedEntitlement | null> {
  const [row] = await sql.all<Row>(
    'SELECT active, productId, expiresAt, isTrial, checkedAt FROM entitlement',
  );
  return row ? { ...row, active: Boolean(row.active), isTrial: Boolean(row.isTrial) } : null;
}

export function saveEntitlement(sql: Sql, cached: CachedEntitlement): Promise<void> {
  const row = { ...cached, id: 1, active: Number(cached.active), isTrial: Number(cached.isTrial) };
  return putRows(sql, 'entitlement', [row]);
}
