import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { type ColorName, size as sizes } from '@/theme';

import { type IconName, ICONS } from './icons';
import { ForegroundContext } from './Text';
import { usePalette } from './usePalette';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = sizes.icon, color, fill }: IconProps): ReactNode {
  const palette = usePalette();
  const foreground = useContext(ForegroundContext);
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        strokeWidth={2.25}
        color={palette[color ?? foreground]}
        fill={fill ? palette[fill] : 'none'}
      />
    </View>
  );
}
