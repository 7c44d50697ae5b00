import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { DRAWING_SIZE, eraseStrokes, roundDrawingPoint, type DrawingPoint, type DrawingStroke } from '@wellness/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { paperColors } from '../../ui/colors';
import { radii, shadows } from '../../ui/tokens';
import { getBrushWidth, type Brush } from './drawing-brush';
import { getStrokePath, STYLE_BY_TOOL } from './stroke-path';

const EMPTY_PATH = 'M0 0';

const FinishedStroke = memo(function FinishedStroke({ stroke }: { stroke: DrawingStroke }) {
  return <Path path={getStrokePath(stroke)} color={stroke.color} opacity={STYLE_BY_TOOL[stroke.tool].opacity} />;
});

interface DrawingCanvasProps {
  /** The accessible name. */
  label: string;
  strokes: DrawingStroke[];
  brush: Brush;
  onChange: (strokes: DrawingStroke[]) => void;
}

/** The stroke under the finger is a shared value, so moving it causes no React render. */
export function DrawingCanvas({ label, strokes, brush, onChange }: DrawingCanvasProps) {
  const [scale, setScale] = useState(0);
  const activePoints = useRef<DrawingPoint[]>([]);
  const activePath = useSharedValue(EMPTY_PATH);

  // Until the finger lifts, the eraser is drawn as an opaque marker in the paper's colour.
  const isErasing = brush.tool === 'eraser';
  const strokeStyle = {
    tool: brush.tool === 'pen' ? 'pen' : 'marker',
    color: isErasing ? paperColors.plain : brush.color,
    width: getBrushWidth(brush),
  } as const;

  // Cleared only when its replacement has rendered, so that the line does not flicker.
  useEffect(() => activePath.set(EMPTY_PATH), [activePath, strokes]);

  const addPoint = (x: number, y: number) => {
    const point: DrawingPoint = [clamp(x / scale, 0, DRAWING_SIZE.width), clamp(y / scale, 0, DRAWING_SIZE.height)];
    activePoints.current.push(roundDrawingPoint(point));
    activePath.set(getStrokePath({ ...strokeStyle, points: activePoints.current }));
  };

  const finishStroke = () => {
    const points = activePoints.current.splice(0);
    if (points.length === 0) return;
    if (!isErasing) return onChange([...strokes, { ...strokeStyle, points }]);

    const remainingStrokes = eraseStrokes(strokes, points, strokeStyle.width);
    if (strokes.every((stroke, index) => stroke === remainingStrokes[index])) activePath.set(EMPTY_PATH);
    else onChange(remainingStrokes);
  };

  const drawGesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => scheduleOnRN(addPoint, x, y),
    onUpdate: ({ x, y }) => scheduleOnRN(addPoint, x, y),
    onFinalize: () => scheduleOnRN(finishStroke),
  });

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / DRAWING_SIZE.width, layout.height / DRAWING_SIZE.height));
  }

  const size = { width: DRAWING_SIZE.width * scale, height: DRAWING_SIZE.height * scale };
  return (
    <View onLayout={fitCanvas} style={styles.area}>
      {scale > 0 && (
        <GestureDetector gesture={drawGesture}>
          <View accessible role="img" aria-label={label} collapsable={false} style={[styles.paper, size]}>
            <Canvas style={size}>
              <Group transform={[{ scale }]}>
                {strokes.map((stroke, index) => (
                  <FinishedStroke key={index} stroke={stroke} />
                ))}
                <Path
                  path={activePath}
                  color={strokeStyle.color}
                  opacity={isErasing ? 1 : STYLE_BY_TOOL[strokeStyle.tool].opacity}
                />
              </Group>
            </Canvas>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center' },
  paper: { ...shadows.paper, overflow: 'hidden', borderRadius: radii.md, backgroundColor: paperColors.plain },
});
