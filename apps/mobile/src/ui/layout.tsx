import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { MAX_FRAME_WIDTH } from './app-frame';
import { useTheme } from './theme';
import { layout, spacing, type SpacingName } from './tokens';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'sm', align, justify, style, ...viewProps }: FlexProps) {
  return <View {...viewProps} style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, style]} />;
}

export function Row({ align = 'center', wrap = false, style, ...flexProps }: FlexProps & { wrap?: boolean }) {
  return <Column {...flexProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface GridProps {
  columnCount: number;
  largeTextColumnCount?: number;
  gap?: SpacingName;
  children: ReactNode;
}

/** Cells of equal width. A child with flexGrow: 1 fills the height of its row. */
export function Grid({ columnCount, largeTextColumnCount = 1, gap, children }: GridProps) {
  const rowLength = useTheme().isLargeText ? largeTextColumnCount : columnCount;
  const cells = Children.toArray(children);
  return (
    <Column gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / rowLength) }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: rowLength }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * rowLength + columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Applies the screen padding, and centers its content on a wide screen. */
export function ContentColumn({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.contentColumn, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flex: 1 },
  contentColumn: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FRAME_WIDTH,
    paddingHorizontal: layout.screenPadding,
  },
});
