import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, size } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';
import { usePalette } from './usePalette';
import { useSinglePress } from './useSinglePress';

export interface StickerProps extends Pick<TouchableProps, 'aria-label' | 'children' | 'disabled'> {
  onPress: () => unknown;
  /** Every tap counts, however quick. Otherwise a double tap counts once. */
  repeatable?: boolean;
  fill: ColorName;
  radius: number;
  /** With none, the sticker lies flat and has a quiet outline. */
  shadow?: 'shadow' | 'softShadow';
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
}

const DEPTH = 3;

/** An outlined shape that sinks into its shadow when pressed: the base of buttons and list cards. */
export function Sticker(props: StickerProps): ReactNode {
  const { onPress, repeatable, fill, radius, shadow, style, faceStyle, ...rest } = props;
  const palette = usePalette();
  const pressOnce = useSinglePress(onPress);
  const [isPressed, setPressed] = useState(false);

  const raised = shadow && { boxShadow: `${DEPTH}px ${DEPTH}px 0px ${palette[shadow]}` };
  const face = {
    borderRadius: radius,
    backgroundColor: palette[fill],
    borderColor: shadow ? palette.outline : palette.line,
  };
  return (
    <View style={[{ borderRadius: radius }, shadow && isPressed ? styles.sunk : raised, style]}>
      <Touchable
        onPress={repeatable ? () => void onPress() : pressOnce}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[styles.face, face, faceStyle]}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderWidth: size.outline },
  sunk: { transform: [{ translateX: DEPTH }, { translateY: DEPTH }] },
});
