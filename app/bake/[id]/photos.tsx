import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoGallery } from '@/components/log/PhotoGallery';
import { RouteRecord } from '@/components/log/RouteRecord';

export default function PhotosRoute(): ReactNode {
  const { start = '' } = useLocalSearchParams<{ start?: string }>();
  return (
    <RouteRecord>
      {(record) => <PhotoGallery record={record} start={parseInt(start) || 0} />}
    </RouteRecord>
  );
}
