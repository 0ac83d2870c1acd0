import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, corner, size, space } from '@/theme';

import { Column, type FlowProps } from './layout';
import { Sticker, type StickerProps } from './Sticker';
import { ForegroundContext } from './Text';
import { usePalette } from './usePalette';

export interface CardProps extends FlowProps {
  /** For rows that run from edge to edge and pad themselves. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.outline };
  return <Column style={[styles.card, colors, flush && styles.flush, style]} {...rest} />;
}

export interface BlockProps extends FlowProps {
  fill: 'crust' | 'honey' | 'mint' | 'fig';
}

/** The saturated block that a screen is about. A screen has one at most. */
export function Block({ fill, style, ...rest }: BlockProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette[fill], boxShadow: `5px 5px 0px ${palette.shadow}` };
  return (
    <ForegroundContext value={fill === 'fig' ? 'onFig' : 'ink'}>
      <Card style={[colors, style]} {...rest} />
    </ForegroundContext>
  );
}

export interface ListCardProps extends Pick<StickerProps, 'onPress' | 'aria-label' | 'children'> {
  strip: ColorName;
}

export function ListCard({ strip, children, ...rest }: ListCardProps): ReactNode {
  const palette = usePalette();
  return (
    <Sticker fill="card" shadow="softShadow" radius={corner.card} {...rest}>
      <View style={[styles.strip, { backgroundColor: palette[strip] }]} />
      <Column gap="sm" style={styles.listBody}>
        {children}
      </Column>
    </Sticker>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: size.outline, padding: space.lg },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  strip: { height: space.sm },
  listBody: { padding: space.lg, paddingTop: 14 },
});
