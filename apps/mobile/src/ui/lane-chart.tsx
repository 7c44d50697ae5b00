import { StyleSheet, View } from 'react-native';
import { ChartPlot, type ChartPlotProps } from './chart-plot';
import { resolveColor, type Color } from './colors';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

const MAX_LABEL_SCALE = 1.3;
const LABEL_PROPS = { variant: 'caption', color: 'textSecondary', maxScale: MAX_LABEL_SCALE } as const;

interface ChartLane {
  label: string;
  /** The lane's height relative to the other lanes. */
  weight: number;
  color: Color;
}

interface LaneChartProps extends ChartPlotProps {
  /** The text alternative. It must state the values, because a screen reader gets nothing else. */
  description: string;
  /** From top to bottom. */
  lanes: ChartLane[];
  /** Each label gets an equal share of the width. */
  xLabels: { text: string; align: 'left' | 'center' | 'right' }[];
  /** The height of all lanes at the default text size. */
  height: number;
}

/** A line with diamond markers over labelled horizontal lanes. Labels are native text, which shapes every script. */
export function LaneChart({ description, lanes, xLabels, height, ...plotProps }: LaneChartProps) {
  const { colors, fontScale } = useTheme();
  const heightStyle = { height: height * Math.min(fontScale, MAX_LABEL_SCALE) };

  return (
    <Row accessible role="img" aria-label={description} align="flex-start">
      <View style={[styles.laneLabels, heightStyle]}>
        {lanes.map(({ label, weight }) => (
          <Column key={label} justify="center" style={{ flex: weight }}>
            <Text {...LABEL_PROPS}>{label}</Text>
          </Column>
        ))}
      </View>
      <Column style={styles.fill}>
        <View style={heightStyle}>
          {lanes.map(({ label, weight, color }) => (
            <View key={label} style={{ flex: weight }}>
              <View style={[styles.lane, { backgroundColor: resolveColor(color, colors) }]} />
            </View>
          ))}
          <ChartPlot {...plotProps} />
        </View>
        <Row gap="xxs" align="flex-start">
          {xLabels.map(({ text, align }, index) => (
            <Text key={index} {...LABEL_PROPS} align={align} style={styles.fill}>
              {text}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  laneLabels: { maxWidth: '26%' },
  lane: { flex: 1, marginVertical: 1, borderRadius: 8 },
  fill: { flex: 1 },
});
