import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useIsScreenVisible } from './screen-visibility';

const EDGE_WIDTH = 20;
const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 60;

interface RouteNavigation {
  setOptions: (options: { gestureEnabled: boolean }) => void;
  getParent: () => RouteNavigation | undefined;
}

/** The first screen of a route group is popped by the enclosing stack, so every ancestor needs the option. */
function setGestureEnabled(navigation: RouteNavigation | undefined, gestureEnabled: boolean): void {
  if (navigation === undefined) return;
  navigation.setOptions({ gestureEnabled });
  setGestureEnabled(navigation.getParent(), gestureEnabled);
}

/** While isDisabled is true, iOS's edge swipe does not close the screen. */
export function useSwipeBackDisabled(isDisabled: boolean): void {
  const navigation = useNavigation<RouteNavigation>();
  const isActive = useIsScreenVisible() && isDisabled && Platform.OS === 'ios';

  useEffect(() => {
    if (!isActive) return;
    setGestureEnabled(navigation, false);
    return () => setGestureEnabled(navigation, true);
  }, [isActive, navigation]);
}

interface SwipeBackAreaProps {
  /** Undefined keeps the default action. */
  onBack: (() => void) | undefined;
  children: ReactElement;
}

/** Makes an edge swipe call onBack, instead of closing the screen. Only iOS has this gesture. */
export function SwipeBackArea({ onBack, children }: SwipeBackAreaProps) {
  useSwipeBackDisabled(onBack !== undefined);
  const gesture = usePanGesture({
    testID: 'swipe-back',
    enabled: onBack !== undefined,
    runOnJS: true,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: ACTIVATION_DISTANCE,
    onDeactivate: ({ translationX }) => {
      if (translationX > SWIPE_DISTANCE) onBack?.();
    },
  });
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
