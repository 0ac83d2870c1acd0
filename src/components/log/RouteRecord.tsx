import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import type { BakeRecord } from '@/lib/log/types';

import { Loaded, type LoadedProps } from '../frame/Loaded';

/** Reads the finished bake that the route's `id` names. */
export function RouteRecord(props: Omit<LoadedProps<BakeRecord>, 'query'>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded query={useApp().log.record(id)} {...props} />;
}
