import type { ReactNode } from 'react';

import { FinishBake } from '@/components/log/FinishBake';
import { RouteRecord } from '@/components/log/RouteRecord';

export default function FinishRoute(): ReactNode {
  return <RouteRecord task>{(record) => <FinishBake {...record} />}</RouteRecord>;
}
