import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';

import { fonts, type Palette, palettes, textStyles } from '@/theme';

import { PaletteContext } from './usePalette';

/** Dresses Paper and the navigator in our tokens, and sets up gestures and the keyboard. */
export function KitProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const paper = useMemo(() => paperTheme(palette), [palette]);
  const navigation = useMemo(() => navigationTheme(palette), [palette]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteContext value={palette}>
          <PaperProvider theme={paper}>
            <ThemeProvider value={navigation}>{children}</ThemeProvider>
            <StatusBar style="auto" />
          </PaperProvider>
        </PaletteContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function paperTheme(palette: Palette): MD3Theme {
  const base = palette === palettes.dark ? MD3DarkTheme : MD3LightTheme;
  const paperFonts = configureFonts({ config: { fontFamily: fonts.text, fontWeight: 'normal' } });
  return {
    ...base,
    fonts: { ...paperFonts, ...textStyles },
    colors: {
      ...base.colors,
      primary: palette.crustText,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.well,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outlineVariant: palette.line,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      backdrop: palette.scrim,
    },
  };
}

function navigationTheme(palette: Palette): Theme {
  const base = palette === palettes.dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.page, card: palette.page } };
}
