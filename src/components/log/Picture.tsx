import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { thumbnailOf } from '@/lib/log/photos';
import { corner } from '@/theme';
import { Icon } from '@/ui/Icon';
import { usePalette } from '@/ui/usePalette';

export interface PictureProps {
  /** Null for a bake with no photo. */
  fileName: string | null;
  full?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A crumb photo, or a placeholder where there is none or its file has gone. */
export function Picture({ fileName, full, style }: PictureProps): ReactNode {
  const { photoFolder } = useApp().services;
  const { well } = usePalette();
  const [unreadable, setUnreadable] = useState<string | null>(null);
  const isMissing = fileName !== null && fileName === unreadable;

  return (
    <View style={[styles.frame, { backgroundColor: well }, style]}>
      {fileName === null || isMissing ? (
        <View
          accessible
          role="img"
          aria-label={t(isMissing ? 'record.photoMissing' : 'record.noPhoto')}
        >
          <Icon name={isMissing ? 'imageOff' : 'wheat'} size={30} color="muted" />
        </View>
      ) : (
        <Image
          alt={t('record.photo')}
          aria-label={t('record.photo')}
          source={{ uri: photoFolder.uriOf(full ? fileName : thumbnailOf(fileName)) }}
          onError={() => setUnreadable(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
    overflow: 'hidden',
  },
});
