import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { usePalette } from '@/ui/usePalette';

/** A scored boule with a clock in it: the drawing on the app's icon. */
export function LoafDrawing({ width = 168 }: { width?: number }): ReactNode {
  const { ink, inkWash, crust, cream } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Ellipse cx={83} cy={110} rx={68} ry={7} fill={inkWash} />
        <G stroke={ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" fill={cream}>
          <Path
            d="M10 84C10 42 41 12 80 12s70 30 70 72c0 16-10 24-26 24H36c-16 0-26-8-26-24Z"
            fill={crust}
          />
          <Path d="M28 56c8-1 15 3 19 10-8 1-15-3-19-10Z" strokeWidth={3} />
          <Path d="M132 56c-8-1-15 3-19 10 8 1 15-3 19-10Z" strokeWidth={3} />
          <Path d="M54 27c7 3 11 10 11 18-7-3-11-10-11-18Z" strokeWidth={3} />
          <Path d="M106 27c-7 3-11 10-11 18 7-3 11-10 11-18Z" strokeWidth={3} />
          <Circle cx={80} cy={74} r={24} />
          <Path d="M80 60v14l10 7" fill="none" />
        </G>
      </Svg>
    </View>
  );
}
