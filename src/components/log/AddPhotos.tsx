import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useBusy } from '@/hooks/useBusy';
import { useMayAdd } from '@/hooks/usePlus';
import { t } from '@/i18n';
import { MOST_PHOTOS } from '@/lib/log/photos';
import type { StoredBake } from '@/lib/log/types';
import type { PhotoSource } from '@/state/album';
import { SmallButton } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Row, Section } from '@/ui/layout';

import { PhotoGrid } from './PhotoGrid';

export function AddPhotos({ bake, photos }: Pick<StoredBake, 'bake' | 'photos'>): ReactNode {
  const { album } = useApp();
  const [busy, run] = useBusy<PhotoSource>();
  const { isCameraDenied } = useStore(album.store);
  const mayAdd = useMayAdd('photo');

  async function add(source: PhotoSource): Promise<void> {
    if (mayAdd) await run(source, () => album.add(bake.id, source));
    else router.push(`/bake/${bake.id}/add-photos?source=${source}`);
  }

  return (
    <Section title={t('finish.photos.title', { number: photos.length, most: MOST_PHOTOS })}>
      <PhotoGrid bake={bake} photos={photos} />
      {photos.length < MOST_PHOTOS && (
        <Row wrap>
          <SmallButton
            icon="camera"
            label={t('finish.photos.camera')}
            disabled={busy !== null}
            onPress={() => add('camera')}
          />
          <SmallButton
            icon="image"
            label={t('finish.photos.library')}
            disabled={busy !== null}
            onPress={() => add('library')}
          />
          {busy && <ActivityIndicator aria-label={t('finish.photos.adding')} />}
        </Row>
      )}
      {isCameraDenied && (
        <Callout
          icon="camera"
          title={t('finish.photos.denied.title')}
          body={t('finish.photos.denied.body')}
          actions={[{ label: t('finish.photos.denied.library'), onPress: () => add('library') }]}
        />
      )}
    </Section>
  );
}
