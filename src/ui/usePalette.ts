import { createContext, useContext } from 'react';

import { type Palette, palettes } from '@/theme';

export const PaletteContext = createContext<Palette>(palettes.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
