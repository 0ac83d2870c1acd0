import { useColorScheme } from 'react-native';

import { type Palette, palettes } from '@/theme';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
