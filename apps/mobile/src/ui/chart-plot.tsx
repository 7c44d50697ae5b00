import { useFont } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line } from 'victory-native';
import { ChartMarker } from './chart-marker';
import { resolveColor, type Color } from './colors';
import { FONT_ASSETS_BY_SCRIPT } from './font-assets';
import { useTheme } from './theme';

const LABEL_FONT_SIZE = 12;

interface ChartPoint {
  /** From 0 at the left edge to 1 at the right edge. */
  x: number;
  /** From 0 at the bottom edge to 1 at the top edge. */
  y: number;
  color: Color;
  borderColor?: Color;
  /** Latin digits only: Skia's Text does not shape other scripts. */
  label?: string;
  labelColor?: Color;
}

/** victory-native takes these types from @types/d3-scale, which it does not install. */
type ChartScales = Record<'xScale' | 'yScale', (value: number) => number>;

export interface ChartPlotProps {
  points: ChartPoint[];
  markerSize: number;
  lineColor: Color;
  lineWidth?: number;
}

/** Fills its parent, and extends beyond it so that a marker on an edge is not clipped. */
export function ChartPlot({ points, markerSize, lineColor, lineWidth = 2 }: ChartPlotProps) {
  const { colors } = useTheme();
  const font = useFont(FONT_ASSETS_BY_SCRIPT.latin.Figtree_700Bold, LABEL_FONT_SIZE);

  return (
    <View style={[styles.canvas, { inset: -markerSize }]}>
      <CartesianChart
        data={points.map(({ x, y }) => ({ x, y }))}
        xKey="x"
        yKeys={['y']}
        domain={{ x: [0, 1], y: [0, 1] }}
        padding={markerSize}
        xAxis={{ tickCount: 0, labelOffset: 0, lineWidth: 0 }}
        yAxis={[{ tickCount: 0, labelOffset: 0, lineWidth: 0 }]}
        renderOutside={({ xScale, yScale }: ChartScales) =>
          points.map(({ x, y, color, borderColor = color, label, labelColor = 'textPrimary' }, index) => (
            <ChartMarker
              key={index}
              x={xScale(x)}
              y={yScale(y)}
              size={markerSize}
              color={resolveColor(color, colors)}
              borderColor={resolveColor(borderColor, colors)}
              label={label}
              labelColor={resolveColor(labelColor, colors)}
              font={font}
            />
          ))
        }
      >
        {(chart) => (
          <Line
            points={chart.points.y}
            curveType="bumpX"
            color={resolveColor(lineColor, colors)}
            strokeWidth={lineWidth}
          />
        )}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
