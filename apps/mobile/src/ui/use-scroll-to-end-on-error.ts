import { useEffect, useRef } from 'react';
import type { ScreenScrollHandle } from './screen-scroll-view';

/** Returns a Screen's scrollViewRef. An error makes the footer taller, so the content scrolls to stay above it. */
export function useScrollToEndOnError(hasError: boolean) {
  const scrollViewRef = useRef<ScreenScrollHandle>(null);
  useEffect(() => {
    if (hasError) scrollViewRef.current?.scrollToEnd();
  }, [hasError]);
  return scrollViewRef;
}
