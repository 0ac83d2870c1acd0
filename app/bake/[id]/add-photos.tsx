import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PickThenLeave } from '@/components/log/PickThenLeave';
import { RouteRecord } from '@/components/log/RouteRecord';
import { Gated } from '@/components/plus/Gated';

export default function AddPhotosRoute(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return (
    <RouteRecord task>
      {({ bake }) => (
        <Gated gate="photo">
          <PickThenLeave bakeId={bake.id} source={source === 'camera' ? 'camera' : 'library'} />
        </Gated>
      )}
    </RouteRecord>
  );
}
