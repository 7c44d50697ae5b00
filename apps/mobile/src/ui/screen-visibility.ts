import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

/** True for content that the app lock, another screen or another journal page covers. */
export const ContentHiddenContext = createContext(false);

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isContentHidden = use(ContentHiddenContext);
  return isFocused && !isContentHidden;
}
