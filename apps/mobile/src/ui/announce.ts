import { use, useEffect, useState } from 'react';
import { useOverlayStore } from './overlay-store';
import { queueAnnouncement } from './screen-reader';
import { ContentHiddenContext } from './screen-visibility';

/** Does nothing while the app is locked. For a message that anyone may hear, call queueAnnouncement. */
export function announceMessage(message: string): void {
  if (!useOverlayStore.getState().isAppLocked) queueAnnouncement(message);
}

/** Announces message to screen readers on mount and whenever it changes, unless the component is hidden. */
export function useAnnouncement(message: string | null | undefined): void {
  const isContentHidden = use(ContentHiddenContext);
  useEffect(() => {
    if (message && !isContentHidden) queueAnnouncement(message);
  }, [message, isContentHidden]);
}

/** Announces every value of message after the first. It replaces aria-live, which iOS ignores. */
export function ChangeAnnouncer({ message }: { message: string | null }) {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : null);
  return null;
}
