import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableCard } from '../../../ui/card';
import { IconDiamond } from '../../../ui/diamond';
import { Grid } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

const TILES = [
  { name: 'search', icon: MagnifyingGlassIcon, tint: 'relaxation', href: '/pages' },
  { name: 'calendar', icon: CalendarDotsIcon, tint: 'study', href: '/calendar' },
  { name: 'favorites', icon: HeartIcon, tint: 'cbt', href: '/pages?filter=favorite' },
] as const;

export function BrowseTiles() {
  const { t } = useTranslation('journal');
  const { isLargeText } = useTheme();
  return (
    <Grid columnCount={TILES.length}>
      {TILES.map(({ name, icon, tint, href }) => (
        <PressableCard
          key={name}
          label={t(`shelf.tiles.${name}`)}
          onPress={() => router.push(href)}
          style={[styles.tile, isLargeText && styles.fullWidthTile]}
        >
          <IconDiamond icon={icon} tint={tint} size={34} />
          <Text variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t(`shelf.tiles.${name}`)}
          </Text>
        </PressableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  fullWidthTile: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
