import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import type { StoredBake } from '@/lib/log/types';
import { corner, size } from '@/theme';
import { Row } from '@/ui/layout';
import { Sticker } from '@/ui/Sticker';

import { Picture } from './Picture';

/** Thumbnails that open the gallery. */
export function PhotoGrid({ bake, photos }: Pick<StoredBake, 'bake' | 'photos'>): ReactNode {
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Sticker
          key={photo.id}
          aria-label={t('record.photoOf', { number: index + 1, total: photos.length })}
          fill="well"
          shadow="softShadow"
          radius={corner.field + size.outline}
          onPress={() => router.push(`/bake/${bake.id}/photos?start=${index}`)}
          style={styles.cell}
        >
          <Picture fileName={photo.fileUri} style={styles.square} />
        </Sticker>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '31.3%' },
  square: { aspectRatio: 1 },
});
