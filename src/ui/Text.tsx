import { createContext, type ReactNode, useContext } from 'react';
import { type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { customText } from 'react-native-paper';

import { type ColorName, mostGrowth, type TextVariant } from '@/theme';

import { usePalette } from './usePalette';

const PaperText = customText<TextVariant>();

/** The colour of text and icons that don't name one. A saturated block changes it. */
export const ForegroundContext = createContext<ColorName>('text');

/** A softer or warmer tone, except in a saturated block, where only the block's own colour reads. */
export function useToneOnPaper(tone: ColorName): ColorName {
  const foreground = useContext(ForegroundContext);
  return foreground === 'text' ? tone : foreground;
}

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the spare width of its row, and wraps within it. */
  grow?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color, centered, grow, style, ...rest } = props;
  const palette = usePalette();
  const foreground = useContext(ForegroundContext);
  const tint = { color: palette[color ?? foreground] };
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={mostGrowth[variant]}
      style={[tint, centered && styles.centered, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
