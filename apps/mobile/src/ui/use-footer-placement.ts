import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from './theme';

/** With large text, a footer that is taller than this fraction of the window scrolls with the content. */
const MAX_PINNED_FOOTER_FRACTION = 0.2;

/** Decides whether a Screen pins its footer. Calls scrollToEnd when an inline footer has grown, as with an error. */
export function useFooterPlacement(isScrollable: boolean, scrollToEnd: () => void) {
  const { fontScale, isLargeText } = useTheme();
  const maxPinnedHeight = useWindowDimensions().height * MAX_PINNED_FOOTER_FRACTION;
  const [measurement, setMeasurement] = useState({ height: 0, fontScale: 0 });
  const hasGrownRef = useRef(false);
  const isInline = isScrollable && isLargeText && measurement.height > maxPinnedHeight;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const height = Math.round(layout.height);
    // A pinned footer that grows is laid out again, at the same height, once it is inline.
    if (height !== measurement.height) {
      hasGrownRef.current = fontScale === measurement.fontScale && height > measurement.height;
    }
    setMeasurement({ height, fontScale });
    if (isInline && hasGrownRef.current) {
      hasGrownRef.current = false;
      scrollToEnd();
    }
  }

  return { isInline, pinnedHeight: isInline ? 0 : measurement.height, handleLayout };
}
