import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message`. VoiceOver does not read an element with the alert role by itself. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
