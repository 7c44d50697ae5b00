import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { artworkColors, type Tint } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { HeaderRow } from '../../ui/header-row';
import { Illustration, type Artwork } from '../../ui/illustration';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const WINDOW_FRACTION_BY_SIZE = { small: 0.12, regular: 0.18, large: 0.25 };
const HALO_COLOR_BY_SCHEME = { light: `${artworkColors.cream}55`, dark: `${artworkColors.cream}24` } as const;
const DARK_HALO_ALPHA_HEX = '40';

export type HeroSize = keyof typeof WINDOW_FRACTION_BY_SIZE;

interface TintedHeroProps {
  tint: Tint;
  artwork: Artwork;
  size?: HeroSize;
}

/** For the hero prop of Screen. */
export function TintedHero({ tint, artwork, size = 'regular' }: TintedHeroProps) {
  const { colors, colorScheme, iconScale } = useTheme();
  // The artwork shrinks as the text grows.
  const artworkHeight = (useWindowDimensions().height * WINDOW_FRACTION_BY_SIZE[size]) / iconScale;
  const haloSize = 2.1 * artworkHeight;
  // A light halo over the dark breathing tint has the same luminance as the teal in the artwork.
  const hasDarkHalo = colorScheme === 'dark' && tint === 'breathing';
  return (
    <View style={[styles.hero, { backgroundColor: colors[tint] }]}>
      <Diamond
        size={haloSize}
        color={hasDarkHalo ? `${colors.background}${DARK_HALO_ALPHA_HEX}` : HALO_COLOR_BY_SCHEME[colorScheme]}
        style={[styles.halo, { bottom: spacing.sm - haloSize / 2.3 }]}
      />
      <HeaderRow />
      <Illustration artwork={artwork} height={artworkHeight} style={styles.artwork} />
      <View style={[styles.contentEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', marginBottom: -spacing.sm },
  halo: { position: 'absolute', alignSelf: 'center' },
  artwork: { alignSelf: 'center' },
  contentEdge: { height: radii.lg, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
});
