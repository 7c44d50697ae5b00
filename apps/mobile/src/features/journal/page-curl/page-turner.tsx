import { Canvas } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { useServices } from '../../../data/services-context';
import type { ViewInstance } from '../../../ports/journal-ports';
import { useReduceMotion } from '../../../ui/reduce-motion';
import type { PageSize, TurnDirection } from './curl-geometry';
import { CurledPage } from './curled-page';
import { PageLayer, type PageSlot } from './page-layer';
import { usePageTurn } from './use-page-turn';

/** The canvas can be a frame behind the views, so the live page stays for the first frames of a curl. */
const DRAWN_TRACKING_FACTOR = 0.3;

export interface PageTurnerHandle {
  turnPage: (direction: TurnDirection) => void;
}

interface PageTurnerProps {
  /** Each element needs a key that follows its page from slot to slot. */
  pages: Record<PageSlot, ReactElement | undefined>;
  onTurn: (direction: TurnDirection) => void;
  ref: Ref<PageTurnerHandle>;
}

/** Pages are live views at rest. During a turn, a shader draws a snapshot of the moving page above them. */
export function PageTurner({ pages, onTurn, ref }: PageTurnerProps) {
  const { viewCapture } = useServices();
  const isReduceMotionEnabled = useReduceMotion();
  const [size, setSize] = useState<PageSize>({ width: 1, height: 1 });
  const previousViewRef = useRef<ViewInstance>(null);
  const currentViewRef = useRef<ViewInstance>(null);

  const { gesture, snapshot, progress, trackingFactor, tilt, turnPage } = usePageTurn({
    size,
    hasPreviousPage: pages.previous !== undefined,
    hasNextPage: pages.next !== undefined,
    onTurn,
    async captureTurningPage(direction) {
      const view = (direction === 1 ? currentViewRef : previousViewRef).current;
      return view && (await viewCapture.captureView(view));
    },
  });
  const isSnapshotDrawn = useDerivedValue(() => progress.get() > 0 && trackingFactor.get() > DRAWN_TRACKING_FACTOR);
  useImperativeHandle(ref, () => ({ turnPage }));

  const layers = [
    { slot: 'previous', viewRef: previousViewRef },
    { slot: 'current', viewRef: currentViewRef },
    { slot: 'next', viewRef: undefined },
  ] as const;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="page-turner"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        style={styles.fill}
      >
        {layers.map(({ slot, viewRef }) => {
          const page = pages[slot];
          if (page === undefined) return null;
          const hasSnapshot = slot === 'current' && snapshot?.direction === 1;
          return (
            <PageLayer
              key={page.key}
              ref={viewRef}
              slot={slot}
              hasSnapshot={hasSnapshot}
              isSnapshotDrawn={isSnapshotDrawn}
            >
              {page}
            </PageLayer>
          );
        })}
        {!isReduceMotionEnabled && (
          <View aria-hidden style={styles.overlay}>
            <Canvas style={styles.fill}>
              {snapshot && <CurledPage {...snapshot} size={size} progress={progress} tilt={tilt} />}
            </Canvas>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, zIndex: 3, pointerEvents: 'none' },
});
