import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

const OUTLINE_PATH = 'M0 0H64l-2 3.3 2 3.4-2 3.3 2 3.3-2 3.4 2 3.3H0l2-3.3-2-3.4 2-3.3-2-3.3 2-3.4Z';
const STRIPES_PATH = 'M8-2-8 22M21-2 5 22M34-2 18 22M47-2 31 22M60-2 44 22M73-2 57 22';

const TAPE_COLORS = {
  pink: { base: '#FACFD0', stripe: '#F29BAB' },
  mint: { base: '#B5E0D2', stripe: '#54B5A0' },
};

export type TapeColor = keyof typeof TAPE_COLORS;

export function Tape({ color = 'pink', style }: { color?: TapeColor; style?: StyleProp<ViewStyle> }) {
  const clipPathId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width={64} height={20}>
        <Defs>
          <ClipPath id={clipPathId}>
            <Path d={OUTLINE_PATH} />
          </ClipPath>
        </Defs>
        <Path d={OUTLINE_PATH} fill={TAPE_COLORS[color].base} />
        <Path d={STRIPES_PATH} stroke={TAPE_COLORS[color].stripe} strokeWidth={5} clipPath={`url(#${clipPathId})`} />
      </Svg>
    </View>
  );
}
