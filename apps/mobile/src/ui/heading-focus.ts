import { createContext, useCallback, useLayoutEffect, useRef, useState, type RefCallback } from 'react';
import type { HostInstance } from 'react-native';
import { isScreenReaderEnabled, scheduleFocus } from './screen-reader';

/** The ref that Text gives to each heading, so that the enclosing screen or sheet can focus the first one. */
export const HeadingRefContext = createContext<RefCallback<HostInstance> | undefined>(undefined);

/**
 * Moves the screen reader's focus when isVisible becomes true or contentKey changes: to the holder of titleRef, or
 * else to the first holder of headingRef.
 */
export function useHeadingFocus(isVisible: boolean, contentKey?: string) {
  const titleRef = useRef<HostInstance>(null);
  const [headings] = useState(() => new Set<HostInstance>());

  const headingRef = useCallback(
    (heading: HostInstance | null) => {
      if (heading === null) return;
      headings.add(heading);
      return () => void headings.delete(heading);
    },
    [headings],
  );

  // A layout effect runs before the effects of children, so their announcements wait for the focus.
  useLayoutEffect(() => {
    if (!isVisible || !isScreenReaderEnabled()) return;
    return scheduleFocus(() => titleRef.current ?? [...headings][0]);
  }, [isVisible, contentKey, headings]);

  return { titleRef, headingRef };
}
