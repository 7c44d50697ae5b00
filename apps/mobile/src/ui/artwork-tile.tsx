import { StyleSheet } from 'react-native';
import { createAccessibleName } from './accessible-name';
import { PressableCard } from './card';
import type { Color } from './colors';
import { Illustration, type Artwork } from './illustration';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { useIsNarrowWindow } from './use-is-narrow-window';

const ARTWORK_HEIGHT = 88;
const NARROW_ROW_ARTWORK_HEIGHT = 64;

interface ArtworkTileProps {
  caption?: string;
  title: string;
  summary: string;
  artwork: Artwork;
  color: Color;
  /** Puts the artwork beside the text, for a tile that fills the width of the screen. */
  isWide?: boolean;
  onPress: () => void;
}

export function ArtworkTile({ caption, title, summary, artwork, color, isWide = false, onPress }: ArtworkTileProps) {
  const { isLargeText } = useTheme();
  const isRow = isWide && !isLargeText;
  const isNarrowRow = useIsNarrowWindow() && isRow;
  return (
    <PressableCard
      label={createAccessibleName(caption, title, summary)}
      color={color}
      onPress={onPress}
      style={[styles.tile, isRow ? styles.row : styles.column]}
    >
      <Column gap="xxs" style={isRow && styles.fill}>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <Text variant="heading">{title}</Text>
        <Text variant="bodySmall">{summary}</Text>
      </Column>
      <Illustration
        artwork={artwork}
        height={isNarrowRow ? NARROW_ROW_ARTWORK_HEIGHT : ARTWORK_HEIGHT}
        style={isRow ? styles.rowArtwork : styles.columnArtwork}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 14 },
  column: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  rowArtwork: { marginVertical: -2 },
  columnArtwork: { alignSelf: 'flex-end' },
});
