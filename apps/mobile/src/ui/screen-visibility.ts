import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

/** True while the app lock covers the screens. */
export const ContentHiddenContext = createContext(false);

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isContentHidden = use(ContentHiddenContext);
  return isFocused && !isContentHidden;
}
