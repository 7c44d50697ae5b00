import type { Paper } from '@wellness/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { artworks } from '../../ui/artworks';
import { paperColors } from '../../ui/colors';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { Illustration } from '../../ui/illustration';
import { useTheme } from '../../ui/theme';
import { getRulingStyle } from './paper-ruling';

const KRAFT_TILE_SIZE = 280;

interface PaperBackgroundProps {
  paper: Paper;
  /** False when scrolling content draws the lines or dots itself. */
  hasRuling?: boolean;
  /** Below 1 for a thumbnail. */
  scale?: number;
}

/** Fills its parent. */
export function PaperBackground({ paper, hasRuling = true, scale = 1 }: PaperBackgroundProps) {
  const gridSize = HANDWRITING_LINE_HEIGHT * scale;
  const rulingStyle = getRulingStyle(paper, gridSize * useTheme().fontScale);
  return (
    <View aria-hidden style={[styles.paper, { backgroundColor: paperColors[paper] }, hasRuling && rulingStyle]}>
      {paper === 'lined' && <View style={[styles.marginLine, { left: gridSize }]} />}
      {paper === 'kraft' && <KraftTexture />}
    </View>
  );
}

function KraftTexture() {
  const { width, height } = useWindowDimensions();
  const columnCount = Math.ceil(width / KRAFT_TILE_SIZE);
  const tileCount = columnCount * Math.ceil(height / KRAFT_TILE_SIZE);
  return (
    <View style={[styles.tiles, { width: columnCount * KRAFT_TILE_SIZE }]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Illustration key={index} artwork={artworks.paperKraft} width={KRAFT_TILE_SIZE} height={KRAFT_TILE_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  marginLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: paperColors.marginLine },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
