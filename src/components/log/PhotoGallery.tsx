import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import type { BakeRecord } from '@/lib/log/types';
import { clamp } from '@/lib/numbers';
import type { Size } from '@/services/photos';
import { IconButton } from '@/ui/Button';
import { ConfirmDelete } from '@/ui/Dialog';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { Picture } from './Picture';
import { leaveScreen, Screen } from '../frame/Screen';

export function PhotoGallery({ record, start }: { record: BakeRecord; start: number }): ReactNode {
  const { album } = useApp();
  const { photos, bake } = record;
  const [wanted, setWanted] = useState(start);
  /** Counts the moves made by button, each of which starts the gallery afresh at `index`. */
  const [jumps, setJumps] = useState(0);
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const [isAsking, setAsking] = useState(false);
  const index = clamp(wanted, 0, photos.length - 1);
  const photo = photos[index];

  function jump(by: number): void {
    setWanted(index + by);
    setJumps(jumps + 1);
  }

  async function remove(id: string): Promise<void> {
    if ((await album.remove(id)) && photos.length === 1) leaveScreen();
  }

  if (!photo) return <Screen />;
  return (
    <Screen
      title={bake.recipeSnapshot.name}
      action={
        <IconButton
          icon="remove"
          label={t('record.deletePhoto.open')}
          onPress={() => setAsking(true)}
        />
      }
      footer={
        <Row spread>
          <IconButton
            repeatable
            icon="previous"
            label={t('record.previousPhoto')}
            disabled={index === 0}
            onPress={() => jump(-1)}
          />
          <Text variant="bodyStrong" aria-live="polite">
            {t('record.photoOf', { number: index + 1, total: photos.length })}
          </Text>
          <IconButton
            repeatable
            icon="forward"
            label={t('record.nextPhoto')}
            disabled={index === photos.length - 1}
            onPress={() => jump(1)}
          />
        </Row>
      }
    >
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <Gallery
          key={`${photos.length} ${jumps}`}
          data={photos}
          initialIndex={index}
          keyExtractor={({ id }) => id}
          onIndexChange={setWanted}
          windowSize={3}
          renderItem={({ fileUri, width, height }) => (
            <Picture
              full
              fileName={fileUri}
              style={[styles.photo, fitContainer(width / height, room)]}
            />
          )}
        />
      </View>
      {isAsking && (
        <ConfirmDelete
          title={t('record.deletePhoto.title')}
          body={t('common.cannotUndo')}
          onConfirm={() => remove(photo.id)}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: 'black' },
  photo: { borderRadius: 0 },
});
