import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlayStore } from './overlay-store';
import { ContentHiddenContext } from './screen-visibility';

/** For a message that anyone holding the locked phone may hear. */
export function announcePublicMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Does nothing while the app is locked. */
export function announceMessage(message: string): void {
  if (!useOverlayStore.getState().isAppLocked) announcePublicMessage(message);
}

/** Announces message to screen readers on mount and whenever it changes, unless the component is hidden. */
export function useAnnouncement(message: string | null | undefined): void {
  const isContentHidden = use(ContentHiddenContext);
  useEffect(() => {
    if (message && !isContentHidden) announcePublicMessage(message);
  }, [message, isContentHidden]);
}
