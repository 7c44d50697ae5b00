import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces message to screen readers on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
