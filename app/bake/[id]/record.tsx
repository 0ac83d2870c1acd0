import type { ReactNode } from 'react';

import { RecordView } from '@/components/log/RecordView';
import { RouteRecord } from '@/components/log/RouteRecord';

export default function RecordRoute(): ReactNode {
  return <RouteRecord>{(record) => <RecordView record={record} />}</RouteRecord>;
}
