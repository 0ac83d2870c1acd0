import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/frame/Loaded';
import { Comparison } from '@/components/log/Comparison';
import { useApp } from '@/hooks/useApp';

export default function CompareRoute(): ReactNode {
  const { log } = useApp();
  const ids = useLocalSearchParams<{ left?: string; right?: string }>();
  return (
    <Loaded query={log.record(ids.left ?? '')}>
      {(left) => (
        <Loaded query={log.record(ids.right ?? '')}>
          {(right) => <Comparison left={left} right={right} />}
        </Loaded>
      )}
    </Loaded>
  );
}
