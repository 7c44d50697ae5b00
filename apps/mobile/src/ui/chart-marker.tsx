import { Group, RoundedRect, Text, type SkFont } from '@shopify/react-native-skia';
import type { HexColor } from './colors';

/** The side of the rounded square whose diagonal is 1. */
const SIDE_FRACTION = 0.84;
const CORNER_FRACTION = 0.28;
/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_FRACTION = 0.35;

interface ChartMarkerProps {
  x: number;
  y: number;
  size: number;
  color: HexColor;
  borderColor: HexColor;
  label: string | undefined;
  labelColor: HexColor;
  font: SkFont | null;
}

/** The rounded diamond, for a Skia canvas. */
export function ChartMarker({ x, y, size, color, borderColor, label, labelColor, font }: ChartMarkerProps) {
  const side = size * SIDE_FRACTION;
  const square = { x: -side / 2, y: -side / 2, width: side, height: side, r: side * CORNER_FRACTION };
  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      <Group transform={[{ rotate: Math.PI / 4 }]}>
        <RoundedRect {...square} color={color} />
        <RoundedRect {...square} color={borderColor} style="stroke" strokeWidth={1} />
      </Group>
      {label !== undefined && font !== null && (
        <Text
          text={label}
          font={font}
          color={labelColor}
          x={-font.getGlyphWidths(font.getGlyphIDs(label)).reduce((sum, width) => sum + width, 0) / 2}
          y={font.getSize() * BASELINE_FRACTION}
        />
      )}
    </Group>
  );
}
