import Svg, { Path } from 'react-native-svg';
import { artworkColors } from './colors';
import { useTheme } from './theme';

/** Points up. */
export function Kite({ size }: { size: number }) {
  const { colorScheme } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64">
      <Path d="M0-26Q10-13 23-3H0Z" fill={artworkColors.marigold} />
      <Path d="M0-26Q-10-13-23-3H0Z" fill={artworkColors.coral} />
      <Path d="M0 28Q-9 11-23-3H0Z" fill={artworkColors.pink} />
      <Path d="M0 28Q9 11 23-3H0Z" fill={colorScheme === 'light' ? artworkColors.darkGreen : artworkColors.cream} />
      <Path d="M0 24L5 32H-5Z" fill={artworkColors.coral} />
    </Svg>
  );
}
