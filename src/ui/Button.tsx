import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, corner, size, space } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Sticker, type StickerProps } from './Sticker';
import { Text } from './Text';

type Look = Pick<StickerProps, 'fill' | 'shadow'> & { text: ColorName };

const LOOKS = {
  main: { fill: 'crust', text: 'ink', shadow: 'shadow' },
  paid: { fill: 'fig', text: 'onFig', shadow: 'shadow' },
  plain: { fill: 'card', text: 'text', shadow: 'shadow' },
  quiet: { fill: 'card', text: 'text' },
  danger: { fill: 'card', text: 'crustText' },
  disabled: { fill: 'well', text: 'muted' },
} satisfies Record<string, Look>;

export interface ButtonProps extends Pick<
  StickerProps,
  'onPress' | 'repeatable' | 'disabled' | 'aria-label'
> {
  label: string;
  icon?: IconName;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  height?: 'target' | 'button' | 'knuckle';
  /** Shares the spare width of its row. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, look = 'main', height = 'button', grow, ...rest } = props;
  const { text, ...surface } = LOOKS[props.disabled ? 'disabled' : look];
  const isSmall = height === 'target';
  return (
    <Sticker
      radius={isSmall ? corner.field : corner.button}
      style={grow && styles.grow}
      faceStyle={[styles.face, { minHeight: size[height] }]}
      {...surface}
      {...rest}
    >
      {icon && <Icon name={icon} color={text} size={isSmall ? 18 : 20} />}
      <Text variant={isSmall ? 'smallStrong' : 'bodyStrong'} color={text} style={styles.label}>
        {label}
      </Text>
    </Sticker>
  );
}

/** One of a row of lesser actions. */
export function SmallButton(props: ButtonProps): ReactNode {
  return <Button look="quiet" height="target" grow {...props} />;
}

export interface IconButtonProps extends Pick<StickerProps, 'onPress' | 'repeatable' | 'disabled'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...rest }: IconButtonProps): ReactNode {
  const { text, ...surface } = LOOKS[rest.disabled ? 'disabled' : 'plain'];
  return (
    <Sticker aria-label={label} radius={16} faceStyle={styles.square} {...surface} {...rest}>
      <Icon name={icon} color={text} />
    </Sticker>
  );
}

/** Floats over the bottom right of a list, which should leave `FAB_CLEARANCE` at its end. */
export function Fab({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <Sticker
      fill="honey"
      shadow="shadow"
      radius={corner.round}
      onPress={onPress}
      style={styles.floating}
      faceStyle={[styles.face, styles.fab]}
    >
      <Icon name={icon} color="ink" />
      <Text variant="bodyStrong" color="ink">
        {label}
      </Text>
    </Sticker>
  );
}

export const FAB_CLEARANCE = size.knuckle + 2 * space.lg;

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  square: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { position: 'absolute', right: space.gutter, bottom: space.lg },
  fab: { minHeight: size.knuckle, paddingHorizontal: space.lg },
});
