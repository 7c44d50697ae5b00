import { useEffect } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Longer than a screen transition, at the end of which the system moves the focus itself. */
const FOCUS_DELAY_MS = 600;

let isEnabled = false;
const focusTimers = new Set<ReturnType<typeof setTimeout>>();
const queuedMessages: string[] = [];

/** Keeps isScreenReaderEnabled current. Call it once, at the root. */
export function useScreenReaderListener(): void {
  useEffect(() => {
    const setIsEnabled = (value: boolean) => (isEnabled = value);
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
}

export function isScreenReaderEnabled(): boolean {
  return isEnabled;
}

function flushMessages(): void {
  if (focusTimers.size > 0) return;
  for (const message of queuedMessages.splice(0)) {
    // Without queue, each announcement interrupts the previous one on iOS.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

/** A focus change interrupts speech on iOS, so message waits for any that is scheduled. */
export function queueAnnouncement(message: string): void {
  queuedMessages.push(message);
  flushMessages();
}

/** Moves the screen reader's focus to the result of getTarget after a transition. The returned function cancels it. */
export function scheduleFocus(getTarget: () => HostInstance | undefined): () => void {
  const timer = setTimeout(() => {
    const target = getTarget();
    if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
    clearTimer();
  }, FOCUS_DELAY_MS);
  focusTimers.add(timer);

  function clearTimer(): void {
    clearTimeout(timer);
    focusTimers.delete(timer);
    flushMessages();
  }

  return clearTimer;
}
