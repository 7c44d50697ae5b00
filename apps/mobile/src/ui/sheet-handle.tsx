import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useTheme } from './theme';
import { radii } from './tokens';

/** The bar at the top of a sheet. height is that of the full-width area that receives dragGesture. */
export function SheetHandle({ dragGesture, height = 40 }: { dragGesture: PanGesture; height?: number }) {
  const { colors } = useTheme();
  return (
    <GestureDetector gesture={dragGesture}>
      <View testID="sheet-handle" collapsable={false} style={[styles.dragArea, { height }]}>
        <View style={[styles.bar, { backgroundColor: colors.borderStrong }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragArea: { alignItems: 'center', paddingTop: 10 },
  bar: { width: 36, height: 4, borderRadius: radii.full },
});
