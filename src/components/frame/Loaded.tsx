import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Query } from '@/state/storage';

import { ReadFailure } from './Failure';
import { Gone } from './Gone';
import { Screen } from './Screen';

export interface LoadedProps<Data> {
  query: Query<Data | null>;
  task?: boolean;
  children: (data: Data) => ReactNode;
}

/** Reads what a screen is about, and stands in for the screen if that fails or finds nothing. */
export function Loaded<Data>({ query, task, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = useQuery(query);
  if (data === null) return <Gone task={task} />;
  if (data !== undefined) return children(data);
  return (
    <Screen task={task}>{error && <ReadFailure cause={error.message} onRetry={refetch} />}</Screen>
  );
}
